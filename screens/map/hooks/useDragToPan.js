import {useRef} from 'react';

import {toRadians} from '../../../geometry/ellipsoid';
import {projectToPixels, unprojectFromPixels} from '../../../geometry/mercator';

/** The center after the map under `camera` has been dragged by `dx` and `dy` pixels. */
function getDraggedCenter(camera, dx, dy) {
    const heading = toRadians(camera.headingDeg ?? 0);
    const {x, y} = projectToPixels(camera, camera.zoom);
    return unprojectFromPixels(
        {
            x: x - dx * Math.cos(heading) + dy * Math.sin(heading),
            y: y - dx * Math.sin(heading) - dy * Math.cos(heading)
        },
        camera.zoom
    );
}

/** The responder props of a view that is dragged like a map. `onMove` receives its new center. */
export default function useDragToPan({getCamera, onMove, onEnd}) {
    const startRef = useRef(null);

    return {
        onStartShouldSetResponder: () => true,
        onResponderGrant({nativeEvent: {pageX, pageY}}) {
            startRef.current = {pageX, pageY, camera: getCamera()};
        },
        onResponderMove({nativeEvent}) {
            const {pageX, pageY, camera} = startRef.current;
            onMove(
                getDraggedCenter(
                    camera,
                    nativeEvent.pageX - pageX,
                    nativeEvent.pageY - pageY
                )
            );
        },
        onResponderRelease: onEnd,
        onResponderTerminate: onEnd
    };
}
