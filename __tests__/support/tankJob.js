import {calculateLevel, getTank} from '../../utils/record/tank';
import {
    createJobId,
    generateStrip,
    launchTestServices,
    recordPasses
} from './recordingServices';
import {SPRAYER_DETAILS} from './tank';

/** The level of a stored job, rounded; null if it is unknown. */
export function getRoundedLevel(job) {
    const level = calculateLevel(getTank(job), job.tankLevel, job);
    return level && Math.round(level);
}

/** Launches the services with a draft of SPRAYER_DETAILS, and returns commands for it. */
export async function launchTankJob() {
    const services = await launchTestServices();
    const jobId = await createJobId(services, SPRAYER_DETAILS);
    const getJob = () => services.jobs.getJob(jobId);
    return {
        services,
        jobId,
        tank: services.tank,
        getJob,
        getLevel: async () => getRoundedLevel(await getJob()),
        logLoad: amount => services.tank.logLoad(jobId, {amount}),
        /** Each strip takes 20 L. */
        recordStrips: (...indexes) =>
            recordPasses(
                services,
                jobId,
                indexes.map(index => generateStrip(index))
            )
    };
}
