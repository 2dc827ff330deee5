import 'maplibre-gl/dist/maplibre-gl.css';
import {Map as MapLibreMap, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {
    createContext,
    memo,
    useContext,
    useEffect,
    useEffectEvent,
    useId,
    useImperativeHandle,
    useRef,
    useState,
    useSyncExternalStore
} from 'react';
import {StyleSheet, View} from 'react-native';
import {createShapeRenderer} from './shapeRenderer';
import {
    createTileRenderer,
    listTileSources,
    registerSavedTileProtocol
} from './tileRenderer';

// MapLibre's zoom is for 512 px tiles; the adapter's is for 256 px.
const ZOOM_OFFSET = 1;
const CAMERA_TOLERANCE = 1e-8;
const NO_SHAPES = [];
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};
const MAP_OPTIONS = {
    style: {version: 8, sources: {}, layers: []},
    attributionControl: false,
    keyboard: false,
    maxPitch: 0,
    fadeDuration: 0
};

const ShapeRendererContext = createContext(null);

setWorkerUrl(workerUrl);

function convertToMapCamera({lat, lon, zoom, headingDeg}) {
    return {
        ...(lat !== undefined && {center: [lon, lat]}),
        ...(zoom !== undefined && {zoom: zoom - ZOOM_OFFSET}),
        ...(headingDeg !== undefined && {bearing: headingDeg})
    };
}

function readCamera(map) {
    const {lat, lng: lon} = map.getCenter();
    return {
        lat,
        lon,
        zoom: map.getZoom() + ZOOM_OFFSET,
        headingDeg: (map.getBearing() + 360) % 360
    };
}

function isCameraAt(map, camera) {
    const currentCamera = readCamera(map);
    return (
        !map.isMoving() &&
        Object.keys(currentCamera).every(
            key =>
                camera[key] === undefined ||
                Math.abs(camera[key] - currentCamera[key]) < CAMERA_TOLERANCE
        )
    );
}

const Shapes = memo(({polygons = NO_SHAPES, polylines = NO_SHAPES}) => {
    const shapeRenderer = useContext(ShapeRendererContext);
    const groupId = useId();

    useEffect(() => {
        shapeRenderer.setShapes(groupId, [...polygons, ...polylines]);
        return () => shapeRenderer.setShapes(groupId, NO_SHAPES);
    }, [shapeRenderer, groupId, polygons, polylines]);
    return null;
});

function useMap(containerRef, props) {
    const [renderers, setRenderers] = useState(null);
    const mapRef = useRef(null);
    const [{initialCamera}] = useState(props);
    const handleReady = useEffectEvent(() => props.onReady?.());
    const handleUserGesture = useEffectEvent(() => props.onUserGesture?.());
    const handleCameraMove = useEffectEvent(({lat, lon}) =>
        props.onCameraMove?.({lat, lon})
    );
    const handleCameraChange = useEffectEvent(camera =>
        props.onCameraChange?.(camera)
    );

    useEffect(() => {
        const container = containerRef.current;
        const map = new MapLibreMap({
            container,
            ...MAP_OPTIONS,
            ...convertToMapCamera(initialCamera)
        });
        mapRef.current = map;
        map.on('load', () => {
            setRenderers({
                tiles: createTileRenderer(map),
                shapes: createShapeRenderer(map)
            });
            handleReady();
        });
        map.on(
            'movestart',
            event => event.originalEvent && handleUserGesture()
        );
        map.on('move', () => handleCameraMove(readCamera(map)));
        map.on('moveend', () => handleCameraChange(readCamera(map)));
        container.ariaBusy = 'true';
        return () => map.remove();
    }, [containerRef, initialCamera]);

    // Screenshots and tests wait for aria-busy to clear. A map that has no renderers yet is idle, but not drawn.
    useEffect(() => {
        if (renderers) {
            const map = mapRef.current;
            const container = containerRef.current;
            map.on('dataloading', () => (container.ariaBusy = 'true'));
            map.on('idle', () => (container.ariaBusy = 'false'));
            map.triggerRepaint();
        }
    }, [containerRef, renderers]);

    return {mapRef, renderers};
}

/** Builds the MapView adapter on MapLibre GL. */
export function createMapView({files, network, tileServerUrl}) {
    const MapView = ({
        ref,
        style,
        padding = NO_PADDING,
        isInteractive = true,
        children,
        ...props
    }) => {
        const containerRef = useRef(null);
        const {mapRef, renderers} = useMap(containerRef, props);
        const hasData = useSyncExternalStore(
            network.subscribe,
            () => network.isOnline() && !network.isStalled()
        );

        useImperativeHandle(ref, () => ({
            readCamera: async () => readCamera(mapRef.current),

            moveCamera(camera, {durationMs = 0} = {}) {
                // Without a GPU, a frame for each fix of a parked vehicle is costly.
                if (isCameraAt(mapRef.current, camera)) {
                    return;
                }
                mapRef.current.easeTo({
                    ...convertToMapCamera(camera),
                    duration: durationMs,
                    easing: progress => progress
                });
            }
        }));

        const {top, right, bottom, left} = padding;
        useEffect(() => {
            mapRef.current.setPadding({top, right, bottom, left});
        }, [mapRef, top, right, bottom, left]);

        useEffect(() => {
            renderers?.tiles.setSources(
                listTileSources(props, {hasData, tileServerUrl})
            );
        });

        return (
            <View style={[style, !isInteractive && styles.inert]}>
                <View ref={containerRef} style={styles.map} />
                {renderers && (
                    <ShapeRendererContext value={renderers.shapes}>
                        <Shapes
                            polygons={props.polygons}
                            polylines={props.polylines}
                        />
                        {children}
                    </ShapeRendererContext>
                )}
            </View>
        );
    };

    registerSavedTileProtocol(files);
    MapView.Shapes = Shapes;
    return MapView;
}

const styles = StyleSheet.create({
    map: {flex: 1},
    inert: {pointerEvents: 'none'}
});
