import {t} from 'i18next';

import {getBearingDeg} from '../../geometry/measure';
import {toLatLon} from '../../geometry/positions';
import {getEdgeName, LINE_KINDS} from '../../utils/lineKinds';

export function getBaseName({kind, positions, isEdge}) {
    if (kind !== 'straight') {
        return t(LINE_KINDS[kind].label);
    }
    const bearingDeg = getBearingDeg(...positions.map(toLatLon));
    return isEdge
        ? t(getEdgeName(bearingDeg - 90))
        : t('A-B line {{degrees}}°', {degrees: Math.round(bearingDeg) % 360});
}

/** A name that none of `otherLines` has, since the cab has no keyboard. */
export function proposeName(shape, otherLines) {
    const takenNames = new Set(otherLines.map(line => line.name));
    const baseName = getBaseName(shape);
    let name = baseName;
    for (let number = 2; takenNames.has(name); number += 1) {
        name = `${baseName} (${number})`;
    }
    return name;
}
