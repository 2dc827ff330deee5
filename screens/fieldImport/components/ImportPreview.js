import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../hooks/useLayout';
import useUnits from '../../../hooks/useUnits';
import {formatArea, formatFixed} from '../../../utils/format';
import {LIMITS} from '../../../utils/limits';
import {
    AppText,
    Banner,
    Button,
    ItemList,
    listStyles,
    palette,
    Screen,
    SearchField,
    SideMap,
    sizes,
    spacing,
    TextField,
    UnsavedChangesDialog
} from '../../components';
import FieldsMap from '../../fields/FieldsMap';
import useSearchBox from '../../fields/useSearchBox';
import useImportSelection, {isSelectable} from '../hooks/useImportSelection';
import ImportFooter from './ImportFooter';
import ImportItemRow from './ImportItemRow';

const MAP_HEIGHT_RATIO = 0.28;
const NO_RESTRICTIONS = new Map();

const SelectionSummary = ({itemCount, selection}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {matches, selectedIds, selectedItems} = selection;
    const areaM2 = selectedItems.reduce((sum, item) => sum + item.areaM2, 0);
    const canClear = matches.some(item => selectedIds.has(item.id));

    return (
        <View style={styles.summary}>
            <View accessible style={styles.fill}>
                <AppText variant="strong">
                    {t('{{selected}} of {{total}} selected', {
                        selected: formatFixed(selectedItems.length, 0),
                        total: formatFixed(itemCount, 0)
                    })}
                </AppText>
                <AppText variant="small" color={palette.secondaryText}>
                    {formatArea(areaM2, units)}
                </AppText>
            </View>
            {(canClear || matches.some(item => item.isProposed)) && (
                <Button
                    variant="plain"
                    label={canClear ? t('Select none') : t('Select all')}
                    onPress={
                        canClear
                            ? selection.clearMatches
                            : selection.selectMatches
                    }
                />
            )}
        </View>
    );
};

/** The ImportItems of a file on a map and in a list, from which the user chooses. */
const ImportPreview = ({items, onSaved, onChooseAgain, ...screenProps}) => {
    const {t} = useTranslation();
    const {isLandscape, height} = useLayout();
    const {isSearching, search, setSearch, searchAction} = useSearchBox();
    const [customer, setCustomer] = useState('');
    const selection = useImportSelection(items, search);
    const {matches, selectedIds, selectedItems, toggleItem} = selection;
    const hasChoices = items.some(isSelectable);
    const lacksCustomer = item => item.status === 'new' && !item.customer;

    const map = (
        <FieldsMap
            fields={matches}
            restrictions={NO_RESTRICTIONS}
            isDimmed={item => hasChoices && !selectedIds.has(item.id)}
            onFieldPress={toggleItem}
            style={
                isLandscape ? styles.fill : {height: height * MAP_HEIGHT_RATIO}
            }
        />
    );

    const header = (
        <>
            {!isLandscape && !isSearching && map}
            <View style={[listStyles.item, styles.header]}>
                {!isSearching && items.some(lacksCustomer) && (
                    <TextField
                        label={
                            items.every(lacksCustomer)
                                ? t('Customer')
                                : t('Customer for fields without one')
                        }
                        placeholder={t('Optional')}
                        autoCapitalize="words"
                        maxLength={LIMITS.customerLength}
                        value={customer}
                        onChangeText={setCustomer}
                    />
                )}
                {hasChoices ? (
                    <SelectionSummary
                        itemCount={items.length}
                        selection={selection}
                    />
                ) : (
                    <Banner
                        tone="success"
                        message={t(
                            'You already have every field in this file.'
                        )}
                    />
                )}
            </View>
        </>
    );

    const renderItem = ({item}) => (
        <View style={listStyles.item}>
            <ImportItemRow
                item={item}
                isSelected={selectedIds.has(item.id)}
                onPress={() => toggleItem(item)}
            />
        </View>
    );

    return (
        <Screen
            {...screenProps}
            isScrollable={false}
            sidePane={isLandscape && <SideMap>{map}</SideMap>}
            action={searchAction}
            footer={
                hasChoices ? (
                    <ImportFooter
                        items={selectedItems}
                        customer={customer}
                        onSaved={onSaved}
                    />
                ) : (
                    <Button
                        variant="outline"
                        label={t('Choose another file')}
                        onPress={onChooseAgain}
                    />
                )
            }>
            {isSearching && (
                <View style={[listStyles.item, styles.header]}>
                    <SearchField
                        autoFocus
                        label={t('Search this file')}
                        value={search}
                        onChangeText={setSearch}
                    />
                </View>
            )}
            <ItemList
                data={matches}
                extraData={selectedIds}
                renderItem={renderItem}
                keyExtractor={item => item.id}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <AppText
                        color={palette.secondaryText}
                        style={listStyles.item}>
                        {t(
                            'No fields match. Search by field name, customer or FSA number.'
                        )}
                    </AppText>
                }
            />
            <UnsavedChangesDialog hasChanges={customer.trim() !== ''} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    fill: {flex: 1},
    header: {paddingTop: spacing.md, gap: spacing.xs},
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.touchTarget
    }
});

export default ImportPreview;
