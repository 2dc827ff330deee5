import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Button, palette, radii, spacing} from '../../components';
import MapButton from '../../map/MapButton';
import {MINIMUM_VERTEX_COUNT} from '../drawing';
import ShapesSheet from './ShapesSheet';

const Tool = props => (
    <MapButton
        backgroundColor={palette.overlayInactive}
        style={styles.tool}
        {...props}
    />
);

const DrawingControls = ({drawing, isSaving, onSave}) => {
    const {t} = useTranslation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const {openShape, selectedVertex, movingVertex} = drawing;

    return (
        <>
            <View style={styles.row}>
                <Tool
                    isRepeatable
                    icon="undo"
                    caption={t('Undo')}
                    isDisabled={!drawing.hasChanges || movingVertex !== null}
                    onPress={drawing.undoLastChange}
                />
                {openShape ? (
                    <Tool
                        icon="vector-polygon"
                        caption={t('Close shape')}
                        isDisabled={
                            openShape.positions.length < MINIMUM_VERTEX_COUNT
                        }
                        onPress={drawing.closeShape}
                    />
                ) : (
                    <>
                        <Tool
                            icon="cursor-move"
                            caption={t('Move')}
                            isDisabled={!selectedVertex}
                            onPress={drawing.beginMove}
                        />
                        <Tool
                            icon="close"
                            caption={t('Remove')}
                            isDisabled={!selectedVertex}
                            onPress={drawing.removeVertex}
                        />
                        <Tool
                            icon="vector-combine"
                            caption={t('Parts')}
                            isDisabled={movingVertex !== null}
                            onPress={() => setIsSheetVisible(true)}
                        />
                    </>
                )}
            </View>
            <View style={styles.row}>
                <Button
                    isLarge
                    icon={movingVertex ? 'check' : 'plus'}
                    label={movingVertex ? t('Put it here') : t('Add point')}
                    isDisabled={!drawing.canSetVertex}
                    onPress={drawing.setVertex}
                    style={styles.mainButton}
                />
                <Button
                    variant="light"
                    style={styles.sideButton}
                    {...(movingVertex
                        ? {label: t('Cancel'), onPress: drawing.cancelMove}
                        : {
                              label: t('Save'),
                              isDisabled: drawing.areaM2 === 0,
                              isPending: isSaving,
                              onPress: onSave
                          })}
                />
            </View>
            <ShapesSheet
                drawing={drawing}
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    tool: {flex: 1, borderRadius: radii.md},
    mainButton: {flex: 2},
    sideButton: {flex: 1}
});

export default DrawingControls;
