import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {getBounds} from '../../../geometry/measure';
import {fitCamera} from '../../../geometry/mercator';
import useLayout from '../../../hooks/useLayout';
import {selectFix} from '../../../reducers/location_reducer';
import {clampNumber} from '../../../utils/clampNumber';
import {createObservable} from '../../../utils/createObservable';

const OVERVIEW_CAMERA = {lat: 40, lon: -96, zoom: 4};
const FIELD_ZOOM = 16;
const MINIMUM_ZOOM = 3;
const MAXIMUM_ZOOM = 20;
const MAXIMUM_FITTED_ZOOM = 18;
// The share of the window's shorter side that a boundary fills at first.
const FITTED_SIZE_RATIO = 0.7;

const toFixCamera = ({lat, lon}) => ({lat, lon, zoom: FIELD_ZOOM});

/**
 * The camera of a map that is moved under a crosshair. It opens on `boundary`, or else on the
 * position, or else on `fallbackBounds`. `camera` is where it last stopped, and `centerState` an
 * observable `{center}` that follows each movement.
 */
export default function useCrosshairCamera({boundary, fallbackBounds}) {
    const store = useStore();
    const {width, height} = useLayout();
    const mapRef = useRef(null);
    const hasFix = useSelector(state => selectFix(state) !== null);
    const [initialCamera] = useState(() => {
        const fix = boundary ? null : selectFix(store.getState());
        const bounds = boundary ? getBounds(boundary) : fallbackBounds;
        const size = FITTED_SIZE_RATIO * Math.min(width, height);
        const fittedCamera =
            bounds &&
            fitCamera(bounds, {
                width: size,
                height: size,
                maximumZoom: MAXIMUM_FITTED_ZOOM
            });
        return {
            ...(fix ? toFixCamera(fix) : fittedCamera ?? OVERVIEW_CAMERA),
            headingDeg: 0
        };
    });
    const [camera, setCamera] = useState(initialCamera);
    const [centerState] = useState(() =>
        createObservable({center: initialCamera})
    );
    // The first fix moves the map only if the user has not begun to work with it.
    const isAwaitingFixRef = useRef(!boundary && !hasFix);

    function handleCameraChange(nextCamera) {
        setCamera(nextCamera);
        centerState.setState({center: nextCamera});
    }

    function stopAwaitingFix() {
        isAwaitingFixRef.current = false;
    }

    function moveCamera(nextCamera) {
        stopAwaitingFix();
        mapRef.current.moveCamera(nextCamera);
        handleCameraChange(nextCamera);
    }

    const showFix = fix =>
        moveCamera({
            ...toFixCamera(fix),
            zoom: Math.max(camera.zoom, FIELD_ZOOM),
            headingDeg: 0
        });

    const handleFirstFix = useEffectEvent(() => {
        const fix = selectFix(store.getState());
        if (fix && isAwaitingFixRef.current) {
            showFix(fix);
        }
    });
    useEffect(() => handleFirstFix(), [hasFix]);

    /** Asks the map, since it may still be gliding when a button is pressed. */
    function readCamera() {
        stopAwaitingFix();
        return mapRef.current.readCamera();
    }

    return {
        camera,
        centerState,
        readCamera,
        moveCamera,
        showFix,
        mapProps: {
            ref: mapRef,
            initialCamera,
            onUserGesture: stopAwaitingFix,
            onCameraMove: center => centerState.setState({center}),
            onCameraChange: handleCameraChange
        },

        async changeZoom(step) {
            const currentCamera = await readCamera();
            const zoom = clampNumber(
                currentCamera.zoom + step,
                MINIMUM_ZOOM,
                MAXIMUM_ZOOM
            );
            moveCamera({...currentCamera, zoom});
        }
    };
}
