import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {AppText, Icon, palette, radii, spacing} from '../components';

const ICON_BOX_SIZE = 44;

const WARNINGS = [
    {
        icon: 'crosshairs-gps',
        title: 'GPS can be off by several meters',
        message:
            'Trees, buildings and the cab roof make it worse. An external receiver helps.'
    },
    {
        icon: 'battery-charging-medium',
        title: 'Continuous GPS drains the battery',
        message: 'Keep the phone on a charger while you record.'
    },
    {
        icon: 'map-marker-path',
        title: 'A record of the drive, not a survey',
        message:
            'Coverage shows where you drove. Do not use it to set property lines.'
    }
];

/** The three warnings that a user reads before relying on the map. */
const WarningList = () => {
    const {t} = useTranslation();

    return (
        <View style={styles.list}>
            {WARNINGS.map(({icon, title, message}) => (
                <View key={icon} accessible style={styles.row}>
                    <View style={styles.iconBox}>
                        <Icon name={icon} color={palette.primary} />
                    </View>
                    <View style={styles.text}>
                        <AppText variant="strong">{t(title)}</AppText>
                        <AppText variant="small" color={palette.secondaryText}>
                            {t(message)}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    list: {gap: spacing.lg},
    row: {flexDirection: 'row', gap: spacing.md},
    iconBox: {
        width: ICON_BOX_SIZE,
        height: ICON_BOX_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.md,
        backgroundColor: palette.primaryTint
    },
    text: {flex: 1}
});

export default WarningList;
