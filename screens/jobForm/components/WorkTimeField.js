import {useField, useFormikContext} from 'formik';
import React, {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FormField, FormRow, SelectField} from '../../components';
import {HOUR_OPTIONS, MINUTE_OPTIONS} from '../../components/forms/timeOptions';
import {useErrorTarget} from '../../components/forms/useErrorScroll';

/** The Formik value `name`, an `{hour, minute}` whose hour is null until it is chosen. */
const WorkTimeField = ({name, label, hint}) => {
    const {t} = useTranslation();
    const {submitCount} = useFormikContext();
    const [{value: time}, {error}, {setValue}] = useField(name);
    const containerRef = useRef(null);
    useErrorTarget(name, containerRef);
    const isErrorVisible = submitCount > 0 || time.hour !== null;

    return (
        <View ref={containerRef}>
            <FormField
                label={label}
                hint={hint}
                error={isErrorVisible && error}>
                <FormRow>
                    <SelectField
                        isLabelHidden
                        label={t('{{label}}: hour', {label})}
                        placeholder={t('Hour')}
                        options={HOUR_OPTIONS}
                        value={time.hour}
                        isInvalid={isErrorVisible && Boolean(error)}
                        onChange={hour => setValue({...time, hour})}
                    />
                    <SelectField
                        isLabelHidden
                        label={t('{{label}}: minute', {label})}
                        options={MINUTE_OPTIONS}
                        value={time.minute}
                        onChange={minute => setValue({...time, minute})}
                    />
                </FormRow>
            </FormField>
        </View>
    );
};

export default WorkTimeField;
