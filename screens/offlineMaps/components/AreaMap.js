import React, {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getBounds} from '../../../geometry/measure';
import {fitCamera} from '../../../geometry/mercator';
import useViewSize from '../../../hooks/useViewSize';
import {FieldIllustration, palette, radii, spacing} from '../../components';
import MapChip, {MapChipText} from '../../map/MapChip';
import FieldMap from '../../map/FieldMap';
import {AERIAL_MAXIMUM_ZOOM} from '../../map/mapSource';
import {buildAreaRing, PARTIAL_COLORS, SAVED_COLORS} from '../areaShapes';
import {isPartial} from '../describeArea';
import AreaShapes from './AreaShapes';

const CIRCLE_SIZE_RATIO = 0.82;
const CAMERA_DURATION_MS = 300;

const FittedMap = ({size, fittedArea, ...shapeProps}) => {
    const mapRef = useRef(null);
    const {centerLat, centerLon, radiusMi} = fittedArea;
    const camera = useMemo(
        () =>
            fitCamera(
                getBounds(buildAreaRing({centerLat, centerLon, radiusMi})),
                {
                    width: size.width * CIRCLE_SIZE_RATIO,
                    height: size.height * CIRCLE_SIZE_RATIO,
                    maximumZoom: AERIAL_MAXIMUM_ZOOM
                }
            ),
        [centerLat, centerLon, radiusMi, size]
    );

    useEffect(() => {
        mapRef.current.moveCamera(camera, {durationMs: CAMERA_DURATION_MS});
    }, [camera]);

    return (
        <FieldMap
            ref={mapRef}
            initialCamera={camera}
            isInteractive={false}
            style={StyleSheet.absoluteFill}>
            <AreaShapes zoom={camera.zoom} {...shapeProps} />
        </FieldMap>
    );
};

const LegendEntry = ({label, colors}) => (
    <>
        <View
            style={[
                styles.swatch,
                {
                    backgroundColor: colors.fillColor,
                    borderColor: colors.strokeColor
                }
            ]}
        />
        <MapChipText>{label}</MapChipText>
    </>
);

/** The saved areas around `outlinedArea`, the one being chosen or downloaded. */
const AreaMap = ({areas, outlinedArea, position}) => {
    const {t} = useTranslation();
    const [size, handleLayout] = useViewSize();
    const savedAreas = areas.filter(
        area => area.bytes > 0 && area.errorCode !== 'noImagery'
    );
    const fittedArea = outlinedArea ?? savedAreas[0];

    return (
        <View testID="area-map" style={styles.frame} onLayout={handleLayout}>
            {!fittedArea && <FieldIllustration icon="map-marker-radius" />}
            {fittedArea && size && (
                <FittedMap
                    size={size}
                    fittedArea={fittedArea}
                    areas={savedAreas}
                    outlinedArea={outlinedArea}
                    position={position}
                />
            )}
            {savedAreas.length > 0 && (
                <MapChip style={styles.legend}>
                    {!savedAreas.every(isPartial) && (
                        <LegendEntry label={t('Saved')} colors={SAVED_COLORS} />
                    )}
                    {savedAreas.some(isPartial) && (
                        <LegendEntry
                            label={t('Has gaps')}
                            colors={PARTIAL_COLORS}
                        />
                    )}
                </MapChip>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.card
    },
    legend: {position: 'absolute', top: spacing.sm, left: spacing.sm},
    swatch: {
        width: spacing.md,
        height: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 2
    }
});

export default AreaMap;
