import React, {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {IconButton, palette, spacing} from '../../components';
import useViewSize from '../../map/hooks/useViewSize';
import {clusterShapes, fitFields, projectFields} from '../mapLayout';
import BoundaryCanvas from './BoundaryCanvas';
import FieldMarker from './FieldMarker';
import PositionDot from './PositionDot';

const MINIMUM_ZOOM_STEP = 0.25;

function layOutMap(fields, focusedIds, size) {
    if (!size || fields.length === 0) {
        return null;
    }
    const focusedFields = fields.filter(field => focusedIds?.has(field.id));
    const isFocused = focusedFields.length > 0;
    const camera = fitFields(isFocused ? focusedFields : fields, size);
    const shapes = projectFields(fields, camera, size);
    return {camera, isFocused, shapes, markers: clusterShapes(shapes, size)};
}

/**
 * A map of `fields`, which are summaries. It needs no pinch: a tap on a group of fields zooms to
 * them. `restrictions` has the ids of those under restricted entry. `style` must give a height.
 * A field that `isDimmed` has a dashed outline.
 */
const FieldsMap = ({
    fields,
    restrictions,
    isDimmed = () => false,
    position,
    onFieldPress,
    style
}) => {
    const {t} = useTranslation();
    const [size, handleLayout] = useViewSize();
    const [focusedIds, setFocusedIds] = useState(null);
    const map = useMemo(
        () => layOutMap(fields, focusedIds, size),
        [fields, focusedIds, size]
    );
    const isRestricted = field => restrictions.has(field.id);

    const joinPaths = isIncluded =>
        map.shapes
            .filter(({field}) => isIncluded(field))
            .map(({path}) => path)
            .join('');

    const handleMarkerPress = marker => {
        const zoomStep = fitFields(marker.fields, size).zoom - map.camera.zoom;
        // No zoom separates fields that lie on top of each other.
        if (marker.fields.length === 1 || zoomStep < MINIMUM_ZOOM_STEP) {
            onFieldPress(marker.fields[0]);
        } else {
            setFocusedIds(new Set(marker.fields.map(field => field.id)));
        }
    };

    return (
        <View
            testID="fields-map"
            style={[styles.ground, style]}
            onLayout={handleLayout}>
            {map && (
                <>
                    <BoundaryCanvas
                        camera={map.camera}
                        size={size}
                        path={joinPaths(
                            field => !isRestricted(field) && !isDimmed(field)
                        )}
                        dimmedPath={joinPaths(isDimmed)}
                        restrictedPath={joinPaths(isRestricted)}
                    />
                    {map.markers.map(marker => (
                        <FieldMarker
                            key={marker.fields[0].id}
                            marker={marker}
                            size={size}
                            isRestricted={marker.fields.some(isRestricted)}
                            onPress={() => handleMarkerPress(marker)}
                        />
                    ))}
                    {position && (
                        <PositionDot
                            position={position}
                            camera={map.camera}
                            size={size}
                        />
                    )}
                    {map.isFocused && (
                        <IconButton
                            icon="arrow-expand-all"
                            label={t('Zoom out to all fields')}
                            color={palette.inverseText}
                            backgroundColor={palette.overlayPanel}
                            onPress={() => setFocusedIds(null)}
                            style={styles.zoomOut}
                        />
                    )}
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    ground: {backgroundColor: palette.mapGround, overflow: 'hidden'},
    zoomOut: {position: 'absolute', top: spacing.sm, right: spacing.sm}
});

export default FieldsMap;
