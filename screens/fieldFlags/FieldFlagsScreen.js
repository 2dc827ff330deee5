import React from 'react';
import {useTranslation} from 'react-i18next';

import {FIELD_FLAGS_QUERY, FIELD_QUERY} from '../../hooks/fieldQueries';
import useQuery from '../../hooks/useQuery';
import {EmptyState, MapScreen, Screen} from '../components';
import BoundaryMap from '../fields/BoundaryMap';
import FieldUnavailable from '../fields/FieldUnavailable';
import FlagList from './components/FlagList';

const FieldFlagsScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const fieldQuery = useQuery(FIELD_QUERY, route.params.fieldId);
    const flagsQuery = useQuery(FIELD_FLAGS_QUERY, route.params.fieldId);
    const missingQuery = [fieldQuery, flagsQuery].find(query => !query.value);

    if (missingQuery) {
        return (
            <FieldUnavailable
                status={missingQuery.status}
                onRetry={missingQuery.retry}
            />
        );
    }

    const field = fieldQuery.value;
    const flags = flagsQuery.value;
    const screenProps = {
        title: t('Flags in {{name}}', {name: field.name}),
        onBack: navigation.goBack
    };

    return flags.length === 0 ? (
        <Screen {...screenProps}>
            <EmptyState
                icon="flag-outline"
                title={t('No flags yet')}
                hint={t(
                    'Drop a flag on a rock, a wet spot or weeds while you record. It stays with the field.'
                )}
            />
        </Screen>
    ) : (
        <MapScreen
            {...screenProps}
            isMapPinned
            map={<BoundaryMap hasFlagNumbers field={field} flags={flags} />}>
            <FlagList flags={flags} />
        </MapScreen>
    );
};

export default FieldFlagsScreen;
