import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../../hooks/useLayout';
import {
    Icon,
    JOB_STATUSES,
    palette,
    radii,
    spacing,
    Touchable
} from '../../../components';
import OverlayText from '../../../map/OverlayText';
import {
    getFullStates,
    getHalfOffStates,
    isEndOff,
    listSections
} from '../../boomSections';
import useBoom from '../../hooks/useBoom';
import useSectionCommand from '../../hooks/useSectionCommand';
import StatusIcon from '../hud/StatusIcon';
import OverlayPanel from '../../../driving/OverlayPanel';
import {describeSectionCount, formatActiveWidth} from './describeBoom';
import SectionStrip from './SectionStrip';

const MINIMUM_WIDTH = 216;
const STRIP_HEIGHT = 12;
// Translation keys.
const TEXTS_BY_SIDE = {
    left: {caption: 'left', label: 'Stop left half'},
    right: {caption: 'right', label: 'Stop right half'}
};

const CellText = textProps => (
    <OverlayText
        variant={useLayout().isTablet ? 'medium' : 'smallStrong'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={styles.text}
        {...textProps}
    />
);

/** Switches the half on `side` off or, while that end is off, the whole boom on. */
const SideButton = ({side, boom: {widthsM, manualStates}, onChange}) => {
    const {t} = useTranslation();
    const {caption, label} = TEXTS_BY_SIDE[side];

    return isEndOff(manualStates, side) ? (
        <Touchable
            label={t('Full boom')}
            style={styles.cell}
            onPress={() => onChange(getFullStates(manualStates))}>
            <View style={[styles.key, styles.fullKey]}>
                <CellText color={palette.text}>{t('Full')}</CellText>
                <CellText color={palette.text}>{t('boom')}</CellText>
            </View>
        </Touchable>
    ) : (
        <Touchable
            label={t(label)}
            style={styles.cell}
            onPress={() => onChange(getHalfOffStates(widthsM, side))}>
            <View style={styles.key}>
                <CellText>{t('Stop')}</CellText>
                <CellText>{t(caption)}</CellText>
            </View>
        </Touchable>
    );
};

/** The sections over a button for each half. The status between them opens the sheet for single sections. */
const BoomControl = ({job, status, onOpenSheet}) => {
    const {t} = useTranslation();
    const boom = useBoom(job);
    const setStates = useSectionCommand(job);
    const statusText = t(JOB_STATUSES[status].label);
    const widthText = formatActiveWidth(job, boom.appliedStates);

    return (
        <OverlayPanel style={styles.panel}>
            <SideButton side="left" boom={boom} onChange={setStates} />
            <Touchable
                label={t('Boom sections')}
                accessibilityHint={`${statusText}, ${widthText}, ${describeSectionCount(
                    boom.appliedStates
                )}`}
                style={[styles.cell, styles.status]}
                onPress={onOpenSheet}>
                <CellText aria-live="polite">{statusText}</CellText>
                <View style={styles.width}>
                    <StatusIcon status={status} size={14} />
                    <CellText>{widthText}</CellText>
                    <Icon
                        name="chevron-up"
                        size={16}
                        color={palette.overlaySecondaryText}
                    />
                </View>
            </Touchable>
            <SideButton side="right" boom={boom} onChange={setStates} />
            <SectionStrip
                sections={listSections(boom)}
                height={STRIP_HEIGHT}
                style={styles.strip}
            />
        </OverlayPanel>
    );
};

const styles = StyleSheet.create({
    panel: {flex: 3, minWidth: MINIMUM_WIDTH, flexDirection: 'row'},
    strip: {
        position: 'absolute',
        top: spacing.xs + 2,
        left: spacing.xs + 2,
        right: spacing.xs + 2
    },
    cell: {
        flex: 3,
        paddingTop: STRIP_HEIGHT + spacing.sm + 2,
        padding: spacing.xs
    },
    status: {
        flex: 5,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 0
    },
    key: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.sm,
        backgroundColor: palette.overlayInactive
    },
    fullKey: {backgroundColor: palette.overlayProgress},
    width: {flexDirection: 'row', alignItems: 'center', gap: 2},
    // The two lines of a cell share its 64 pt with the strip.
    text: {marginVertical: -2, letterSpacing: -0.4}
});

export default BoomControl;
