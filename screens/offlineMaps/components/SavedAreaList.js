import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {canRetry} from '../../../geometry/offlineAreas';
import {
    AppText,
    Button,
    Card,
    Icon,
    palette,
    SectionHeading,
    sizes,
    spacing
} from '../../components';
import AreaSummary from './AreaSummary';
import DownloadCard from './DownloadCard';

const EmptyList = () => {
    const {t} = useTranslation();

    return (
        <Card style={styles.empty}>
            <Icon
                name="map-plus"
                size={sizes.largeIcon}
                color={palette.primary}
            />
            <View style={styles.emptyText}>
                <AppText variant="strong">{t('No saved areas yet')}</AppText>
                <AppText variant="small" color={palette.secondaryText}>
                    {t('Download one to see your fields without a signal.')}
                </AppText>
            </View>
        </Card>
    );
};

/** `areas` under a heading. `onRetry` is null while another download runs. */
const SavedAreaList = ({areas, position, onRetry, onDelete}) => {
    const {t} = useTranslation();

    const renderArea = area => {
        const summaryProps = {area, position, onDelete: () => onDelete(area)};
        return canRetry(area) ? (
            <DownloadCard key={area.id} {...summaryProps}>
                <Button
                    variant="outline"
                    icon="refresh"
                    label={t('Retry')}
                    isDisabled={!onRetry}
                    onPress={() => onRetry(area)}
                />
            </DownloadCard>
        ) : (
            <Card key={area.id}>
                <AreaSummary {...summaryProps} />
            </Card>
        );
    };

    return (
        <>
            <SectionHeading>{t('Saved areas')}</SectionHeading>
            {areas.length > 0 ? areas.map(renderArea) : <EmptyList />}
        </>
    );
};

const styles = StyleSheet.create({
    empty: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
    emptyText: {flex: 1}
});

export default SavedAreaList;
