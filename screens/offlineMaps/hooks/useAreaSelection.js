import {useMemo, useState} from 'react';

import {buildArea, TOP_ZOOMS_BY_RADIUS} from '../../../geometry/offlineAreas';

const DEFAULT_RADIUS_MI = 10;

const getDefaultChoice = radiusMi => ({
    radiusMi,
    zoomMax: TOP_ZOOMS_BY_RADIUS[radiusMi][0]
});

/** The chosen radius and top zoom, and their `area` around `center` (null without one). */
export default function useAreaSelection(center) {
    const [choice, setChoice] = useState(getDefaultChoice(DEFAULT_RADIUS_MI));
    const area = useMemo(
        () => center && buildArea({center, ...choice}),
        [center, choice]
    );

    return {
        ...choice,
        area,
        setRadius: radiusMi => setChoice(getDefaultChoice(radiusMi)),
        setTopZoom: zoomMax => setChoice({...choice, zoomMax})
    };
}
