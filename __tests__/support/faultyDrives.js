import {generateStraightDrive} from '../../dev/drives';
import {coverDrives, filterFixes} from './coverDrive';

/** 400 m at 4 m/s and 1 Hz, which covers 4,000 m² in `getAreaM2`. */
export const DRIVE = generateStraightDrive({lengthM: 400});

export const getAreaM2 = fixes => coverDrives(10, fixes).getTotals().areaM2;

export const countSegments = fixes =>
    filterFixes(fixes).filter(point => point.startsSegment).length;

/** DRIVE with `changeFix` applied from index `start` up to `end`. */
export const changeFixes = (start, end, changeFix) =>
    DRIVE.map((fix, index) =>
        index >= start && index < end ? changeFix(fix, index) : fix
    );

/** Concatenates drives and times their fixes one second apart. */
export const joinDrives = (...drives) =>
    drives.flat().map((fix, index) => ({...fix, t: DRIVE[0].t + index * 1000}));

export const withMembers = (fixes, members) =>
    fixes.map(fix => ({...fix, ...members}));

/** `fixes` as delivered in bursts of `burstSize`, each stamped on arrival. */
export const applyBurstTimestamps = (fixes, burstSize, stepMs = 5) =>
    fixes.map((fix, index) => {
        const burstIndex = index % burstSize;
        const waitMs = (burstSize - 1 - burstIndex) * (fixes[1].t - fixes[0].t);
        return {...fix, t: fix.t + waitMs + burstIndex * stepMs};
    });
