import {memo} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polygon, Polyline} from 'react-native-maps';

const DASH_PATTERN_POINTS = [10, 8];

const toLatLngs = positions =>
    positions.map(([longitude, latitude]) => ({latitude, longitude}));

// Android takes the pattern in pixels.
const getDashPattern = () =>
    Platform.OS === 'android'
        ? DASH_PATTERN_POINTS.map(length => length * PixelRatio.get())
        : DASH_PATTERN_POINTS;

const MapPolygon = memo(({polygon}) => {
    const [outerRing, ...holes] = polygon.rings.map(toLatLngs);

    return (
        <Polygon
            coordinates={outerRing}
            holes={holes}
            fillColor={polygon.fillColor}
            strokeColor={polygon.strokeColor ?? 'transparent'}
            strokeWidth={polygon.strokeWidth ?? 0}
            zIndex={polygon.zIndex}
        />
    );
});

const MapPolyline = memo(({polyline}) => (
    <Polyline
        // Android cannot clear the dash pattern of a mounted line.
        key={polyline.isDashed ? 'dashed' : 'solid'}
        coordinates={toLatLngs(polyline.coordinates)}
        strokeColor={polyline.color}
        strokeWidth={polyline.width}
        // Android turns dashes into dots when the cap is round.
        lineCap="butt"
        lineDashPattern={polyline.isDashed ? getDashPattern() : undefined}
        zIndex={polyline.zIndex}
    />
));

/**
 * A shape crosses to the native map again only when its object changes.
 * `zIndex` takes effect through patches/react-native-maps.
 */
const Shapes = ({polygons = [], polylines = []}) => (
    <>
        {polygons.map(polygon => (
            <MapPolygon key={polygon.id} polygon={polygon} />
        ))}
        {polylines.map(polyline => (
            <MapPolyline key={polyline.id} polyline={polyline} />
        ))}
    </>
);

export default memo(Shapes);
