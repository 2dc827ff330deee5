import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {
    AppText,
    Icon,
    palette,
    radii,
    sizes,
    spacing,
    Touchable
} from '../../../components';
import {narrowStates, widenStates} from '../../boomSections';

// Each arrow points the way that the end moves. The texts are translation keys.
const STEPPERS = {
    left: {
        title: 'Left end',
        steps: [
            {
                icon: 'arrow-left-bold',
                caption: 'Wider',
                label: 'Wider on the left',
                getStates: widenStates
            },
            {
                icon: 'arrow-right-bold',
                caption: 'Narrower',
                label: 'Narrower on the left',
                getStates: narrowStates
            }
        ]
    },
    right: {
        title: 'Right end',
        steps: [
            {
                icon: 'arrow-left-bold',
                caption: 'Narrower',
                label: 'Narrower on the right',
                getStates: narrowStates
            },
            {
                icon: 'arrow-right-bold',
                caption: 'Wider',
                label: 'Wider on the right',
                getStates: widenStates
            }
        ]
    }
};

/** Moves the end of the boom at `side` by one section a tap. */
const EndStepper = ({side, states, onChange}) => {
    const {t} = useTranslation();
    const {title, steps} = STEPPERS[side];

    const renderStep = ({icon, caption, label, getStates}) => {
        const nextStates = getStates(states, side);
        return (
            <Touchable
                key={label}
                isRepeatable
                label={t(label)}
                isDisabled={nextStates === states}
                style={styles.button}
                onPress={() => onChange(nextStates)}>
                <Icon name={icon} size={sizes.largeIcon} color={palette.text} />
                <AppText
                    variant="smallStrong"
                    maxFontSizeMultiplier={1}
                    numberOfLines={1}>
                    {t(caption)}
                </AppText>
            </Touchable>
        );
    };

    return (
        <View style={styles.stepper}>
            <AppText variant="smallStrong" style={styles.title}>
                {t(title)}
            </AppText>
            <View style={styles.buttons}>{steps.map(renderStep)}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    stepper: {flex: 1, gap: spacing.xs},
    title: {textAlign: 'center'},
    buttons: {flexDirection: 'row', gap: spacing.sm},
    button: {
        flex: 1,
        minHeight: sizes.primaryTouchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.md,
        backgroundColor: palette.neutralTint
    }
});

export default EndStepper;
