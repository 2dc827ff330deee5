import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {joinTexts} from '../../../utils/record/formatRecord';
import {getWidthText} from '../../../utils/width';
import {Button, FormField, FormTextField, WidthField} from '../../components';
import ImplementTypeControl from '../../implements/ImplementTypeControl';
import {getChosenImplement, hasOtherWidth} from '../implementChoice';
import ImplementChoice from './ImplementChoice';

/** The job's implement and width. Without `savedImplements`, it is only a type and a width. */
const ImplementFields = ({job, savedImplements}) => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();
    const {storedWidthM} = values;
    const implement = getChosenImplement(values);
    const hasChoice = savedImplements.length > 0 || values.implement !== null;

    const handleWidthChange = width =>
        setValues(current => ({...current, width, storedWidthM: null}));

    // A typed number stays as typed; a stored width is converted.
    const handleUnitChange = widthUnit =>
        setValues(current => ({
            ...current,
            widthUnit,
            width:
                storedWidthM === null
                    ? current.width
                    : getWidthText(storedWidthM, widthUnit)
        }));

    const renderTypeField = label => (
        <FormField label={label}>
            <ImplementTypeControl
                label={label}
                value={values.implementType}
                onChange={value => setFieldValue('implementType', value)}
            />
        </FormField>
    );

    const widthHint = joinTexts(
        [
            (implement?.type ?? values.implementType) === 'spread' &&
                t('For a spreader, this is the distance between passes.'),
            implement &&
                hasOtherWidth(values) &&
                t('This width is for this job only.'),
            job?.pointCount > 0 &&
                (hasChoice
                    ? t(
                          'Another implement or width recalculates the whole job.'
                      )
                    : t('A new width recalculates the whole job.'))
        ],
        ' '
    );

    return (
        <>
            {hasChoice ? (
                <ImplementChoice options={savedImplements} />
            ) : (
                renderTypeField(t('Implement'))
            )}
            <FormTextField
                selectTextOnFocus
                component={WidthField}
                name="width"
                label={t('Width')}
                hint={widthHint}
                unit={values.widthUnit}
                onChangeText={handleWidthChange}
                onUnitChange={handleUnitChange}
            />
            {values.implement && !implement && (
                <Button
                    variant="outline"
                    label={t('Use {{name}} at this width', {
                        name: values.implement.name
                    })}
                    onPress={() => setFieldValue('isImplementProposed', false)}
                />
            )}
            {hasChoice && !implement && renderTypeField(t('Kind of work'))}
        </>
    );
};

export default ImplementFields;
