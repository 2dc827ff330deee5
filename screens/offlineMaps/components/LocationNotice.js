import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useLocationAccessAction from '../../../hooks/useLocationAccessAction';
import {selectLocationProblem} from '../../../reducers/location_reducer';
import {LOCATION_PROBLEMS} from '../../../utils/locationProblems';
import {Banner, Button} from '../../components';

/** Why there is no position yet, and the action that resolves it, if any. */
const LocationNotice = () => {
    const {t} = useTranslation();
    const problem = useSelector(selectLocationProblem);
    const accessAction = useLocationAccessAction();

    if (!problem) {
        return (
            <Banner
                icon="crosshairs-question"
                title={t('Waiting for GPS')}
                message={t(
                    'The area is centered on where you are. Indoors, try near a window.'
                )}
            />
        );
    }

    const {icon, title, actionLabel, command} = LOCATION_PROBLEMS[problem];
    return (
        <Banner
            tone={problem === 'undetermined' ? 'neutral' : 'warning'}
            icon={icon}
            title={t(title)}
            message={t('Your location is needed to save the map around you.')}>
            <Button
                variant="outline"
                label={t(actionLabel)}
                isPending={accessAction.isPending}
                onPress={() => accessAction.run(command)}
            />
        </Banner>
    );
};

export default LocationNotice;
