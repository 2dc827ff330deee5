import React from 'react';
import {useTranslation} from 'react-i18next';

import {IMPLEMENT_QUERY} from '../../../hooks/implementQueries';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {getAppliedAreaM2} from '../../../utils/record/amounts';
import {Banner, Button, ProgressBar, showToast} from '../../components';

/** The progress and the result of `shutoff`, from `useShutoffChange`. */
const ShutoffResult = ({job, shutoff, onDismiss}) => {
    const {t} = useTranslation();
    const services = useServices();
    const units = useUnits();
    const implement = useQuery(IMPLEMENT_QUERY, job.implementId).value;
    const saveSettingAction = useAction(async () => {
        await services.implements.updateImplement(implement.id, {
            hasAutoShutoff: true
        });
        showToast({
            message: t(
                'New jobs with {{name}} count it as off over covered ground.',
                {name: implement.name}
            )
        });
    });

    if (shutoff.isPending) {
        return (
            <ProgressBar
                label={t('Recalculating the coverage…')}
                progress={shutoff.progress}
            />
        );
    }
    if (!shutoff.change) {
        return null;
    }
    return (
        <Banner
            tone="success"
            title={t('{{area}} applied', {
                area: formatArea(getAppliedAreaM2(job), units)
            })}
            message={t(
                'It was {{area}}. Calculated product amounts follow it.',
                {
                    area: formatArea(shutoff.change.previousAppliedM2, units)
                }
            )}
            onDismiss={onDismiss}>
            {job.hasAutoShutoff && implement?.hasAutoShutoff === false && (
                <Button
                    label={t('Remember for {{name}}', {name: implement.name})}
                    isPending={saveSettingAction.isPending}
                    onPress={saveSettingAction.run}
                />
            )}
            <Button
                variant="outline"
                icon="undo"
                label={t('Undo')}
                onPress={shutoff.undoChange}
            />
        </Banner>
    );
};

export default ShutoffResult;
