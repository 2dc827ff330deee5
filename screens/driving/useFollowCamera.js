import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {getDestination} from '../../geometry/measure';
import {
    fitCamera,
    getMetersPerPixel,
    getZoomForScale
} from '../../geometry/mercator';
import useAdapters from '../../hooks/useAdapters';
import {selectFix} from '../../reducers/location_reducer';
import {
    preferencesChanged,
    selectPreferences
} from '../../reducers/preferences_reducer';
import {selectResumePoint} from '../../reducers/coverage_reducer';
import {clampNumber} from '../../utils/clampNumber';
import {subscribeToPose} from './subscribeToPose';

const MINIMUM_ZOOM = 3;
// Farther out the paint is too small to read, so Center also restores the zoom.
const MINIMUM_CENTERED_ZOOM = 11;
const MAXIMUM_ZOOM = 20;
const MAXIMUM_INITIAL_ZOOM = 18.5;
const INITIAL_BOOM_WIDTH_PX = 40;
// Wide enough to see which sections are on.
const SECTIONED_BOOM_WIDTH_PX = 60;
const FITTED_WINDOW_SHARE = 0.85;
const ZOOM_ANIMATION = {durationMs: 300};
// Shown only until the first fix of a job with no paint.
const OVERVIEW_CAMERA = {lat: 40, lon: -96, zoom: 4, headingDeg: 0};

function getInitialZoom({widthM, implement}) {
    const hasSections = implement?.sectionWidthsM.length > 1;
    const zoom = getZoomForScale(
        OVERVIEW_CAMERA.lat,
        widthM / (hasSections ? SECTIONED_BOOM_WIDTH_PX : INITIAL_BOOM_WIDTH_PX)
    );
    return Math.min(zoom, MAXIMUM_INITIAL_ZOOM);
}

const selectPosition = (state, job) =>
    selectFix(state) ?? selectResumePoint(state, job.id);

const clampZoom = zoom => clampNumber(zoom, MINIMUM_ZOOM, MAXIMUM_ZOOM);

function getCenteredCamera(state, job, zoom) {
    const position = selectPosition(state, job);
    if (!position) {
        return OVERVIEW_CAMERA;
    }
    const {lat, lon} = position;
    return {lat, lon, zoom, headingDeg: 0};
}

/** The north-up camera that puts `bounds` in the middle of the `mapWindow` of useMapPadding. */
function getFittedCamera(bounds, {width, height, aheadRatio}) {
    const {zoom, ...center} = fitCamera(bounds, {
        width: FITTED_WINDOW_SHARE * width,
        height: FITTED_WINDOW_SHARE * height,
        maximumZoom: MAXIMUM_INITIAL_ZOOM
    });
    const offsetM =
        (aheadRatio - 0.5) * height * getMetersPerPixel(center.lat, zoom);
    return {...getDestination(center, offsetM, 180), zoom, headingDeg: 0};
}

/** Keeps the map on the vehicle, north-up or heading-up, until the user moves it. */
export default function useFollowCamera(job) {
    const store = useStore();
    const dispatch = useDispatch();
    const {clock} = useAdapters();
    const mapRef = useRef(null);
    const [initialCamera] = useState(() =>
        getCenteredCamera(store.getState(), job, getInitialZoom(job))
    );
    const [zoom, setZoom] = useState(() => getInitialZoom(job));
    const [isFollowing, setIsFollowing] = useState(true);
    const [manualHeadingDeg, setManualHeadingDeg] = useState(0);
    const zoomBeforeFitRef = useRef(null);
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
        return subscribeToPose({store, clock}, (pose, durationMs) =>
            // On unmount, the ref is cleared before this effect's cleanup runs.
            mapRef.current?.moveCamera(
                {
                    lat: pose.lat,
                    lon: pose.lon,
                    zoom,
                    headingDeg: isHeadingUp ? pose.headingDeg ?? 0 : 0
                },
                {durationMs}
            )
        );
    }, [store, clock, isFollowing, isHeadingUp, zoom]);

    const followingHeadingDeg = isHeadingUp ? null : 0;

    return {
        mapRef,
        initialCamera,
        zoom,
        canZoomIn: hasPosition && zoom < MAXIMUM_ZOOM,
        canZoomOut: hasPosition && zoom > MINIMUM_ZOOM,
        isFollowing,
        isHeadingUp,
        /** The heading at the top of the map; null while it turns with the vehicle. */
        headingDeg: isFollowing ? followingHeadingDeg : manualHeadingDeg,
        handleUserGesture: () => setIsFollowing(false),
        handleCameraChange(camera) {
            // While following, the camera can rest short of an interrupted animation's target.
            if (!isFollowing) {
                setZoom(camera.zoom);
                setManualHeadingDeg(camera.headingDeg);
            }
        },
        changeZoom(step) {
            const nextZoom = clampZoom(zoom + step);
            setZoom(nextZoom);
            mapRef.current.moveCamera({zoom: nextZoom}, ZOOM_ANIMATION);
        },
        /** Shows all of `bounds`. Center then returns to the present zoom. */
        fitBounds(bounds, mapWindow) {
            const camera = getFittedCamera(bounds, mapWindow);
            zoomBeforeFitRef.current ??= zoom;
            setIsFollowing(false);
            setZoom(camera.zoom);
            setManualHeadingDeg(camera.headingDeg);
            mapRef.current.moveCamera(camera, ZOOM_ANIMATION);
        },
        recenterCamera() {
            const state = store.getState();
            const userZoom = zoomBeforeFitRef.current ?? zoom;
            const nextZoom =
                userZoom < MINIMUM_CENTERED_ZOOM
                    ? getInitialZoom(job)
                    : userZoom;
            zoomBeforeFitRef.current = null;
            setZoom(nextZoom);
            setIsFollowing(true);
            if (!selectFix(state)) {
                mapRef.current.moveCamera(
                    getCenteredCamera(state, job, nextZoom)
                );
            }
        },
        toggleHeadingUp: () =>
            dispatch(preferencesChanged({isHeadingUp: !isHeadingUp}))
    };
}
