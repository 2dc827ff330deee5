import {generateStraightDrive} from '../../dev/drives';
import {emitFixes} from '../../dev/fakes/emitFixes';
import {SPRAYER} from '../../dev/sampleJobs/sampleImplements';
import {copyImplement} from '../../utils/implement';
import {describeCommandFaults} from '../support/describeCommandFaults';
import {createTestField} from '../support/fields';
import {NORTH_LINE, toPositions} from '../support/guidance';
import {ENTERED_WORK, enterJob} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {SPRAYER_DETAILS} from '../support/tank';

const DRIVE = generateStraightDrive({lengthM: 60});

describe('loads', () => {
    describeCommandFaults(
        async application => {
            const {jobs, tank} = application.services;
            const recordTankJob = status =>
                recordJob(application, {
                    ...SPRAYER_DETAILS,
                    drives: [DRIVE],
                    status
                });
            const unloggedJob = await recordTankJob('paused');
            const {id} = await recordTankJob('finished');
            await tank.logFullStart(id);
            const [load] = (await jobs.getJob(id)).loads;
            return {id, load, unloggedJob};
        },
        [
            [
                'logging one',
                ({tank}, {id}) => tank.logLoad(id, {id: 'load', amount: 5})
            ],
            [
                'logging a full start',
                ({tank}, {unloggedJob}) => tank.logFullStart(unloggedJob.id)
            ],
            ['correcting the level', ({tank}, {id}) => tank.setLevel(id, 50)],
            [
                'editing one',
                ({tank}, {id, load}) => tank.saveLoad(id, {...load, amount: 80})
            ],
            [
                'deleting one',
                ({tank}, {id, load}) => tank.deleteLoad(id, load.id)
            ],
            [
                'entering what was left',
                ({tank}, {id}) => tank.setUsage(id, {kind: 'left', amount: 90})
            ]
        ]
    );
});

describe('guidance lines', () => {
    const CIRCLE = {
        kind: 'circle',
        positions: toPositions([
            {x: 0, y: 0},
            {x: 0, y: 50}
        ])
    };

    describeCommandFaults(
        async application => {
            const {id} = await recordJob(application, {status: 'draft'});
            const {createLine} = application.services.guidanceLines;
            return {id, line: await createLine(id, NORTH_LINE)};
        },
        [
            [
                'creating and selecting one',
                ({guidanceLines}, {id}) => guidanceLines.createLine(id, CIRCLE)
            ],
            [
                'shifting one',
                ({guidanceLines}, {id}) => guidanceLines.setShift(id, 0.5)
            ],
            [
                'renaming one',
                ({guidanceLines}, {line}) =>
                    guidanceLines.renameLine(line.id, 'Fence')
            ],
            [
                'deleting one',
                ({guidanceLines}, {line}) => guidanceLines.deleteLine(line.id)
            ],
            [
                'deleting the job that owns one',
                ({backup}, {id}) => backup.deleteJob(id)
            ]
        ]
    );
});

describe('entered jobs', () => {
    describeCommandFaults(
        async ({services}) => ({
            job: await enterJob(services),
            field: await createTestField(services)
        }),
        [
            [
                'entering one in a field',
                (services, {field}) => enterJob(services, {field}),
                {isGuardedByScreen: true}
            ],
            [
                'correcting its area and field',
                ({jobs}, {job, field}) =>
                    jobs.updateJob(
                        job.id,
                        {enteredWork: {...ENTERED_WORK, areaM2: 5000}},
                        {field}
                    )
            ]
        ]
    );
});

describe('sections', () => {
    describeCommandFaults(
        async application => {
            const {recorder} = application.services;
            const {id} = await recordJob(application, {
                ...copyImplement(SPRAYER),
                status: 'draft'
            });
            await recorder.setSections(id, '11100');
            await recorder.startRecording(id);
            await emitFixes(application, DRIVE);
            await recorder.pauseRecording();
            return id;
        },
        [
            [
                'switching some off',
                ({recorder}, id) => recorder.setSections(id, '00111')
            ],
            [
                'applying automatic shut-off to recorded work',
                ({jobs}, id) => jobs.updateJob(id, {hasAutoShutoff: true})
            ]
        ]
    );
});
