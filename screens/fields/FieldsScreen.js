import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLayout from '../../hooks/useLayout';
import DriveBanner from '../boundaryDrive/DriveBanner';
import {
    EmptyState,
    FailureState,
    ListRow,
    LoadingState,
    Screen,
    SearchField,
    SideMap,
    sizes,
    spacing
} from '../components';
import FieldExportSheet from '../export/FieldExportSheet';
import MainMenu from '../jobs/MainMenu';
import AddFieldSheet from './components/AddFieldSheet';
import FieldList from './components/FieldList';
import FieldsMap from './FieldsMap';
import useFieldList from './hooks/useFieldList';
import useSearchBox from './useSearchBox';

const MAP_HEIGHT_RATIO = 0.3;

const FieldsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const {isLandscape, height} = useLayout();
    const {isSearching, search, setSearch, closeSearch, searchAction} =
        useSearchBox();
    const [visibleSheet, setVisibleSheet] = useState(null);
    const fieldList = useFieldList(search);
    const hasFields = fieldList.status === 'ready' && !fieldList.isEmpty;
    const closeSheet = () => setVisibleSheet(null);

    const map = (
        <FieldsMap
            fields={fieldList.fields}
            restrictions={fieldList.restrictions}
            position={fieldList.position}
            onFieldPress={({id}) => navigation.navigate('Field', {fieldId: id})}
            style={
                isLandscape ? styles.fill : {height: height * MAP_HEIGHT_RATIO}
            }
        />
    );

    const renderBody = () => {
        if (fieldList.status === 'loading') {
            return <LoadingState label={t('Opening your fields')} />;
        }
        if (fieldList.status === 'failed') {
            return (
                <FailureState
                    title={t('Your fields did not open')}
                    onRetry={fieldList.retry}
                />
            );
        }
        if (fieldList.isEmpty) {
            return (
                <EmptyState
                    icon="vector-polygon"
                    title={t('No fields yet')}
                    hint={t(
                        'Add a field’s boundary, and you see what is left to cover as you drive.'
                    )}
                />
            );
        }
        return (
            <>
                {isSearching && (
                    <View style={styles.search}>
                        <SearchField
                            autoFocus
                            label={t('Search fields')}
                            value={search}
                            onChangeText={setSearch}
                        />
                    </View>
                )}
                <FieldList
                    fieldList={fieldList}
                    map={isLandscape || isSearching ? null : map}
                    isSearching={isSearching}
                    onShowAll={closeSearch}
                />
            </>
        );
    };

    // The sheets are outside Screen, whose body remounts when `isScrollable` changes.
    return (
        <>
            <Screen
                title={t('Fields')}
                isScrollable={!hasFields}
                sidePane={hasFields && isLandscape && <SideMap>{map}</SideMap>}
                secondaryAction={hasFields ? searchAction : null}
                action={{
                    icon: 'menu',
                    label: t('Menu'),
                    onPress: () => setVisibleSheet('menu')
                }}
                floatingAction={
                    !(hasFields && isSearching) && {
                        icon: 'plus',
                        label: t('Add field'),
                        onPress: () => setVisibleSheet('addField')
                    }
                }>
                {!isSearching && (
                    <DriveBanner style={hasFields && styles.banner} />
                )}
                {renderBody()}
            </Screen>
            <MainMenu isVisible={visibleSheet === 'menu'} onClose={closeSheet}>
                {hasFields && (
                    <ListRow
                        icon="export-variant"
                        title={t('Export all fields')}
                        description={t('Shapefile, ISOXML, KML or GeoJSON')}
                        onPress={() => setVisibleSheet('export')}
                    />
                )}
            </MainMenu>
            <FieldExportSheet
                fieldIds={fieldList.allFieldIds}
                isVisible={visibleSheet === 'export'}
                onClose={closeSheet}
            />
            <AddFieldSheet
                isVisible={visibleSheet === 'addField'}
                onClose={closeSheet}
            />
        </>
    );
};

const styles = StyleSheet.create({
    fill: {flex: 1},
    banner: {margin: spacing.sm},
    search: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md
    }
});

export default FieldsScreen;
