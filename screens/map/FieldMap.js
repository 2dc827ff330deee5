import React, {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import {palette} from '../components';
import MapAttribution from './components/MapAttribution';
import SvgMap from './components/SvgMap';
import SvgShapes from './components/SvgShapes';
import useDragToPan from './hooks/useDragToPan';
import useMapSource from './hooks/useMapSource';
import {ShapesComponentContext} from './MapShapes';

const READY_TIMEOUT_MS = 3000;
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

/**
 * The map in the preferred style, and on saved tiles where they apply. `children`
 * are MapShapes. `padding` is the margin that the screen's controls cover: the
 * camera centers, and the attribution stays, inside it. Until a late native
 * map becomes ready, an SVG map draws the shapes and can be dragged.
 *
 * The ref has `moveCamera(partialCamera, {durationMs})` and the asynchronous
 * `readCamera()`. `onCameraMove` receives the center of a map without padding
 * while it moves, and `onCameraChange` the camera at which it comes to rest.
 */
const FieldMap = ({
    ref,
    initialCamera,
    padding = NO_PADDING,
    isInteractive = true,
    onUserGesture,
    onCameraMove,
    onCameraChange,
    style,
    children
}) => {
    const {MapView} = useAdapters();
    const {platformMapType, tileLayers, provider} = useMapSource();
    const nativeMapRef = useRef(null);
    const svgMapRef = useRef(null);
    const cameraRef = useRef(initialCamera);
    const [isReady, setIsReady] = useState(false);
    const [hasTimedOut, setHasTimedOut] = useState(false);
    const isFallbackVisible = hasTimedOut && !isReady;

    useEffect(() => {
        if (isReady) {
            return undefined;
        }
        const timer = setTimeout(() => setHasTimedOut(true), READY_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [isReady]);

    function moveCamera(partialCamera, options) {
        cameraRef.current = {...cameraRef.current, ...partialCamera};
        nativeMapRef.current?.moveCamera(partialCamera, options);
        svgMapRef.current?.setCamera(cameraRef.current);
    }

    useImperativeHandle(ref, () => ({
        moveCamera,
        readCamera: async () =>
            isReady ? nativeMapRef.current.readCamera() : cameraRef.current
    }));

    const panHandlers = useDragToPan({
        getCamera: () => cameraRef.current,
        onMove(center) {
            onUserGesture?.();
            moveCamera(center);
            onCameraMove?.(center);
        },
        onEnd: () => onCameraChange?.(cameraRef.current)
    });

    return (
        <View style={[styles.container, style]}>
            <MapView
                ref={nativeMapRef}
                style={StyleSheet.absoluteFill}
                initialCamera={initialCamera}
                platformMapType={platformMapType}
                tileLayers={tileLayers}
                padding={padding}
                isInteractive={isInteractive}
                onReady={() => setIsReady(true)}
                onUserGesture={onUserGesture}
                onCameraMove={onCameraMove}
                onCameraChange={onCameraChange}>
                <ShapesComponentContext value={MapView.Shapes}>
                    {isFallbackVisible ? null : children}
                </ShapesComponentContext>
            </MapView>
            {isFallbackVisible ? (
                <SvgMap
                    ref={svgMapRef}
                    initialCamera={cameraRef.current}
                    padding={padding}
                    {...(isInteractive && panHandlers)}>
                    <ShapesComponentContext value={SvgShapes}>
                        {children}
                    </ShapesComponentContext>
                </SvgMap>
            ) : (
                <MapAttribution provider={provider} padding={padding} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {backgroundColor: palette.mapGround, overflow: 'hidden'}
});

export default FieldMap;
