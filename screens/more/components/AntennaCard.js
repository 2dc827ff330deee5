import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {AppText, Button, Card, Icon, palette, spacing} from '../../components';
import useOpenUrl from '../../../hooks/useOpenUrl';
import PassSketch from './PassSketch';

const BENEFITS = [
    'Paint closer to your true path',
    'Fewer false skips and overlaps',
    'Steadier guidance lines'
];

const AntennaCard = () => {
    const {t} = useTranslation();
    const {storeUrl} = useAdapters().configuration;
    const openUrl = useOpenUrl();

    return (
        <Card>
            <View style={styles.row}>
                <PassSketch label={t('Phone GPS')} drift={11} />
                <PassSketch label={t('With a receiver')} drift={2} />
            </View>
            <AppText role="heading" variant="heading">
                {t('A truer map with an antenna')}
            </AppText>
            <AppText color={palette.secondaryText}>
                {t(
                    'Swathline works with the GPS in your phone. A Bluetooth receiver on the roof sees more of the sky, and can give you:'
                )}
            </AppText>
            {BENEFITS.map(benefit => (
                <View key={benefit} style={styles.row}>
                    <Icon name="check-circle" color={palette.primary} />
                    <AppText variant="medium" style={styles.benefit}>
                        {t(benefit)}
                    </AppText>
                </View>
            ))}
            {storeUrl ? (
                <Button
                    label={t('Shop for the antenna')}
                    icon="open-in-new"
                    onPress={() => openUrl(storeUrl)}
                />
            ) : null}
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    benefit: {flex: 1}
});

export default AntennaCard;
