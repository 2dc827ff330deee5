import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {selectRoadOffer} from '../../../../reducers/recording_reducer';
import {formatArea, isZeroArea} from '../../../../utils/format';
import {
    AppText,
    Banner,
    Dialog,
    palette,
    ProgressBar
} from '../../../components';
import {selectFieldTotal, selectTotal} from '../../../driving/selectors';

const FinishDialog = ({
    job,
    isRecording,
    finishAction,
    onShowRemaining,
    onClose
}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const areaM2 = useSelector(state => selectTotal(state, job.id, 'areaM2'));
    const missedM2 = useSelector(state =>
        selectTotal(state, job.id, 'missedM2')
    );
    const remainingM2 = useSelector(state =>
        job.field ? selectFieldTotal(state, job, 'remainingM2') : 0
    );
    const hasRemainder = !isZeroArea(remainingM2, units);
    const roadOffer = useSelector(state => selectRoadOffer(state, job.id));

    const finishActions =
        roadOffer && !finishAction.isPending
            ? [
                  {
                      label: t('Remove road and finish'),
                      icon: 'road-variant',
                      onPress: () => finishAction.run({shouldRemoveRoad: true})
                  },
                  {
                      label: t('Keep it all and finish'),
                      variant: 'outline',
                      onPress: finishAction.run
                  }
              ]
            : [
                  {
                      label: t('Finish job'),
                      icon: 'flag-checkered',
                      // A long job that has just opened is still being searched for roads.
                      isPending:
                          finishAction.isPending || roadOffer === undefined,
                      onPress: finishAction.run
                  }
              ];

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
                ...finishActions,
                hasRemainder && {
                    label: t('Show what is left'),
                    variant: 'outline',
                    isDisabled: finishAction.isPending,
                    onPress: onShowRemaining
                },
                {
                    label: isRecording ? t('Keep recording') : t('Not yet'),
                    variant: 'neutral',
                    isDisabled: finishAction.isPending,
                    onPress: onClose
                }
            ].filter(Boolean)}
            onClose={() => !finishAction.isPending && onClose()}>
            {roadOffer && !finishAction.isPending && (
                <Banner
                    tone="warning"
                    icon="road-variant"
                    message={t(
                        isZeroArea(roadOffer.areaM2, units)
                            ? 'Part of this looks like road travel. It adds nothing to the area.'
                            : 'About {{area}} of this looks like road travel.',
                        {area: formatArea(roadOffer.areaM2, units)}
                    )}
                />
            )}
            {job.field &&
                !finishAction.isPending &&
                (hasRemainder ? (
                    <Banner
                        tone="warning"
                        icon="texture-box"
                        title={t('{{area}} of the field is left', {
                            area: formatArea(remainingM2, units)
                        })}
                    />
                ) : (
                    <Banner
                        tone="success"
                        title={t('The whole field is covered')}
                    />
                ))}
            {finishAction.isPending ? (
                <ProgressBar
                    label={t('Saving the coverage map')}
                    progress={finishAction.progress}
                />
            ) : (
                !isZeroArea(missedM2, units) && (
                    <AppText variant="medium" color={palette.warningText}>
                        {t(
                            hasRemainder
                                ? '{{area}} of that is missed between passes.'
                                : '{{area}} between passes is still missed.',
                            {
                                area: formatArea(missedM2, units)
                            }
                        )}
                    </AppText>
                )
            )}
        </Dialog>
    );
};

export default FinishDialog;
