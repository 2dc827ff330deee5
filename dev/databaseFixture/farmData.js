import {createProjection} from '../../geometry/projection';
import {copyImplement, copyMix} from '../../utils/implement';
import {DEFAULT_ORIGIN, generateStraightDrive} from '../drives';
import {emitFixesFromNow} from '../sampleJobs/recordJob';
import {SPRAY_DETAILS} from '../sampleJobs/sampleDetails';
import {BURNDOWN_MIX, SPRAYER} from '../sampleJobs/sampleImplements';

const projection = createProjection(DEFAULT_ORIGIN);

/** `path` lists "x,y" in meters from DEFAULT_ORIGIN. */
const parsePositions = path =>
    path.split(' ').map(pair => {
        const [x, y] = pair.split(',').map(Number);
        const {lat, lon} = projection.unprojectPoint({x, y});
        return [lon, lat];
    });

const FIELD = {
    name: 'Home 80',
    customer: 'Example Farms',
    fsaFarmNumber: '1234',
    fsaTractNumber: '567',
    fsaFieldNumber: '8',
    notes: 'Gate on the south side.',
    boundary: [
        [
            parsePositions('-10,-20 90,-20 90,55 -10,55'),
            parsePositions('70,10 80,10 80,20 70,20')
        ]
    ]
};
const LINES = [
    {
        kind: 'straight',
        positions: parsePositions('-10,-20 -10,55'),
        isEdge: true
    },
    {kind: 'curve', positions: parsePositions('0,0 4,20 5,40 3,55')},
    {kind: 'circle', positions: parsePositions('40,20 40,50')},
    {kind: 'boundary'}
];
const ENTERED_WORK = {
    startedAt: '2026-05-07T13:00:00.000Z',
    endedAt: '2026-05-07T15:30:00.000Z',
    utcOffsetMinutes: -300,
    areaM2: 7000
};

async function recordSprayerJob(application, jobId, generateRound) {
    const {recorder, tank} = application.services;
    await tank.setLevel(jobId, 10);
    await tank.logLoad(jobId, {amount: 40});
    await tank.setLevel(jobId, 48);
    await recorder.startRecording(jobId);
    await emitFixesFromNow(application, generateRound(0));
    await recorder.pauseRecording();
    await recorder.setSections(jobId, '11100');
    await recorder.startRecording(jobId);
    await emitFixesFromNow(application, generateRound(40));
    await recorder.finishJob(jobId);
    await tank.setUsage(jobId, {kind: 'left', amount: 28});
}

/** Adds a document of each kind, a job that uses them all, and a job without a drive. */
export async function addFarmData(application, generateRound) {
    const {services} = application;
    const {fields, flags, guidanceLines, jobs, mixes} = services;
    const field = await fields.createField(FIELD);
    await flags.createFlag({
        fieldId: field.id,
        type: 'rock',
        note: 'Large',
        ...projection.unprojectPoint({x: 30, y: 30})
    });
    const details = {
        ...SPRAY_DETAILS,
        weatherReadings: [],
        ...copyImplement(await services.implements.createImplement(SPRAYER)),
        ...copyMix(await mixes.createMix(BURNDOWN_MIX))
    };

    const {id} = await jobs.createJob(
        {
            ...details,
            name: 'Sprayer',
            hasAutoShutoff: true,
            isShutoffAnswered: true
        },
        {field}
    );
    for (const line of LINES) {
        await guidanceLines.createLine(id, line);
    }
    await recordSprayerJob(application, id, generateRound);
    await jobs.createJob(
        {...details, name: 'Entered', enteredWork: ENTERED_WORK},
        {field}
    );
}

/** Leaves a boundary drive paused, and a guidance line of `jobId` without its B. */
export async function addUnfinishedGeometry(application, jobId) {
    const {boundaryDrive, lineDraft} = application.services;
    await boundaryDrive.startDrive();
    await emitFixesFromNow(application, generateStraightDrive({lengthM: 40}));
    await lineDraft.startDraft(jobId, 'straight');
    await boundaryDrive.pauseDrive();
}
