import React from 'react';
import {StyleSheet} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import AreaSummary from '../../boundary/AreaSummary';
import BoundaryLayout from '../../boundary/BoundaryLayout';
import ZoomButtons from '../../boundary/ZoomButtons';
import useSaveBoundary from '../../boundary/useSaveBoundary';
import {UnsavedChangesDialog} from '../../components';
import FieldMap from '../../map/FieldMap';
import OfflineChip from '../../driving/OfflineChip';
import {MINIMUM_VERTEX_COUNT} from '../drawing';
import useCrosshairCamera from '../hooks/useCrosshairCamera';
import useDrawing from '../hooks/useDrawing';
import Crosshair from './Crosshair';
import DrawingControls from './DrawingControls';
import DrawingShapes from './DrawingShapes';
import LocateButton from './LocateButton';
import PendingEdges from './PendingEdges';
import SurroundingShapes from './SurroundingShapes';

/** A translation key. */
function getHint({
    canSetVertex,
    openShape,
    movingVertex,
    selectedVertex,
    areaM2
}) {
    if (!canSetVertex) {
        return 'Zoom in on your field.';
    }
    if (movingVertex) {
        return 'Move the map to where this point belongs.';
    }
    if (openShape && openShape.positions.length < MINIMUM_VERTEX_COUNT) {
        return openShape.isHole
            ? 'Add points around the ground to cut out.'
            : 'Move the map until a corner is under the crosshair.';
    }
    if (areaM2 === 0) {
        return 'These points enclose no ground yet.';
    }
    if (openShape) {
        return 'Add the next corner, or save.';
    }
    return selectedVertex
        ? 'Move or remove the orange point.'
        : 'Bring a point under the crosshair to change it.';
}

/** `field` has no id when it is new, and no boundary when nothing is drawn yet. */
const BoundaryEditor = ({field, otherFields}) => {
    const {t} = useTranslation();
    const isFocused = useIsFocused();
    const crosshair = useCrosshairCamera({
        boundary: field.boundary,
        fallbackBounds: otherFields[0]?.bounds
    });
    const drawing = useDrawing(field.boundary, crosshair);
    const saveAction = useSaveBoundary({
        formParams: {name: field.name, customer: field.customer}
    });
    const zoomAction = useAction(crosshair.changeZoom);
    const {camera, centerState} = crosshair;

    const map = (
        <>
            <FieldMap {...crosshair.mapProps} style={StyleSheet.absoluteFill}>
                <SurroundingShapes fields={otherFields} camera={camera} />
                <DrawingShapes drawing={drawing} zoom={camera.zoom} />
                <PendingEdges drawing={drawing} centerState={centerState} />
            </FieldMap>
            <Crosshair drawing={drawing} centerState={centerState} />
        </>
    );

    return (
        <>
            <BoundaryLayout
                title={field.name ?? t('Draw a Field')}
                summary={
                    <AreaSummary
                        areaM2={drawing.areaM2}
                        hint={t(getHint(drawing))}
                    />
                }
                map={map}
                notices={<OfflineChip />}
                leftButtons={<LocateButton onFix={crosshair.showFix} />}
                rightButtons={<ZoomButtons onZoom={zoomAction.run} />}>
                <DrawingControls
                    drawing={drawing}
                    isSaving={saveAction.isPending}
                    onSave={() =>
                        saveAction.run({
                            fieldId: field.id,
                            boundary: drawing.boundary
                        })
                    }
                />
            </BoundaryLayout>
            {/* The form in front closes this screen once it has saved the field. */}
            <UnsavedChangesDialog
                hasChanges={
                    drawing.hasChanges && isFocused && !saveAction.isSaved
                }
                isSaving={saveAction.isPending}
            />
        </>
    );
};

export default BoundaryEditor;
