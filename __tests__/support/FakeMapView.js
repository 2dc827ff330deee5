import {act} from '@testing-library/react-native';
import {
    createContext,
    useContext,
    useImperativeHandle,
    useLayoutEffect,
    useState
} from 'react';
import {View} from 'react-native';

const MapStateContext = createContext(null);

/** Registers a group of shapes with the enclosing map and counts its renders. */
const Shapes = ({polygons = [], polylines = []}) => {
    const {groups} = useContext(MapStateContext);
    const [group] = useState({renderCount: 0});

    useLayoutEffect(() => {
        Object.assign(group, {polygons, polylines});
        group.renderCount += 1;
    });
    useLayoutEffect(() => {
        groups.add(group);
        return () => groups.delete(group);
    }, [groups, group]);

    return null;
};

/**
 * A stand-in for the MapView adapter. Its static methods read and drive the
 * map that was mounted last. With `isReady: false` it never calls `onReady`.
 */
export function createFakeMapView({isReady = true} = {}) {
    const mountedMaps = new Set();
    const getMap = () => [...mountedMaps].at(-1);
    const getGroups = () => [...getMap().groups];
    const getShapes = (kind, idPrefix = '') =>
        getGroups()
            .flatMap(group => group[kind])
            .filter(shape => shape.id.startsWith(idPrefix));

    const FakeMapView = ({ref, children, ...props}) => {
        const [map] = useState(() => ({
            camera: props.initialCamera,
            groups: new Set(),
            renderCount: 0
        }));

        useImperativeHandle(ref, () => ({
            readCamera: async () => map.camera,
            moveCamera(camera, {durationMs = 0} = {}) {
                map.moveDurationMs = durationMs;
                map.camera = {...map.camera, ...camera};
            }
        }));
        useLayoutEffect(() => {
            map.props = props;
            map.renderCount += 1;
        });
        useLayoutEffect(() => {
            mountedMaps.add(map);
            if (isReady) {
                map.props.onReady?.();
            }
            return () => mountedMaps.delete(map);
        }, [map]);

        return (
            <View testID="native-map" style={props.style}>
                <MapStateContext value={map}>
                    <Shapes
                        polygons={props.polygons}
                        polylines={props.polylines}
                    />
                    {children}
                </MapStateContext>
            </View>
        );
    };

    return Object.assign(FakeMapView, {
        Shapes,
        getProps: () => getMap().props,
        getCamera: () => getMap().camera,
        getMoveDurationMs: () => getMap().moveDurationMs,
        getPolygons: idPrefix => getShapes('polygons', idPrefix),
        getPolylines: idPrefix => getShapes('polylines', idPrefix),
        getRenderCount: () => getMap().renderCount,
        /** The render count of the group that holds a shape with this id prefix. */
        getGroupRenderCount: idPrefix =>
            getGroups().find(({polygons, polylines}) =>
                [...polygons, ...polylines].some(({id}) =>
                    id.startsWith(idPrefix)
                )
            ).renderCount,
        /** A drag or pinch by the user that ends at `camera`. */
        async panTo(camera) {
            const map = getMap();
            map.camera = {...map.camera, ...camera};
            await act(() => map.props.onUserGesture?.());
            await act(() => map.props.onCameraMove?.(map.camera));
            await act(() => map.props.onCameraChange?.(map.camera));
        },
        emitReady: () => act(() => getMap().props.onReady())
    });
}
