import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectLocationProblem} from '../../../reducers/location_reducer';
import {LOCATION_PROBLEMS} from '../../../utils/locationProblems';
import {IconButton, palette} from '../../components';

const LocateButton = ({onFix}) => {
    const {t} = useTranslation();
    const {location} = useServices();
    const problem = useSelector(selectLocationProblem);

    const locateAction = useAction(
        async () => {
            if (problem === 'undetermined') {
                await location.requestForegroundPermission();
            }
            onFix(await location.getCurrentFix());
        },
        {
            getErrorMessage: () =>
                t('{{reason}}. You can still move the map by hand.', {
                    reason: t(
                        LOCATION_PROBLEMS[problem]?.title ?? 'No GPS position'
                    )
                })
        }
    );

    return (
        <IconButton
            icon={
                locateAction.isPending
                    ? 'crosshairs-question'
                    : 'crosshairs-gps'
            }
            label={t('Go to my position')}
            aria-busy={locateAction.isPending}
            color={palette.inverseText}
            backgroundColor={palette.overlayPanel}
            onPress={locateAction.run}
        />
    );
};

export default LocateButton;
