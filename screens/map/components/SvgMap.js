import React, {useImperativeHandle, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {useTranslation} from 'react-i18next';

import useViewSize from '../../../hooks/useViewSize';
import {palette} from '../../components';
import {createPixelProjection} from '../svgPaths';
import MapCaption from '../MapCaption';
import {ProjectionContext} from './SvgShapes';

// Paths are built once at this zoom; a camera move changes only a transform.
const PATH_ZOOM = 20;
// Native paths hold 32-bit floats, so their origin has to be near the camera.
const ORIGIN_STEP_DEG = 0.25;

const roundToOriginStep = degrees =>
    Math.round(degrees / ORIGIN_STEP_DEG) * ORIGIN_STEP_DEG;

function buildCameraTransform({camera, projectPosition, size, padding}) {
    const {width = 0, height = 0} = size ?? {};
    const {x, y} = projectPosition([camera.lon, camera.lat]);
    const centerX = (padding.left + width - padding.right) / 2;
    const centerY = (padding.top + height - padding.bottom) / 2;

    return [
        `translate(${centerX} ${centerY})`,
        `rotate(${-(camera.headingDeg ?? 0)})`,
        `scale(${2 ** (camera.zoom - PATH_ZOOM)})`,
        `translate(${-x} ${-y})`
    ].join(' ');
}

/** Draws SvgShapes on plain ground. The ref has `setCamera(camera)`. */
const SvgMap = ({ref, initialCamera, padding, children, ...viewProps}) => {
    const {t} = useTranslation();
    const [camera, setCamera] = useState(initialCamera);
    const [size, handleLayout] = useViewSize();
    const lat = roundToOriginStep(camera.lat);
    const lon = roundToOriginStep(camera.lon);
    const projectPosition = useMemo(
        () => createPixelProjection({lat, lon, zoom: PATH_ZOOM}),
        [lat, lon]
    );
    const transform = buildCameraTransform({
        camera,
        projectPosition,
        size,
        padding
    });

    useImperativeHandle(ref, () => ({setCamera}), []);

    return (
        <View
            style={[StyleSheet.absoluteFill, styles.ground]}
            testID="svg-map"
            onLayout={handleLayout}
            {...viewProps}>
            <Svg aria-hidden width="100%" height="100%">
                <G testID="svg-map-camera" transform={transform}>
                    <ProjectionContext value={projectPosition}>
                        {children}
                    </ProjectionContext>
                </G>
            </Svg>
            <MapCaption
                text={t('Map imagery did not load')}
                padding={padding}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    ground: {backgroundColor: palette.mapGround}
});

export default SvgMap;
