import {useCallback, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {fromNativeCamera, toNativeCamera} from './camera';

/**
 * Tracks the camera in the app's terms. Commands that arrive before the native
 * map is ready are kept, and applied when it is.
 */
export function useCamera(mapRef, initialCamera) {
    const {height: windowHeight} = useWindowDimensions();
    const [initialNativeCamera] = useState(() =>
        toNativeCamera(initialCamera, windowHeight)
    );
    const cameraRef = useRef(initialCamera);
    const viewHeightRef = useRef(windowHeight);
    const isReadyRef = useRef(false);

    const moveCamera = useCallback(
        (partialCamera, {durationMs = 0} = {}) => {
            cameraRef.current = {...cameraRef.current, ...partialCamera};
            if (!isReadyRef.current) {
                return;
            }
            const nativeCamera = toNativeCamera(
                cameraRef.current,
                viewHeightRef.current
            );
            // animateCamera replaces a duration of 0 with 500 ms.
            if (durationMs > 0) {
                mapRef.current.animateCamera(nativeCamera, {
                    duration: durationMs
                });
            } else {
                mapRef.current.setCamera(nativeCamera);
            }
        },
        [mapRef]
    );

    /** Reads where the native map is now, also in the middle of a movement. */
    const readCamera = useCallback(async () => {
        const nativeCamera = await mapRef.current.getCamera();
        return fromNativeCamera(nativeCamera, viewHeightRef.current);
    }, [mapRef]);

    return {
        initialNativeCamera,
        moveCamera,
        readCamera,

        markReady() {
            isReadyRef.current = true;
            moveCamera({});
        },

        setViewHeight(height) {
            if (height > 0 && height !== viewHeightRef.current) {
                viewHeightRef.current = height;
                // The altitude for a zoom level depends on the height.
                moveCamera({});
            }
        },

        setCamera(camera) {
            cameraRef.current = camera;
        }
    };
}
