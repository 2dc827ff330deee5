import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import useServices from '../../hooks/useServices';
import {selectLocationPermission} from '../../reducers/location_reducer';
import {
    preferencesChanged,
    selectPreferences
} from '../../reducers/preferences_reducer';

/** The alert that offers background location to a user who gave only foreground, or null. */
export default function useBackgroundAlert() {
    const {t} = useTranslation();
    const {location} = useServices();
    const {permissions} = useAdapters();
    const isForegroundOnly = useSelector(
        state => selectLocationPermission(state)?.access === 'foreground'
    );
    const dispatch = useDispatch();
    const isDismissed = useSelector(
        state => selectPreferences(state).isBackgroundOfferDismissed
    );
    // The system asks once; after a refusal, only its settings can grant it.
    const [hasRequested, setHasRequested] = useState(false);

    const allowAction = useAction(async () => {
        if (hasRequested) {
            await permissions.openAppSettings();
        } else {
            await location.requestBackgroundPermission();
            setHasRequested(true);
        }
    });

    if (!isForegroundOnly || isDismissed) {
        return null;
    }
    return {
        id: 'foregroundOnly',
        icon: 'cellphone-lock',
        title: 'Recording may stop when you leave the app',
        actions: [
            {
                label: hasRequested
                    ? t('Open settings')
                    : t('Allow all the time'),
                variant: 'light',
                onPress: allowAction.run
            },
            {
                label: t('Not now'),
                variant: 'overlay',
                onPress: () =>
                    dispatch(
                        preferencesChanged({isBackgroundOfferDismissed: true})
                    )
            }
        ]
    };
}
