import {generateStraightDrive} from '../../dev/drives';
import {BURNDOWN_MIX, SPRAYER} from '../../dev/sampleJobs/sampleImplements';
import {copyImplement} from '../../utils/implement';
import {recordJob} from './recordJob';

export const createSprayer = (services, changes) =>
    services.implements.createImplement({...SPRAYER, ...changes});

export const createMix = (services, changes) =>
    services.mixes.createMix({...BURNDOWN_MIX, ...changes});

/** A short pass that is driven twice, so that half of the applied area is overlap. */
export const REPEATED_DRIVES = Array(2).fill(
    generateStraightDrive({lengthM: 200})
);

/** Saves the sample sprayer and records a job with it. Resolves to `{implement, job}`. */
export async function recordImplementJob(application, jobOptions) {
    const implement = await createSprayer(application.services);
    const job = await recordJob(application, {
        ...copyImplement(implement),
        ...jobOptions
    });
    return {implement, job};
}
