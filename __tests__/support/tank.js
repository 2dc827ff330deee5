import {generateStraightDrive} from '../../dev/drives';
import {emitFixes} from '../../dev/fakes/emitFixes';
import {
    IMPLEMENT_COPY_MEMBERS,
    pickMembers,
    PRODUCT_MEMBERS
} from '../../utils/entities';
import {recordJob} from './recordJob';

export const createProduct = (rate, rateUnit, name = null) =>
    pickMembers({name, rate, rateUnit}, PRODUCT_MEMBERS);

export const createImplement = (capacity, capacityUnit) =>
    pickMembers({capacity, capacityUnit}, IMPLEMENT_COPY_MEMBERS);

/** A 100 L sprayer, from which a strip of 2,000 m² takes 20 L with 0.4 L of product. */
export const SPRAYER_DETAILS = {
    implement: createImplement(100, 'L'),
    sprayVolume: 100,
    sprayVolumeUnit: 'L/ha',
    products: [createProduct(2, 'L/ha', 'Glyphosate')]
};

/** A finished job of 0.4 ha that was calculated to take 40 L and used 44. */
export async function recordTankJob(application) {
    const {jobs, recorder, tank} = application.services;
    const {id} = await recordJob(application, {
        ...SPRAYER_DETAILS,
        status: 'draft'
    });
    await tank.setLevel(id, 10);
    await tank.logLoad(id, {amount: 90});
    await recorder.startRecording(id);
    await emitFixes(application, generateStraightDrive({lengthM: 400}));
    await recorder.finishJob(id);
    await tank.setUsage(id, {kind: 'left', amount: 56});
    return jobs.getJob(id);
}
