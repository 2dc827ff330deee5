import {copyImplement, copyMix} from '../../utils/implement';
import {describeCommandFaults} from '../support/describeCommandFaults';
import {createMix, createSprayer} from '../support/implements';
import {recordJob} from '../support/recordJob';

const IS_CREATION = {isGuardedByScreen: true};

async function arrangeDraft(application) {
    const implement = await createSprayer(application.services);
    const mix = await createMix(application.services);
    await recordJob(application, {
        status: 'draft',
        ...copyImplement(implement),
        ...copyMix(mix)
    });
    return {implement, mix};
}

describe('implements', () => {
    describeCommandFaults(arrangeDraft, [
        ['creating one', services => createSprayer(services), IS_CREATION],
        [
            'editing a width, which a draft follows',
            (services, {implement}) =>
                services.implements.updateImplement(implement.id, {widthM: 20})
        ],
        [
            'deleting one',
            (services, {implement}) =>
                services.implements.deleteImplement(implement.id)
        ]
    ]);
});

describe('mixes', () => {
    describeCommandFaults(arrangeDraft, [
        ['creating one', services => createMix(services), IS_CREATION],
        [
            'editing a spray volume, which a draft follows',
            ({mixes}, {mix}) => mixes.updateMix(mix.id, {sprayVolume: 20})
        ],
        ['deleting one', ({mixes}, {mix}) => mixes.deleteMix(mix.id)]
    ]);
});
