import {UNIT_SYSTEMS} from '../utils/units';
import {roundNumber} from './roundNumber';

export const getAreaProperties = areaM2 => ({
    area_m2: roundNumber(areaM2, 1),
    area_ac: roundNumber(UNIT_SYSTEMS.acres.area.fromBase(areaM2), 3),
    area_ha: roundNumber(UNIT_SYSTEMS.hectares.area.fromBase(areaM2), 3)
});
