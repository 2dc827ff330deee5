import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {joinTexts} from '../../../utils/record/formatRecord';
import {
    AppText,
    Icon,
    palette,
    radii,
    sizes,
    spacing,
    Touchable
} from '../../components';

const ICON_SIZE = 14;

/** The name of one field on the map, or the count of several that lie close together. */
const FieldMarker = ({marker, size, isRestricted, onPress}) => {
    const {t} = useTranslation();
    const {x, y, fields} = marker;
    const width = Math.max(marker.width, sizes.touchTarget);
    const isCluster = fields.length > 1;
    const title = isCluster
        ? t('{{count}} fields', {count: fields.length})
        : fields[0].name;
    // An amber count would read as the number of restricted fields.
    const isAmber = isRestricted && !isCluster;
    const color = isAmber ? palette.text : palette.inverseText;
    const restrictionLabel = isCluster
        ? t('some with no entry')
        : t('no entry');

    return (
        <Touchable
            label={joinTexts(
                [
                    t('On the map: {{title}}', {title}),
                    isRestricted && restrictionLabel
                ],
                ', '
            )}
            onPress={onPress}
            style={[
                styles.target,
                {
                    width,
                    left: (size.width - width) / 2 + x,
                    top: (size.height - sizes.touchTarget) / 2 + y
                }
            ]}>
            <View
                style={[
                    styles.chip,
                    isCluster && styles.cluster,
                    isAmber && styles.restricted
                ]}>
                {isRestricted && (
                    <View
                        style={isCluster && [styles.badge, styles.restricted]}>
                        <Icon
                            name="hand-back-right"
                            size={ICON_SIZE}
                            color={palette.text}
                        />
                    </View>
                )}
                <AppText
                    variant="smallStrong"
                    color={color}
                    // A single word is shortened, not broken across lines.
                    numberOfLines={title.includes(' ') ? 2 : 1}
                    maxFontSizeMultiplier={1}
                    style={styles.title}>
                    {isCluster ? fields.length : title}
                </AppText>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center'
    },
    chip: {
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xs / 2,
        borderRadius: radii.sm,
        backgroundColor: palette.attributionPanel
    },
    cluster: {
        minWidth: spacing.xxl,
        height: spacing.xxl,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: palette.inverseText,
        backgroundColor: palette.primary
    },
    badge: {
        position: 'absolute',
        top: -spacing.md,
        right: -spacing.md,
        padding: spacing.xs / 2,
        borderRadius: radii.pill
    },
    restricted: {backgroundColor: palette.warning},
    title: {maxWidth: '100%', lineHeight: 16, textAlign: 'center'}
});

export default FieldMarker;
