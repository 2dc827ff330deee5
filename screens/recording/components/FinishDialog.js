import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {AppText, Dialog, palette, ProgressBar} from '../../components';
import {selectTotal} from '../selectors';

const FinishDialog = ({job, isRecording, finish, onClose}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const areaM2 = useSelector(state => selectTotal(state, job.id, 'areaM2'));
    const missedM2 = useSelector(state =>
        selectTotal(state, job.id, 'missedM2')
    );
    const missedArea = formatArea(missedM2, units);

    return (
        <Dialog
            isVisible
            title={t('Finish this job?')}
            message={t(
                '{{area}} covered in {{name}}. You can continue it later.',
                {
                    area: formatArea(areaM2, units),
                    name: job.name
                }
            )}
            actions={[
                {
                    label: t('Finish job'),
                    icon: 'flag-checkered',
                    isPending: finish.isPending,
                    onPress: finish.run
                },
                {
                    label: isRecording ? t('Keep recording') : t('Not yet'),
                    variant: 'neutral',
                    isDisabled: finish.isPending,
                    onPress: onClose
                }
            ]}
            onClose={() => !finish.isPending && onClose()}>
            {finish.isPending ? (
                <ProgressBar
                    label={t('Saving the coverage map')}
                    progress={finish.progress}
                />
            ) : (
                missedArea !== formatArea(0, units) && (
                    <AppText variant="medium" color={palette.warningText}>
                        {t('{{area}} between passes is still missed.', {
                            area: missedArea
                        })}
                    </AppText>
                )
            )}
        </Dialog>
    );
};

export default FinishDialog;
