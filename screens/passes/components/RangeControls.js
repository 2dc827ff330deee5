import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useViewSize from '../../../hooks/useViewSize';
import {Button, Card, palette, radii, spacing} from '../../components';
import {formatPointTime} from '../describePass';
import {convertToSelection, findIndexAtOffset, moveHandle} from '../selection';
import RangeHandle, {THUMB_SIZE} from './RangeHandle';

const STEPS = [
    {offsetS: -60, label: '−1 min'},
    {offsetS: -5, label: '−5 s'},
    {offsetS: 5, label: '+5 s'},
    {offsetS: 60, label: '+1 min'}
];
const SCREEN_READER_STEP_S = 30;

/** Selects a part of a pass: roughly by dragging, exactly by steps of the handle last touched. */
const RangeControls = ({pass, points, selection, onChange}) => {
    const {t} = useTranslation();
    const [size, handleLayout] = useViewSize();
    const [activeHandle, setActiveHandle] = useState('lastIndex');
    const travel = Math.max((size?.width ?? 0) - THUMB_SIZE, 1);
    const maximumIndex = points.length - 1;

    const setHandle = (handle, index) => {
        setActiveHandle(handle);
        onChange(moveHandle(selection, handle, index));
    };
    const stepHandle = (handle, offsetS) =>
        setHandle(
            handle,
            findIndexAtOffset(points, selection[handle], offsetS)
        );

    const getHandleProps = handle => ({
        valueText: formatPointTime(points[selection[handle]], pass),
        fraction: selection[handle] / maximumIndex,
        travel,
        isActive: handle === activeHandle,
        onChange: fraction =>
            setHandle(handle, Math.round(fraction * maximumIndex)),
        onStep: direction =>
            stepHandle(handle, direction * SCREEN_READER_STEP_S)
    });
    const getSpanStyle = ({firstIndex, lastIndex}) => ({
        left: (firstIndex / maximumIndex) * travel,
        width: ((lastIndex - firstIndex) / maximumIndex) * travel
    });

    return (
        <Card style={styles.card}>
            <View testID="range-slider" onLayout={handleLayout}>
                <RangeHandle
                    isAboveTrack
                    label={t('Start of the part')}
                    symbol="1"
                    {...getHandleProps('firstIndex')}
                />
                <View style={styles.track}>
                    <View style={[styles.selected, getSpanStyle(selection)]} />
                    {pass.removedRanges.map(range => (
                        <View
                            key={range.startIndex}
                            style={[
                                styles.removed,
                                getSpanStyle(
                                    convertToSelection(range, points.length)
                                )
                            ]}
                        />
                    ))}
                </View>
                <RangeHandle
                    label={t('End of the part')}
                    symbol="2"
                    {...getHandleProps('lastIndex')}
                />
            </View>
            <View style={styles.steps}>
                {STEPS.map(({offsetS, label}) => (
                    <Button
                        key={offsetS}
                        isRepeatable
                        variant="neutral"
                        label={t(label)}
                        onPress={() => stepHandle(activeHandle, offsetS)}
                        style={styles.step}
                    />
                ))}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: spacing.xs, paddingTop: spacing.xs},
    track: {
        height: spacing.lg,
        marginHorizontal: THUMB_SIZE / 2,
        justifyContent: 'center',
        backgroundColor: palette.neutralTint
    },
    selected: {
        position: 'absolute',
        height: '100%',
        backgroundColor: palette.guidance
    },
    removed: {
        position: 'absolute',
        height: spacing.sm,
        minWidth: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: palette.error
    },
    steps: {flexDirection: 'row', gap: spacing.sm},
    step: {flex: 1, paddingHorizontal: 0}
});

export default RangeControls;
