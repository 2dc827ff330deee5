import {useSelector} from 'react-redux';

import {selectUnits} from '../reducers/preferences_reducer';

/** 'acres' or 'hectares': a key of UNIT_SYSTEMS and the `units` of the formatters. */
export default function useUnits() {
    return useSelector(selectUnits);
}
