import React from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';
import {palette, radii, spacing} from '../theme';
import Touchable from '../Touchable';

const MAXIMUM_SUGGESTION_COUNT = 8;
const MAXIMUM_CHIP_WIDTH = 280;

/**
 * Earlier entries that contain the typed `text`. `describeItem` gives an
 * item's `{title, description?}`. An entry equal to `text` hides the list,
 * unless `isIncomplete` says that choosing it would still fill something in.
 */
const SuggestionList = ({
    items,
    text,
    isIncomplete,
    describeItem,
    onSelect
}) => {
    const {t} = useTranslation();
    const query = text.trim().toLowerCase();
    const matches = items
        .map(item => ({item, ...describeItem(item)}))
        .filter(({title}) => title.toLowerCase().includes(query))
        .slice(0, MAXIMUM_SUGGESTION_COUNT);
    const isChosen = matches.some(
        ({item, title}) => title === text && !isIncomplete?.(item)
    );

    if (matches.length === 0 || isChosen) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.list}>
            {matches.map(({item, title, description}) => (
                <Touchable
                    key={title}
                    label={t('Use {{name}}', {name: title})}
                    accessibilityHint={description ?? undefined}
                    onPress={() => onSelect(item)}
                    style={styles.chip}>
                    <Icon name="history" color={palette.primary} />
                    <View style={styles.text}>
                        <AppText variant="medium" numberOfLines={1}>
                            {title.replace(/\s*\n\s*/g, ', ')}
                        </AppText>
                        {description ? (
                            <AppText
                                variant="small"
                                color={palette.secondaryText}
                                numberOfLines={1}>
                                {description}
                            </AppText>
                        ) : null}
                    </View>
                </Touchable>
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    list: {gap: spacing.sm},
    chip: {
        maxWidth: MAXIMUM_CHIP_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.md,
        backgroundColor: palette.primaryTint
    },
    text: {flexShrink: 1}
});

export default SuggestionList;
