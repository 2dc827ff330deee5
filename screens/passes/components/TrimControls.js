import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getLocalTime} from '../../../utils/time';
import {AppText, Button, Card, palette, spacing} from '../../components';
import {findIndexAtOffset} from '../trimming';
import TrimSlider from './TrimSlider';

const STEPS = [
    {offsetS: -60, label: '−1 min'},
    {offsetS: -5, label: '−5 s'},
    {offsetS: 5, label: '+5 s'},
    {offsetS: 60, label: '+1 min'}
];
const SCREEN_READER_STEP_S = 30;

/** Chooses the last point that counts: roughly by dragging, exactly by steps. */
const TrimControls = ({points, utcOffsetMinutes, lastIndex, onChange}) => {
    const {t} = useTranslation();
    const endTime = getLocalTime(points[lastIndex].t, utcOffsetMinutes).format(
        'h:mm:ss A'
    );
    const moveEnd = offsetS =>
        onChange(findIndexAtOffset(points, lastIndex, offsetS));

    return (
        <Card style={styles.card}>
            <View style={styles.heading}>
                <AppText variant="strong">{t('Trim the end')}</AppText>
                <AppText variant="medium" color={palette.primary}>
                    {endTime}
                </AppText>
            </View>
            <TrimSlider
                label={t('End of the pass')}
                valueText={endTime}
                value={lastIndex}
                maximum={points.length - 1}
                onChange={onChange}
                onStep={direction => moveEnd(direction * SCREEN_READER_STEP_S)}
            />
            <View style={styles.steps}>
                {STEPS.map(({offsetS, label}) => (
                    <Button
                        key={offsetS}
                        variant="neutral"
                        isRepeatable
                        label={t(label)}
                        onPress={() => moveEnd(offsetS)}
                        style={styles.step}
                    />
                ))}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: spacing.xs},
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between'
    },
    steps: {flexDirection: 'row', gap: spacing.sm},
    step: {flex: 1, paddingHorizontal: 0}
});

export default TrimControls;
