import {useMemo, useState} from 'react';

import useViewSize from '../../../hooks/useViewSize';

// With heading up, this share of the window's height lies ahead of the machine.
const HEADING_UP_AHEAD_RATIO = 0.75;

/**
 * `margins` are the edges of the map that controls cover. `padding` adds what
 * puts the machine low in the window with `isHeadingUp`: `mapWindow` has the
 * size of the uncovered part, and the share of it ahead. `onMapLayout` goes on
 * the view that the map fills; `onWindowChange` takes the uncovered frame in it.
 */
export default function useMapPadding(isHeadingUp) {
    const [mapSize, onMapLayout] = useViewSize();
    const [windowFrame, setWindowFrame] = useState(null);

    const {margins, padding, mapWindow} = useMemo(() => {
        if (!mapSize || !windowFrame) {
            return {};
        }
        const {x, y, width, height} = windowFrame;
        // During a rotation, the two layouts arrive one after the other.
        const edges = {
            top: y,
            left: x,
            right: Math.max(mapSize.width - x - width, 0),
            bottom: Math.max(mapSize.height - y - height, 0)
        };
        const aheadRatio = isHeadingUp ? HEADING_UP_AHEAD_RATIO : 0.5;
        return {
            margins: edges,
            mapWindow: {width, height, aheadRatio},
            padding: {...edges, top: y + (2 * aheadRatio - 1) * height}
        };
    }, [mapSize, windowFrame, isHeadingUp]);

    return {
        margins,
        padding,
        mapWindow,
        onMapLayout,
        onWindowChange: setWindowFrame
    };
}
