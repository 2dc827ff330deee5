import {UNIT_SYSTEMS} from '../utils/units';
import {roundNumber} from './roundNumber';

/** `areaM2` in the area unit of `units`, precise enough to sum over a season. Null stays null. */
export const convertArea = (areaM2, units) =>
    areaM2 && roundNumber(UNIT_SYSTEMS[units].area.fromBase(areaM2), 4);

export const getAreaProperties = areaM2 => ({
    area_m2: roundNumber(areaM2, 1),
    area_ac: convertArea(areaM2, 'acres'),
    area_ha: convertArea(areaM2, 'hectares')
});
