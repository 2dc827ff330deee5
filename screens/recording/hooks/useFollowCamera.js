import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {getZoomForScale} from '../../../geometry/mercator';
import {selectFix} from '../../../reducers/location_reducer';
import {
    preferencesChanged,
    selectPreferences
} from '../../../reducers/preferences_reducer';
import {selectResumePoint} from '../../../reducers/coverage_reducer';

const MINIMUM_ZOOM = 11;
const MAXIMUM_ZOOM = 20;
const MAXIMUM_INITIAL_ZOOM = 18.5;
const INITIAL_BOOM_WIDTH_PX = 40;
const ANIMATION = {durationMs: 300};
// Shown only until the first fix of a job with no paint.
const OVERVIEW_CAMERA = {lat: 40, lon: -96, zoom: 4, headingDeg: 0};

function getInitialZoom(widthM) {
    const zoom = getZoomForScale(
        OVERVIEW_CAMERA.lat,
        widthM / INITIAL_BOOM_WIDTH_PX
    );
    return Math.min(zoom, MAXIMUM_INITIAL_ZOOM);
}

const selectPosition = (state, job) =>
    selectFix(state) ?? selectResumePoint(state, job.id);

const clampZoom = zoom => Math.max(MINIMUM_ZOOM, Math.min(zoom, MAXIMUM_ZOOM));

function getInitialCamera(state, job) {
    const position = selectPosition(state, job);
    if (!position) {
        return OVERVIEW_CAMERA;
    }
    const {lat, lon} = position;
    return {lat, lon, zoom: getInitialZoom(job.widthM), headingDeg: 0};
}

/** Calls `listener` with the current fix and each later one, without rendering. */
function subscribeToFix(store, listener) {
    let latestFix = null;
    const checkFix = () => {
        const fix = selectFix(store.getState());
        if (fix && fix !== latestFix) {
            latestFix = fix;
            listener(fix);
        }
    };
    checkFix();
    return store.subscribe(checkFix);
}

/** Keeps the map on the vehicle, north-up or heading-up, until the user moves it. */
export default function useFollowCamera(job) {
    const store = useStore();
    const dispatch = useDispatch();
    const mapRef = useRef(null);
    const hasFollowedRef = useRef(false);
    const [initialCamera] = useState(() =>
        getInitialCamera(store.getState(), job)
    );
    const [zoom, setZoom] = useState(() => getInitialZoom(job.widthM));
    const [isFollowing, setIsFollowing] = useState(true);
    const hasPosition = useSelector(
        state => selectPosition(state, job) !== null
    );
    const isHeadingUp = useSelector(
        state => selectPreferences(state).isHeadingUp
    );

    useEffect(() => {
        if (!isFollowing) {
            return undefined;
        }
        return subscribeToFix(store, ({lat, lon, headingDeg}) => {
            // On unmount, the ref is cleared before this effect's cleanup runs.
            mapRef.current?.moveCamera(
                {lat, lon, zoom, headingDeg: isHeadingUp ? headingDeg ?? 0 : 0},
                // The first move can cross a continent.
                hasFollowedRef.current ? ANIMATION : undefined
            );
            hasFollowedRef.current = true;
        });
    }, [store, isFollowing, isHeadingUp, zoom]);

    return {
        mapRef,
        initialCamera,
        zoom,
        hasPosition,
        isFollowing,
        isHeadingUp,
        handleUserGesture: () => setIsFollowing(false),
        handleCameraChange(camera) {
            // While following, the camera can rest short of an interrupted animation's target.
            if (!isFollowing) {
                setZoom(camera.zoom);
            }
        },
        changeZoom(step) {
            const nextZoom = clampZoom(zoom + step);
            setZoom(nextZoom);
            mapRef.current.moveCamera({zoom: nextZoom}, ANIMATION);
        },
        recenter() {
            setZoom(zoom < MINIMUM_ZOOM ? getInitialZoom(job.widthM) : zoom);
            setIsFollowing(true);
        },
        toggleHeadingUp: () =>
            dispatch(preferencesChanged({isHeadingUp: !isHeadingUp}))
    };
}
