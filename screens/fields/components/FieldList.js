import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {
    AppText,
    Button,
    EmptyState,
    ItemList,
    listStyles,
    palette,
    SectionHeading,
    sizes,
    spacing
} from '../../components';
import FieldListRow from './FieldListRow';
import NoLocationRow from '../NoLocationRow';

const CustomerHeading = ({row: {customer, fieldCount, areaM2}}) => {
    const {t} = useTranslation();
    const area = formatArea(areaM2, useUnits());

    return (
        <View style={styles.heading}>
            <SectionHeading style={styles.customer}>
                {customer || t('No customer')}
            </SectionHeading>
            <AppText variant="smallStrong" color={palette.secondaryText}>
                {`${t('{{count}} fields', {count: fieldCount})} · ${area}`}
            </AppText>
        </View>
    );
};

const FieldList = ({fieldList, map, isSearching, onShowAll}) => {
    const {t} = useTranslation();
    const {rows, activityByField, restrictions, position} = fieldList;

    const renderRow = ({item: row}) => (
        <View style={listStyles.item}>
            {row.type === 'currentHeading' && (
                <SectionHeading>{t('You are in')}</SectionHeading>
            )}
            {row.type === 'customerHeading' && <CustomerHeading row={row} />}
            {row.type === 'field' && (
                <FieldListRow
                    field={row.field}
                    isCurrent={row.isCurrent}
                    position={position}
                    lastWork={activityByField.get(row.field.id)?.lastWork}
                    restriction={restrictions.get(row.field.id)}
                />
            )}
        </View>
    );

    const header = (
        <>
            {map}
            <View style={listStyles.item}>
                {!isSearching && <NoLocationRow />}
            </View>
        </>
    );
    const noMatch = (
        <EmptyState
            icon="magnify"
            title={t('No fields match')}
            hint={t('Search by field name, customer or FSA number.')}>
            <Button
                variant="outline"
                label={t('Show all fields')}
                onPress={onShowAll}
            />
        </EmptyState>
    );

    return (
        <ItemList
            data={rows}
            renderItem={renderRow}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            ListHeaderComponent={header}
            ListEmptyComponent={noMatch}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: {paddingBottom: sizes.floatingActionClearance},
    heading: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
    customer: {flex: 1}
});

export default FieldList;
