import React, {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {simplifyBoundary} from '../../../../geometry/boundary/simplifyBoundary';
import {selectHasUsableSignal} from '../../../../reducers/location_reducer';
import {LINE_KINDS} from '../../../../utils/lineKinds';
import {
    BottomSheet,
    ListRow,
    SectionHeading,
    spacing
} from '../../../components';
import LineListRow from '../../../guidanceLines/LineListRow';

// Translation keys, for the kinds that are driven from A to B.
const DRIVEN_KINDS = {
    straight: {
        title: 'New A-B line',
        hint: 'Sets A here. Drive straight to B.'
    },
    curve: {title: 'New curve', hint: 'Sets A here. Drive the curve to B.'},
    circle: {
        title: 'New pivot circle',
        hint: 'Sets A here. Follow a wheel track.'
    }
};

/** Chooses a saved line or begins a new one. It is open while it is mounted. */
const LinesSheet = ({controls, boundary, onPickEdge, onClose}) => {
    const {t} = useTranslation();
    const hasUsableSignal = useSelector(selectHasUsableSignal);
    const outline = useMemo(
        () => boundary && simplifyBoundary(boundary),
        [boundary]
    );
    const {line: selectedLine, lines} = controls;
    const isSelected = line => line.id === selectedLine?.id;
    // The job keeps its line when the saved one is deleted.
    const listedLines =
        !selectedLine || lines.some(isSelected)
            ? lines
            : [...lines, selectedLine];

    const runCommand = (command, argument) => {
        command(argument);
        onClose();
    };

    return (
        <BottomSheet
            isFlush
            isVisible
            title={t('Guidance line')}
            onClose={onClose}>
            {listedLines.map(line => (
                <LineListRow
                    key={line.id}
                    line={line}
                    outline={outline}
                    isSelected={isSelected(line)}
                    onPress={() =>
                        isSelected(line)
                            ? onClose()
                            : runCommand(controls.selectLine, line)
                    }
                />
            ))}
            {selectedLine && controls.isShifted && (
                <ListRow
                    icon="undo"
                    title={t('Undo the shift')}
                    description={t('Puts the lines back as they were saved')}
                    trailing={null}
                    onPress={() => runCommand(controls.resetShift)}
                />
            )}
            {selectedLine && (
                <ListRow
                    icon="steering-off"
                    title={t('Turn guidance off')}
                    trailing={null}
                    onPress={() => runCommand(controls.selectLine, null)}
                />
            )}
            {listedLines.length > 0 && (
                <SectionHeading style={styles.heading}>
                    {t('Add a line')}
                </SectionHeading>
            )}
            {Object.entries(DRIVEN_KINDS).map(([kind, {title, hint}]) => (
                <ListRow
                    key={kind}
                    icon={LINE_KINDS[kind].icon}
                    title={t(title)}
                    description={
                        hasUsableSignal ? t(hint) : t('Needs good GPS')
                    }
                    isDisabled={!hasUsableSignal}
                    trailing={null}
                    onPress={() => runCommand(controls.markA, kind)}
                />
            ))}
            {boundary && (
                <ListRow
                    icon="border-left-variant"
                    title={t('Along an edge')}
                    description={t(
                        'Straight passes beside a side of the field'
                    )}
                    onPress={onPickEdge}
                />
            )}
            {boundary && !lines.some(({kind}) => kind === 'boundary') && (
                <ListRow
                    icon={LINE_KINDS.boundary.icon}
                    title={t('Laps of the boundary')}
                    description={t('Round the headland and any cut-outs')}
                    trailing={null}
                    onPress={() =>
                        runCommand(controls.createLine, {kind: 'boundary'})
                    }
                />
            )}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    heading: {marginHorizontal: spacing.lg, marginTop: spacing.md}
});

export default LinesSheet;
