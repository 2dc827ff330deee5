import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useLocationAccessAction from '../../../hooks/useLocationAccessAction';
import useLocationWatch from '../../../hooks/useLocationWatch';
import useUnits from '../../../hooks/useUnits';
import {
    selectLiveFix,
    selectLocationProblem
} from '../../../reducers/location_reducer';
import {RECEIVER_ACCURACY_M} from '../../../utils/accuracy';
import {joinQuantity} from '../../../utils/format';
import {LOCATION_PROBLEMS} from '../../../utils/locationProblems';
import {AppText, Badge, Button, Card, palette, spacing} from '../../components';
import {getSmallLengthQuantity} from '../../../utils/getSmallLengthQuantity';

const TYPICAL_PHONE_ACCURACY_M = 3;

// Labels are translation keys.
function getBadge(accuracyM) {
    if (accuracyM === null) {
        return {
            tone: 'neutral',
            icon: 'crosshairs-question',
            label: 'Waiting for GPS'
        };
    }
    return accuracyM <= RECEIVER_ACCURACY_M
        ? {tone: 'success', icon: 'check-bold', label: 'Typical of a receiver'}
        : {tone: 'neutral', icon: 'cellphone', label: 'Typical of a phone'};
}

const ProblemNotice = ({problem}) => {
    const {t} = useTranslation();
    const accessAction = useLocationAccessAction();
    const {title, actionLabel, command} = LOCATION_PROBLEMS[problem];

    return (
        <>
            <AppText color={palette.warningText}>{t(title)}</AppText>
            <Button
                variant="outline"
                label={t(actionLabel)}
                isPending={accessAction.isPending}
                onPress={() => accessAction.run(command)}
            />
        </>
    );
};

/** The live GPS accuracy, by which the operator sees that a receiver is in use. */
const AccuracyCard = () => {
    const {t} = useTranslation();
    const units = useUnits();
    const problem = useSelector(selectLocationProblem);
    const accuracyM = useSelector(
        state => selectLiveFix(state)?.accuracyM ?? null
    );
    const badge = getBadge(accuracyM);
    const formatLength = lengthM =>
        joinQuantity(getSmallLengthQuantity(lengthM, units));

    useLocationWatch();

    return (
        <Card>
            <AppText role="heading" variant="strong">
                {t('GPS accuracy now')}
            </AppText>
            {problem ? (
                <ProblemNotice problem={problem} />
            ) : (
                <View
                    accessible
                    role="status"
                    aria-live="off"
                    style={styles.row}>
                    <AppText variant="figure">
                        {accuracyM === null
                            ? '–'
                            : `±${formatLength(accuracyM)}`}
                    </AppText>
                    <View>
                        <Badge {...badge} label={t(badge.label)} />
                    </View>
                </View>
            )}
            <AppText variant="small" color={palette.secondaryText}>
                {t(
                    'Check it outdoors. A phone alone usually reads {{phone}} or more. With a receiver connected, look for {{receiver}} or less. If the figure does not drop, go through the steps again.',
                    {
                        phone: formatLength(TYPICAL_PHONE_ACCURACY_M),
                        receiver: formatLength(RECEIVER_ACCURACY_M)
                    }
                )}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm
    }
});

export default AccuracyCard;
