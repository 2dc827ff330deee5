import {useMemo, useState} from 'react';

import useViewSize from '../../map/hooks/useViewSize';

/**
 * The margins of the map that controls cover. `onMapLayout` goes on the view
 * that the map fills, `onWindowLayout` on the uncovered view within it.
 */
export default function useMapPadding() {
    const [mapSize, onMapLayout] = useViewSize();
    const [windowFrame, setWindowFrame] = useState(null);

    const padding = useMemo(() => {
        if (!mapSize || !windowFrame) {
            return undefined;
        }
        const {x, y, width, height} = windowFrame;
        // During a rotation, the two layouts arrive one after the other.
        return {
            top: y,
            left: x,
            right: Math.max(mapSize.width - x - width, 0),
            bottom: Math.max(mapSize.height - y - height, 0)
        };
    }, [mapSize, windowFrame]);

    return {
        padding,
        onMapLayout,
        onWindowLayout: event => setWindowFrame(event.nativeEvent.layout)
    };
}
