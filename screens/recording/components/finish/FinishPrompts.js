import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import useAction from '../../../../hooks/useAction';
import useServices from '../../../../hooks/useServices';
import useUnits from '../../../../hooks/useUnits';
import {selectRoadOffer} from '../../../../reducers/recording_reducer';
import {formatArea} from '../../../../utils/format';
import {Dialog, ProgressBar} from '../../../components';
import FieldSheet from '../../../jobForm/FieldSheet';
import {getTextsInField} from '../../../jobForm/fieldChoice';
import {selectTotal} from '../../../driving/selectors';
import FinishDialog from './FinishDialog';

// Less is a boom over the fence, or a turn beyond the headland.
const MINIMUM_OUTSIDE_SHARE = 0.25;
const MINIMUM_OUTSIDE_M2 = 400;

/** Road travel does not indicate a wrong field, and has its own prompt. */
const selectWorkOutsideM2 = (state, jobId) =>
    selectTotal(state, jobId, 'outsideM2') -
    (selectRoadOffer(state, jobId)?.outsideM2 ?? 0);

function selectExceedsOutsideLimit(state, jobId, confirmedOutsideM2) {
    const outsideM2 = selectWorkOutsideM2(state, jobId) - confirmedOutsideM2;
    const workM2 = selectTotal(state, jobId, 'areaM2') + outsideM2;
    return (
        selectRoadOffer(state, jobId) !== undefined &&
        outsideM2 >=
            Math.max(MINIMUM_OUTSIDE_M2, MINIMUM_OUTSIDE_SHARE * workM2)
    );
}

/**
 * The Finish dialog, after the question whether the field is right when much of the job lies
 * outside. `confirmedOutsideM2` is the area that the user has already answered for.
 */
const FinishPrompts = ({confirmedOutsideM2, onConfirmOutside, ...props}) => {
    const {job, isRecording, finishAction, onClose} = props;
    const {t} = useTranslation();
    const units = useUnits();
    const store = useStore();
    const {fields, jobs} = useServices();
    const [isChoosingField, setIsChoosingField] = useState(false);
    const exceedsOutsideLimit = useSelector(state =>
        selectExceedsOutsideLimit(state, job.id, confirmedOutsideM2)
    );
    const outsideM2 = useSelector(state =>
        selectTotal(state, job.id, 'outsideM2')
    );
    const changeFieldAction = useAction(async field => {
        setIsChoosingField(false);
        const previousField = await fields.getField(job.fieldId);
        await jobs.updateJob(
            job.id,
            getTextsInField(job, previousField, field),
            {
                field,
                onProgress: changeFieldAction.onProgress
            }
        );
        onConfirmOutside(0);
    });

    if (isChoosingField) {
        return (
            <FieldSheet
                isVisible
                selectedFieldId={job.fieldId}
                onSelect={changeFieldAction.run}
                onClose={() => setIsChoosingField(false)}
            />
        );
    }
    if (changeFieldAction.isPending) {
        return (
            <Dialog
                isVisible
                title={t('Changing the field')}
                actions={[]}
                onClose={onClose}>
                <ProgressBar
                    label={t('Calculating the area')}
                    progress={changeFieldAction.progress}
                />
            </Dialog>
        );
    }
    if (!job.field || !exceedsOutsideLimit || finishAction.isPending) {
        return <FinishDialog {...props} />;
    }
    return (
        <Dialog
            isVisible
            title={t('Is {{name}} the right field?', {name: job.field.name})}
            message={t(
                '{{area}} of this job lies outside it and is not counted.',
                {area: formatArea(outsideM2, units)}
            )}
            actions={[
                {
                    label: t('Change the field'),
                    onPress: () => setIsChoosingField(true)
                },
                {
                    label: t('Yes, it is right'),
                    variant: 'outline',
                    onPress: () =>
                        onConfirmOutside(
                            selectWorkOutsideM2(store.getState(), job.id)
                        )
                },
                {
                    label: isRecording ? t('Keep recording') : t('Not yet'),
                    variant: 'neutral',
                    onPress: onClose
                }
            ]}
            onClose={onClose}
        />
    );
};

export default FinishPrompts;
