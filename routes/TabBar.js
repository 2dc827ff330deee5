import React, {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {
    AppText,
    Icon,
    palette,
    radii,
    sizes,
    spacing,
    TabBarPositionContext,
    Touchable
} from '../screens/components';

// A route's name is also its label's translation key.
const ICON_BY_ROUTE = {
    Jobs: 'format-list-bulleted',
    Fields: 'vector-polygon',
    Implements: 'tractor'
};

const TabBar = ({state, navigation, insets}) => {
    const {t} = useTranslation();
    const isRail = useContext(TabBarPositionContext) === 'left';

    const renderTab = ({key, name}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? palette.primary : palette.secondaryText;

        return (
            <Touchable
                key={key}
                role="tab"
                aria-selected={isSelected}
                label={t(name)}
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, isRail ? styles.railTab : styles.barTab]}>
                <View style={[styles.pill, isSelected && styles.selected]}>
                    <Icon name={ICON_BY_ROUTE[name]} color={color} />
                </View>
                <AppText variant="smallStrong" color={color}>
                    {t(name)}
                </AppText>
            </Touchable>
        );
    };

    return (
        <View style={styles.container}>
            {isRail && (
                <View
                    style={[
                        styles.headerCorner,
                        {height: insets.top + sizes.touchTarget}
                    ]}
                />
            )}
            <View
                role="tablist"
                style={
                    isRail
                        ? [styles.rail, {paddingLeft: insets.left}]
                        : [styles.bar, {paddingBottom: insets.bottom}]
                }>
                {state.routes.map(renderTab)}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: {backgroundColor: palette.card},
    headerCorner: {backgroundColor: palette.primary},
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: palette.hairline
    },
    rail: {
        flexGrow: 1,
        paddingTop: spacing.sm,
        borderRightWidth: 1,
        borderRightColor: palette.hairline
    },
    tab: {alignItems: 'center', justifyContent: 'center'},
    barTab: {flex: 1, paddingVertical: spacing.xs},
    railTab: {padding: spacing.sm, paddingVertical: spacing.md},
    pill: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill
    },
    selected: {backgroundColor: palette.primaryTint}
});

export default TabBar;
