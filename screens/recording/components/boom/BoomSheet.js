import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../../hooks/useLayout';
import {
    AppText,
    BottomSheet,
    Button,
    palette,
    sizes,
    spacing
} from '../../../components';
import OverlayText from '../../../map/OverlayText';
import {getFullStates, listSections} from '../../boomSections';
import useBoom from '../../hooks/useBoom';
import useSectionCommand from '../../hooks/useSectionCommand';
import OverlayPanel from '../../../driving/OverlayPanel';
import {describeSectionCount, formatActiveWidth} from './describeBoom';
import EndStepper from './EndStepper';
import SectionStrip from './SectionStrip';

// Translation keys.
const LABEL_BY_STATE = {
    on: 'On',
    manualOff: 'Off by hand',
    autoOff: 'Off automatically'
};

const LegendItem = ({state}) => {
    const {t} = useTranslation();

    return (
        <View style={styles.legendItem}>
            <SectionStrip
                sections={[{leftM: 0, rightM: 1, state}]}
                height={12}
                style={styles.swatch}
            />
            <OverlayText color={palette.overlaySecondaryText}>
                {t(LABEL_BY_STATE[state])}
            </OverlayText>
        </View>
    );
};

/** Narrows and widens the boom by one section at either end. */
const BoomSheet = ({job, onClose}) => {
    const {t} = useTranslation();
    const {isShort} = useLayout();
    const boom = useBoom(job);
    const setStates = useSectionCommand(job);
    const {manualStates, appliedStates} = boom;

    const handleFull = () => {
        setStates(getFullStates(manualStates));
        onClose();
    };

    const fullButton = (
        <Button
            icon="arrow-expand-horizontal"
            label={t('Full boom')}
            isDisabled={!manualStates.includes('0')}
            onPress={handleFull}
            style={isShort && styles.inlineButton}
        />
    );

    return (
        <BottomSheet isVisible title={t('Boom sections')} onClose={onClose}>
            <OverlayPanel style={styles.diagram}>
                <OverlayText variant="strong" aria-live="polite">
                    {`${formatActiveWidth(
                        job,
                        appliedStates
                    )} · ${describeSectionCount(appliedStates)}`}
                </OverlayText>
                <SectionStrip sections={listSections(boom)} height={24} />
                <View style={styles.legend}>
                    <LegendItem state="on" />
                    <LegendItem state="manualOff" />
                    {job.hasAutoShutoff && <LegendItem state="autoOff" />}
                </View>
            </OverlayPanel>
            <View style={styles.steppers}>
                <EndStepper
                    side="left"
                    states={manualStates}
                    onChange={setStates}
                />
                {isShort && fullButton}
                <EndStepper
                    side="right"
                    states={manualStates}
                    onChange={setStates}
                />
            </View>
            <AppText variant="small" color={palette.secondaryText}>
                {t(
                    'Swathline does not control your machine. This only sets what is painted and counted.'
                )}
            </AppText>
            {!isShort && fullButton}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    diagram: {
        padding: spacing.md,
        gap: spacing.sm,
        backgroundColor: palette.text
    },
    legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
    legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    inlineButton: {minHeight: sizes.primaryTouchTarget},
    swatch: {width: spacing.lg},
    steppers: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl}
});

export default BoomSheet;
