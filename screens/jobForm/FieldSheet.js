import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getDistanceM} from '../../geometry/measure';
import {FIELDS_QUERY} from '../../hooks/fieldQueries';
import useAction from '../../hooks/useAction';
import useQuery from '../../hooks/useQuery';
import useServices from '../../hooks/useServices';
import {
    AppText,
    BottomSheet,
    palette,
    SearchField,
    spacing
} from '../components';
import {indexFields, searchFields} from '../fields/fieldRows';
import useCurrentFieldId from '../fields/useCurrentFieldId';
import FieldOption from './components/FieldOption';

const MAXIMUM_OPTION_COUNT = 25;
const MINIMUM_SEARCHABLE_COUNT = 7;

const getCenter = ({west, south, east, north}) => ({
    lat: (south + north) / 2,
    lon: (west + east) / 2
});

/** `{field, distanceM}` of the current field, the selected one, then the others: the nearest first, given a `position`. */
function sortFields(fields, {position, currentFieldId, selectedFieldId}) {
    const getRank = ({id}) => {
        if (id === currentFieldId) {
            return 0;
        }
        return id === selectedFieldId ? 1 : 2;
    };
    return fields
        .map(field => ({
            field,
            rank: getRank(field),
            distanceM: position
                ? getDistanceM(position, getCenter(field.bounds))
                : 0
        }))
        .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM);
}

const FieldOptions = ({selectedFieldId, onSelect}) => {
    const {t} = useTranslation();
    const {fields} = useServices();
    const summaries = useQuery(FIELDS_QUERY).value;
    const {position, currentFieldId} = useCurrentFieldId();
    // Rows must not move under a finger while the vehicle does.
    const [order] = useState({position, selectedFieldId});
    const [search, setSearch] = useState('');
    const entries = useMemo(() => indexFields(summaries ?? []), [summaries]);
    const matches = useMemo(
        () =>
            sortFields(
                searchFields(entries, search).map(({field}) => field),
                {...order, currentFieldId}
            ),
        [entries, search, order, currentFieldId]
    );
    const selectAction = useAction(async id =>
        onSelect(await fields.getField(id))
    );
    const hiddenCount = matches.length - MAXIMUM_OPTION_COUNT;

    const renderNote = text => (
        <AppText color={palette.secondaryText} style={styles.note}>
            {text}
        </AppText>
    );

    return (
        <>
            {entries.length >= MINIMUM_SEARCHABLE_COUNT && (
                <View style={styles.search}>
                    <SearchField
                        label={t('Search fields')}
                        value={search}
                        onChangeText={setSearch}
                    />
                </View>
            )}
            {search === '' && (
                <FieldOption
                    field={null}
                    isSelected={!selectedFieldId}
                    onPress={() => onSelect(null)}
                />
            )}
            {matches
                .slice(0, MAXIMUM_OPTION_COUNT)
                .map(({field, distanceM}) => (
                    <FieldOption
                        key={field.id}
                        field={field}
                        distanceM={order.position ? distanceM : null}
                        isCurrent={field.id === currentFieldId}
                        isSelected={field.id === selectedFieldId}
                        onPress={() => selectAction.run(field.id)}
                    />
                ))}
            {search !== '' &&
                matches.length === 0 &&
                renderNote(t('No fields match'))}
            {hiddenCount > 0 &&
                renderNote(
                    t('Search to find the other {{number}}.', {
                        number: hiddenCount
                    })
                )}
        </>
    );
};

/** Chooses a job's field. `onSelect` receives the whole Field, or null for none. */
const FieldSheet = ({isVisible, selectedFieldId, onSelect, onClose}) => {
    const {t} = useTranslation();

    return (
        <BottomSheet
            isFlush
            title={t('Choose a field')}
            isVisible={isVisible}
            onClose={onClose}>
            <FieldOptions
                selectedFieldId={selectedFieldId}
                onSelect={onSelect}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
    note: {padding: spacing.lg, textAlign: 'center'}
});

export default FieldSheet;
