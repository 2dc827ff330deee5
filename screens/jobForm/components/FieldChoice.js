import {useFormikContext} from 'formik';
import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';

import {FIELDS_QUERY} from '../../../hooks/fieldQueries';
import useQuery from '../../../hooks/useQuery';
import {selectLocationProblem} from '../../../reducers/location_reducer';
import {Card, FormField} from '../../components';
import NoLocationRow from '../../fields/NoLocationRow';
import useCurrentFieldId from '../../fields/useCurrentFieldId';
import {applyField} from '../fieldChoice';
import FieldOption from './FieldOption';
import UnfinishedJobRow from './UnfinishedJobRow';
import FieldSheet from '../FieldSheet';

/** The job's field. With `shouldPropose`, it follows the user's position until they choose one. */
const FieldChoice = ({job, shouldPropose}) => {
    const {t} = useTranslation();
    const {values, dirty, isSubmitting, setValues, resetForm} =
        useFormikContext();
    const summaries = useQuery(FIELDS_QUERY).value;
    const {position, currentFieldId} = useCurrentFieldId();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const [hasChosen, setHasChosen] = useState(false);
    const isProposing = shouldPropose && !hasChosen;
    const hasLocationProblem = useSelector(selectLocationProblem) !== null;
    const isLocating =
        isProposing && !values.field && !position && !hasLocationProblem;
    const findSummary = id => summaries?.find(summary => summary.id === id);
    const currentField = findSummary(currentFieldId);

    useEffect(() => {
        const isProposalDue =
            isProposing &&
            !isSubmitting &&
            currentField &&
            currentField.id !== values.field?.id;
        // A proposal alone is not a change that leaving the form would lose.
        if (isProposalDue && dirty) {
            setValues(applyField(values, currentField));
        } else if (isProposalDue) {
            resetForm({values: applyField(values, currentField)});
        }
    }, [
        isProposing,
        isSubmitting,
        currentField,
        values,
        dirty,
        setValues,
        resetForm
    ]);

    const handleOpen = () => {
        Keyboard.dismiss();
        setIsSheetVisible(true);
    };

    const handleSelect = field => {
        setHasChosen(true);
        setIsSheetVisible(false);
        setValues(applyField(values, field));
    };

    return (
        <FormField
            label={t('Field')}
            hint={
                job?.pointCount > 0
                    ? t('Another field recalculates the whole job.')
                    : undefined
            }>
            <Card isFlush>
                <FieldOption
                    field={
                        values.field && {
                            ...findSummary(values.field.id),
                            ...values.field
                        }
                    }
                    isCurrent={values.field?.id === currentFieldId}
                    label={t('Field: {{name}}', {
                        name: values.field?.name ?? t('No field')
                    })}
                    {...(isLocating && {
                        description: t('Waiting for GPS to find your field…')
                    })}
                    onPress={handleOpen}
                />
            </Card>
            {isProposing && <NoLocationRow />}
            {!job && !values.enteredWork && values.field && (
                <UnfinishedJobRow fieldId={values.field.id} />
            )}
            <FieldSheet
                isVisible={isSheetVisible}
                selectedFieldId={values.field?.id ?? null}
                onSelect={handleSelect}
                onClose={() => setIsSheetVisible(false)}
            />
        </FormField>
    );
};

export default FieldChoice;
