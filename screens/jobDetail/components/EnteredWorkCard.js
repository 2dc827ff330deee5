import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {getAreaQuantity} from '../../../utils/format';
import {formatDateTime} from '../../../utils/time';
import {
    AppText,
    Card,
    Metric,
    palette,
    spacing,
    StatusBadge
} from '../../components';

/** The totals of a job that was entered without a drive. */
const EnteredWorkCard = ({job}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {areaM2, startedAt, utcOffsetMinutes} = job.enteredWork;

    return (
        <Card>
            <View style={styles.row}>
                <Metric
                    variant="largeFigure"
                    quantity={{
                        ...getAreaQuantity(areaM2, units),
                        unit: t(units)
                    }}
                />
                <View>
                    <StatusBadge status="entered" />
                </View>
            </View>
            <AppText variant="medium">
                {formatDateTime(startedAt, utcOffsetMinutes)}
            </AppText>
            <AppText variant="small" color={palette.secondaryText}>
                {t(
                    'Entered by hand, not measured. No drive was recorded, so there is no map, overlap or distance.'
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

export default EnteredWorkCard;
