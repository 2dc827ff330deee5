import {useImperativeHandle, useRef} from 'react';
import PlatformMap from 'react-native-maps';
import {logError} from '../../utils/logError';
import Shapes from './Shapes';
import TileLayers from './TileLayers';
import {useCamera} from './useCamera';

const MAXIMUM_ZOOM = 20;

/** Apple Maps on iOS and Google Maps on Android. screens/map/ decides what to draw. */
const MapView = ({
    ref,
    style,
    initialCamera,
    platformMapType,
    tileLayers,
    polygons,
    polylines,
    children,
    padding,
    isInteractive = true,
    onReady,
    onUserGesture,
    onCameraMove,
    onCameraChange
}) => {
    const mapRef = useRef(null);
    const isGestureActiveRef = useRef(false);
    const camera = useCamera(mapRef, initialCamera);
    const {moveCamera, readCamera} = camera;

    useImperativeHandle(ref, () => ({moveCamera, readCamera}), [
        moveCamera,
        readCamera
    ]);

    const handleReady = () => {
        camera.markReady();
        onReady?.();
    };

    const handleGesture = () => {
        if (isInteractive) {
            isGestureActiveRef.current = true;
            onUserGesture?.();
        }
    };

    // Only Android sets isGesture; iOS is covered by the drag and double tap.
    const handleRegionChangeStart = (region, {isGesture}) => {
        if (isGesture) {
            handleGesture();
        }
    };

    // A region's center is the camera's only on a map without padding.
    const handleRegionChange = ({latitude, longitude}) =>
        onCameraMove?.({lat: latitude, lon: longitude});

    const handleRegionChangeComplete = async () => {
        const wasGesture = isGestureActiveRef.current;
        isGestureActiveRef.current = false;
        try {
            const currentCamera = await readCamera();
            // An interrupted animation rests short of its target, which must
            // not replace the camera that the app requested.
            if (wasGesture) {
                camera.setCamera(currentCamera);
            }
            onCameraChange?.(currentCamera);
        } catch (error) {
            logError('Reading the map camera failed', error);
        }
    };

    return (
        <PlatformMap
            ref={mapRef}
            style={style}
            initialCamera={camera.initialNativeCamera}
            mapType={platformMapType ?? 'none'}
            mapPadding={padding}
            maxZoomLevel={MAXIMUM_ZOOM}
            userInterfaceStyle="light"
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            // Apple Maps ignores the camera's heading while this is false.
            rotateEnabled={isInteractive}
            pitchEnabled={false}
            showsBuildings={false}
            showsCompass={false}
            showsIndoors={false}
            toolbarEnabled={false}
            onLayout={event =>
                camera.setViewHeight(event.nativeEvent.layout.height)
            }
            onMapReady={handleReady}
            onPanDrag={handleGesture}
            onDoublePress={handleGesture}
            onRegionChangeStart={handleRegionChangeStart}
            onRegionChange={handleRegionChange}
            onRegionChangeComplete={handleRegionChangeComplete}>
            <TileLayers
                layers={tileLayers}
                replacesBaseMap={platformMapType === null}
            />
            <Shapes polygons={polygons} polylines={polylines} />
            {children}
        </PlatformMap>
    );
};

MapView.Shapes = Shapes;

export default MapView;
