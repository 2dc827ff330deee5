import React, {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useViewSize from '../../hooks/useViewSize';
import {IconButton, palette, sizes, spacing} from '../components';
import {
    fitFields,
    layOutMarkers,
    projectFields,
    zoomToFields
} from './mapLayout';
import BoundaryCanvas from './components/BoundaryCanvas';
import FieldMarker from './components/FieldMarker';
import PositionDot from './components/PositionDot';

const ZOOM_BUTTON_EXTENT = sizes.touchTarget + spacing.sm;

/** `focus` is the `{camera, ids}` of the group zoomed to, if any. */
function layOutMap(fields, focus, size) {
    if (!size || fields.length === 0) {
        return null;
    }
    const isInFocus = field => focus?.ids.has(field.id);
    const isFocused = fields.some(isInFocus);
    const camera = isFocused ? focus.camera : fitFields(fields, size);
    const markers = isFocused
        ? layOutMarkers(fields.filter(isInFocus), camera, size, {
              neighbors: fields.filter(field => !isInFocus(field)),
              buttonSizePx: ZOOM_BUTTON_EXTENT
          })
        : layOutMarkers(fields, camera, size);
    return {
        camera,
        isFocused,
        markers,
        shapes: projectFields(fields, camera, size)
    };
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
    const [focusStack, setFocusStack] = useState([]);
    const map = useMemo(
        () => layOutMap(fields, focusStack.at(-1), size),
        [fields, focusStack, size]
    );
    const isRestricted = field => restrictions.has(field.id);

    const joinPaths = isIncluded =>
        map.shapes
            .filter(({field}) => isIncluded(field))
            .map(({path}) => path)
            .join('');

    const handleMarkerPress = marker => {
        const camera =
            marker.fields.length > 1 &&
            zoomToFields(marker.fields, map.camera, size);
        if (camera) {
            const ids = new Set(marker.fields.map(field => field.id));
            setFocusStack([
                ...(map.isFocused ? focusStack : []),
                {camera, ids}
            ]);
        } else {
            onFieldPress(marker.fields[0]);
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
                            isRepeatable
                            icon="magnify-minus-outline"
                            label={t('Zoom out')}
                            color={palette.inverseText}
                            backgroundColor={palette.overlayPanel}
                            onPress={() =>
                                setFocusStack(focusStack.slice(0, -1))
                            }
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
