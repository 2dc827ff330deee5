import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {FLAG_TYPES} from '../../../../utils/flagTypes';
import {palette, radii, sizes, spacing} from '../../../components';
import MapButton from '../../../map/MapButton';
import OverlayText from '../../../map/OverlayText';
import OverlayPanel from '../../../driving/OverlayPanel';

/** The types and the Undo of the flag that was just dropped. It is saved whether or not one is tapped. */
const DroppedFlagPanel = ({flagDrop: {droppedFlag, setType, undoDrop}}) => {
    const {t} = useTranslation();

    const renderType = ([type, {icon, label}]) => {
        const isSelected = type === droppedFlag.type;
        return (
            <MapButton
                key={type}
                role="radio"
                aria-checked={isSelected}
                icon={icon}
                caption={t(label)}
                color={isSelected ? palette.text : palette.inverseText}
                backgroundColor={
                    isSelected ? palette.card : palette.overlayInactive
                }
                style={styles.button}
                onPress={() => setType(type)}
            />
        );
    };

    return (
        <OverlayPanel style={styles.panel}>
            <OverlayText
                role="alert"
                variant="smallStrong"
                style={styles.title}>
                {t('Flag dropped. What is it?')}
            </OverlayText>
            <View style={styles.buttons}>
                {Object.entries(FLAG_TYPES).map(renderType)}
                <MapButton
                    icon="undo"
                    label={t('Undo the flag')}
                    caption={t('Undo')}
                    color={palette.warning}
                    backgroundColor={palette.transparent}
                    style={styles.button}
                    onPress={undoDrop}
                />
            </View>
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {
        padding: spacing.xs,
        gap: spacing.xs,
        backgroundColor: palette.text
    },
    title: {textAlign: 'center'},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
    button: {flexGrow: 1, flexBasis: sizes.touchTarget, borderRadius: radii.sm}
});

export default DroppedFlagPanel;
