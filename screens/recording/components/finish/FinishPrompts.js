import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../../hooks/useAction';
import useServices from '../../../../hooks/useServices';
import useUnits from '../../../../hooks/useUnits';
import {selectRoadOffer} from '../../../../reducers/recording_reducer';
import {formatArea} from '../../../../utils/format';
import {Dialog, ProgressBar} from '../../../components';
import FieldSheet from '../../../jobForm/components/FieldSheet';
import {selectTotal} from '../../selectors';
import FinishDialog from './FinishDialog';

// Less is a boom over the fence, or a turn beyond the headland.
const MINIMUM_OUTSIDE_SHARE = 0.25;
const MINIMUM_OUTSIDE_M2 = 400;

/** A road says nothing about the field, and has its own question. */
function selectIsMuchOutside(state, jobId) {
    const roadOffer = selectRoadOffer(state, jobId);
    const outsideM2 =
        selectTotal(state, jobId, 'outsideM2') - (roadOffer?.outsideM2 ?? 0);
    const workM2 = selectTotal(state, jobId, 'areaM2') + outsideM2;
    return (
        roadOffer !== undefined &&
        outsideM2 >=
            Math.max(MINIMUM_OUTSIDE_M2, MINIMUM_OUTSIDE_SHARE * workM2)
    );
}

/** The Finish dialog, after the question whether the field is right when much of the job lies outside. */
const FinishPrompts = props => {
    const {job, isRecording, finish, onClose} = props;
    const {t} = useTranslation();
    const units = useUnits();
    const {jobs} = useServices();
    const [isFieldConfirmed, setIsFieldConfirmed] = useState(false);
    const [isChoosingField, setIsChoosingField] = useState(false);
    const isMuchOutside = useSelector(state =>
        selectIsMuchOutside(state, job.id)
    );
    const outsideM2 = useSelector(state =>
        selectTotal(state, job.id, 'outsideM2')
    );
    const changeField = useAction(async field => {
        setIsChoosingField(false);
        await jobs.setJobField(job.id, field, {
            onProgress: changeField.onProgress
        });
    });

    if (isChoosingField) {
        return (
            <FieldSheet
                isVisible
                selectedFieldId={job.fieldId}
                onSelect={changeField.run}
                onClose={() => setIsChoosingField(false)}
            />
        );
    }
    if (changeField.isPending) {
        return (
            <Dialog
                isVisible
                title={t('Changing the field')}
                actions={[]}
                onClose={onClose}>
                <ProgressBar
                    label={t('Calculating the area')}
                    progress={changeField.progress}
                />
            </Dialog>
        );
    }
    if (!job.field || !isMuchOutside || isFieldConfirmed || finish.isPending) {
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
                    onPress: () => setIsFieldConfirmed(true)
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
