import {emitFixes} from '../../dev/fakes/emitFixes';
import {EDGE, generatePath} from '../support/boundaryDrive';
import {describeCommandFaults} from '../support/describeCommandFaults';
import {previewFile} from '../support/fieldImport';
import {
    createFarmFile,
    createRectangleRing,
    createTestField,
    getFarmPosition
} from '../support/fields';
import {recordJob} from '../support/recordJob';

const IS_CREATION = {isGuardedByScreen: true};
const ROCK = {type: 'rock', ...getFarmPosition(50, 50)};
const NARROW_BOUNDARY = [[createRectangleRing({widthM: 200})]];

describe('fields', () => {
    describeCommandFaults(
        async application => {
            const {flags, guidanceLines} = application.services;
            const field = await createTestField(application.services);
            const flag = await flags.createFlag({fieldId: field.id, ...ROCK});
            await recordJob(application, {status: 'draft', field});
            const job = await recordJob(application, {
                drives: [generatePath('10,10 10,60')]
            });
            await flags.createFlag({jobId: job.id, ...ROCK});
            await guidanceLines.createLine(job.id, {
                kind: 'straight',
                positions: createRectangleRing().slice(0, 2)
            });
            return {field, flag, job};
        },
        [
            [
                'creating one',
                services => createTestField(services),
                IS_CREATION
            ],
            [
                'editing a boundary, which a draft follows',
                ({fields}, {field}) =>
                    fields.updateField(field.id, {boundary: NARROW_BOUNDARY})
            ],
            [
                'deleting one with a flag and a draft',
                ({fields}, {field}) => fields.deleteField(field.id)
            ],
            [
                'attaching a job with a flag and a line',
                ({jobs}, {field, job}) => jobs.setJobField(job.id, field)
            ],
            [
                'dropping a flag',
                ({flags}, {field}) =>
                    flags.createFlag({fieldId: field.id, ...ROCK}),
                IS_CREATION
            ],
            [
                'editing a flag',
                ({flags}, {flag}) => flags.updateFlag(flag.id, {note: 'Large'})
            ],
            ['deleting a flag', ({flags}, {flag}) => flags.deleteFlag(flag.id)]
        ]
    );
});

describe('a boundary drive', () => {
    describeCommandFaults(
        async application => {
            const {boundaryDrive} = application.services;
            await boundaryDrive.startDrive();
            await emitFixes(
                application,
                generatePath('10,10 70,10 70,70 10,70 10,10')
            );
            await boundaryDrive.pauseDrive();
            return boundaryDrive.buildBoundary(EDGE);
        },
        [
            [
                'saving it as a field',
                ({boundaryDrive}, {boundary}) =>
                    boundaryDrive.createField({name: 'Driven', boundary}),
                IS_CREATION
            ]
        ]
    );
});

describe('imports', () => {
    describeCommandFaults(
        async application => {
            const {fieldImport, fields} = application.services;
            await fieldImport.saveItems(
                await previewFile(application, createFarmFile([{name: 'Home'}]))
            );
            const [{id}] = await fields.listFields();
            const field = await fields.getField(id);
            await recordJob(application, {status: 'draft', field});
            const items = await previewFile(
                application,
                createFarmFile([
                    {name: 'Home', rectangle: {widthM: 380}},
                    {name: 'Creek', rectangle: {y: 500}}
                ])
            );
            expect(items.map(item => item.status).sort()).toEqual([
                'changed',
                'new'
            ]);
            return items;
        },
        [
            [
                'a new field and a changed one, which a draft follows',
                ({fieldImport}, items) => fieldImport.saveItems(items)
            ]
        ]
    );
});
