import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLocationAccessAction from '../../hooks/useLocationAccessAction';
import {LOCATION_PROBLEMS} from '../../utils/locationProblems';
import {
    AppText,
    Button,
    Icon,
    palette,
    radii,
    sizes,
    spacing,
    tones
} from '../components';

/** Explains a location problem and offers the action that resolves it. */
const PermissionCard = ({problem, isRecording}) => {
    const {t} = useTranslation();
    const accessAction = useLocationAccessAction();
    const {icon, title, message, actionLabel, command} =
        LOCATION_PROBLEMS[problem];
    const isFirstRequest = problem === 'undetermined' && !isRecording;
    const tone = isFirstRequest ? tones.success : tones.error;

    return (
        <View style={styles.card}>
            <ScrollView style={styles.scroll}>
                <View accessible role="alert" style={styles.text}>
                    <View style={styles.header}>
                        <View
                            style={[
                                styles.badge,
                                {backgroundColor: tone.background}
                            ]}>
                            <Icon
                                name={icon}
                                size={sizes.largeIcon}
                                color={tone.foreground}
                            />
                        </View>
                        <AppText variant="heading" style={styles.title}>
                            {t(title)}
                        </AppText>
                    </View>
                    {isRecording && (
                        <AppText variant="strong" color={palette.error}>
                            {t('Nothing is being painted.')}
                        </AppText>
                    )}
                    <AppText color={palette.secondaryText}>
                        {t(message)}
                    </AppText>
                </View>
            </ScrollView>
            <Button
                label={t(actionLabel)}
                isPending={accessAction.isPending}
                onPress={() => accessAction.run(command)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.dialogWidth,
        alignSelf: 'center',
        marginVertical: 'auto',
        padding: spacing.lg,
        gap: spacing.md,
        borderRadius: radii.lg,
        backgroundColor: palette.card
    },
    scroll: {flexGrow: 0},
    text: {gap: spacing.sm},
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    badge: {padding: spacing.sm, borderRadius: radii.pill},
    title: {flex: 1}
});

export default PermissionCard;
