import React, {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {
    FIELD_ACTIVITY_QUERY,
    FIELD_FLAGS_QUERY,
    FIELD_QUERY
} from '../../hooks/fieldQueries';
import useCurrentMinute from '../../hooks/useCurrentMinute';
import useGuidanceLines from '../../hooks/useGuidanceLines';
import useQuery from '../../hooks/useQuery';
import BoundarySheet from '../boundary/BoundarySheet';
import {ActionTile, Banner, Button, MapScreen, spacing} from '../components';
import FieldExportSheet from '../export/FieldExportSheet';
import useRestrictions from '../fields/useRestrictions';
import SavedLinesRow from '../guidanceLines/SavedLinesRow';
import BoundaryMap from '../fields/BoundaryMap';
import DeleteFieldDialog from './components/DeleteFieldDialog';
import EarlierJobsOffer from './components/EarlierJobsOffer';
import FieldCard from './components/FieldCard';
import FieldJobList from './components/FieldJobList';
import FieldUnavailable from '../fields/FieldUnavailable';

// With larger text, "Boundary" no longer fits a quarter of a phone's width.
const MAXIMUM_ONE_ROW_FONT_SCALE = 1.05;

const FieldScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const {fontScale} = useWindowDimensions();
    const {fieldId} = route.params;
    const {value, status, retry} = useQuery(FIELD_QUERY, fieldId);
    const flags = useQuery(FIELD_FLAGS_QUERY, fieldId).value ?? [];
    const lineCount = useGuidanceLines({fieldId}).value?.length ?? 0;
    const activity = useQuery(FIELD_ACTIVITY_QUERY, useCurrentMinute());
    const restriction = useRestrictions(activity.value).get(fieldId);
    // Keeps the screen as it is from the delete prompt until the screen has closed.
    const [fieldToDelete, setFieldToDelete] = useState(null);
    const [isBoundarySheetVisible, setIsBoundarySheetVisible] = useState(false);
    const [isExportSheetVisible, setIsExportSheetVisible] = useState(false);
    const field = fieldToDelete ?? value;

    if (!field) {
        return <FieldUnavailable status={status} onRetry={retry} />;
    }
    // Without its restriction, a closed field would show as open.
    if (activity.status === 'failed') {
        return <FieldUnavailable status="failed" onRetry={activity.retry} />;
    }

    const isOneRow = fontScale <= MAXIMUM_ONE_ROW_FONT_SCALE;
    const pairStyle = [styles.tiles, styles.row, isOneRow && styles.fill];
    const openRoute = name => navigation.navigate(name, {fieldId});

    return (
        <MapScreen
            title={field.name}
            map={
                <BoundaryMap
                    field={field}
                    flags={flags}
                    isRestricted={Boolean(restriction)}
                />
            }
            onBack={navigation.goBack}
            action={{
                icon: 'trash-can-outline',
                label: t('Delete'),
                onPress: () => setFieldToDelete(field)
            }}
            footer={
                <Button
                    icon="plus"
                    label={t('New job here')}
                    onPress={() => openRoute('JobForm')}
                />
            }>
            {restriction ? (
                <Banner
                    tone="warning"
                    icon="hand-back-right"
                    title={restriction.title}
                    message={restriction.note}
                />
            ) : null}
            <FieldCard field={field} />
            <View style={[styles.tiles, isOneRow && styles.row]}>
                <View style={pairStyle}>
                    <ActionTile
                        icon="pencil-outline"
                        label={t('Edit')}
                        onPress={() => openRoute('FieldForm')}
                    />
                    <ActionTile
                        icon="vector-square-edit"
                        label={t('Boundary')}
                        onPress={() => setIsBoundarySheetVisible(true)}
                    />
                </View>
                <View style={pairStyle}>
                    <ActionTile
                        icon="flag-outline"
                        label={
                            flags.length > 0
                                ? t('{{count}} flags', {count: flags.length})
                                : t('Flags')
                        }
                        onPress={() => openRoute('FieldFlags')}
                    />
                    <ActionTile
                        icon="export-variant"
                        label={t('Export')}
                        onPress={() => setIsExportSheetVisible(true)}
                    />
                </View>
            </View>
            <SavedLinesRow fieldId={fieldId} />
            <EarlierJobsOffer field={field} />
            <FieldJobList fieldId={fieldId} />
            <BoundarySheet
                fieldId={fieldId}
                isVisible={isBoundarySheetVisible}
                onClose={() => setIsBoundarySheetVisible(false)}
            />
            <FieldExportSheet
                fieldIds={[fieldId]}
                isVisible={isExportSheetVisible}
                onClose={() => setIsExportSheetVisible(false)}
            />
            <DeleteFieldDialog
                field={field}
                flagCount={flags.length}
                lineCount={lineCount}
                isVisible={fieldToDelete !== null}
                onClose={() => setFieldToDelete(null)}
                onDeleted={navigation.goBack}
            />
        </MapScreen>
    );
};

const styles = StyleSheet.create({
    tiles: {gap: spacing.sm},
    row: {flexDirection: 'row'},
    fill: {flex: 1}
});

export default FieldScreen;
