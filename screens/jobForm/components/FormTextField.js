import {useField} from 'formik';
import React, {useContext, useEffect, useRef} from 'react';

import {TextField} from '../../components';
import {ErrorScrollContext} from '../hooks/useErrorScroll';

/** A TextField, or another `component` with its props, bound to the Formik field `name`. */
const FormTextField = ({
    name,
    component: Component = TextField,
    ...fieldProps
}) => {
    const [field, meta, {setValue, setTouched}] = useField(name);
    const {target, scrollToInput} = useContext(ErrorScrollContext);
    const inputRef = useRef(null);

    useEffect(() => {
        if (target === name) {
            scrollToInput(inputRef.current);
        }
    }, [target, name, scrollToInput]);

    return (
        <Component
            ref={inputRef}
            value={field.value}
            error={meta.touched ? meta.error : undefined}
            // Product names and numbers are not in the keyboard's dictionary.
            autoCorrect={false}
            returnKeyType={fieldProps.multiline ? undefined : 'done'}
            onChangeText={text => setValue(text)}
            onBlur={() => setTouched(true)}
            {...fieldProps}
        />
    );
};

export default FormTextField;
