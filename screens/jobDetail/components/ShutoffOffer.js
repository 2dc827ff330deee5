import React from 'react';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {Banner, Button, FormRow} from '../../components';
import useShutoffChange from '../hooks/useShutoffChange';
import {SHUTOFF_OFFER_QUERY} from '../shutoffOffer';
import ShutoffResult from './ShutoffResult';

/** Asks whether the implement was off in turns, until the user has answered on any device. */
const ShutoffOffer = ({job}) => {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const units = useUnits();
    const savingM2 = useQuery(SHUTOFF_OFFER_QUERY, job.id).value;
    const shutoff = useShutoffChange(job);
    const declineAction = useAction(() =>
        jobs.updateJob(job.id, {isShutoffAnswered: true})
    );

    if (!savingM2 || job.isShutoffAnswered || shutoff.isPending) {
        return <ShutoffResult job={job} shutoff={shutoff} />;
    }
    return (
        <Banner
            tone="warning"
            icon="help-circle-outline"
            title={t('{{area}} were turns over covered ground. {{question}}', {
                area: formatArea(savingM2, units),
                question: t(IMPLEMENT_TYPES[job.implementType].shutoffQuestion)
            })}
            message={t(
                'Yes takes it off the applied area. You can undo that.'
            )}>
            <FormRow>
                <Button
                    variant="outline"
                    label={t('No')}
                    isPending={declineAction.isPending}
                    onPress={declineAction.run}
                />
                <Button
                    label={t('Yes')}
                    onPress={() => shutoff.setShutoff(true)}
                />
            </FormRow>
        </Banner>
    );
};

export default ShutoffOffer;
