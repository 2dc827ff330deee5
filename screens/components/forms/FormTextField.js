import {useField} from 'formik';
import React, {useCallback, useRef} from 'react';

import TextField from './TextField';
import {useErrorTarget} from './useErrorScroll';

/** A TextField, or another `component` with its props, bound to the Formik field `name`. */
const FormTextField = ({
    name,
    component: Component = TextField,
    ...fieldProps
}) => {
    const [field, meta, {setValue, setTouched}] = useField(name);
    const inputRef = useRef(null);
    useErrorTarget(name, inputRef);
    const handleChangeText = useCallback(text => setValue(text), [setValue]);
    const handleBlur = useCallback(() => setTouched(true), [setTouched]);

    return (
        <Component
            ref={inputRef}
            value={field.value}
            error={meta.touched ? meta.error : undefined}
            // Product names and numbers are not in the keyboard's dictionary.
            autoCorrect={false}
            returnKeyType={fieldProps.multiline ? undefined : 'done'}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            {...fieldProps}
        />
    );
};

export default FormTextField;
