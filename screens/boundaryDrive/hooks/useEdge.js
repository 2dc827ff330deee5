import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
    preferencesChanged,
    selectPreferences
} from '../../../reducers/preferences_reducer';

/** `[edge, setEdge]`: the `{side, offsetM}` last used, at first the right end of the default implement. */
export default function useEdge() {
    const dispatch = useDispatch();
    const {boundaryEdge, defaultWidthM} = useSelector(selectPreferences);
    const edge = useMemo(
        () => boundaryEdge ?? {side: 'right', offsetM: defaultWidthM / 2},
        [boundaryEdge, defaultWidthM]
    );

    return [
        edge,
        nextEdge => dispatch(preferencesChanged({boundaryEdge: nextEdge}))
    ];
}
