import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {read as readShapefile} from 'shapefile/dist/shapefile';

import {createTestApplication} from './createTestApplication';
import {recordJob} from './recordJob';

const REPEATED_ELEMENTS = [
    'Placemark',
    'Polygon',
    'innerBoundaryIs',
    'Data',
    'trk',
    'trkseg',
    'trkpt'
];

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: name => REPEATED_ELEMENTS.includes(name)
});

/** Throws for XML that is not well formed. */
export const parseXml = text => xmlParser.parse(text, true);

/** Rows as objects by column name. Throws when a row's length differs from the header's. */
export function parseCsv(text) {
    const {data, errors} = Papa.parse(text, {
        header: true,
        delimiter: ',',
        skipEmptyLines: true
    });
    expect(errors).toEqual([]);
    return data;
}

export const readSharedText = ({files, share}) =>
    files.readText(share.sharedFiles.at(-1).path);

/** Records a job from `recordJob` options in a new application. */
export async function setUpExport(jobOptions) {
    const application = await createTestApplication();
    const {services, adapters} = application;
    const job = await recordJob(application, jobOptions);
    const exportJob = (format, options) =>
        services.exports.exportJob(job.id, format, options);

    return {
        application,
        services,
        adapters,
        job,
        exportJob,
        exportText: async format =>
            adapters.files.readText(await exportJob(format)),
        exportBytes: async format =>
            adapters.files.readFile(await exportJob(format))
    };
}

/** The features of each shapefile in a ZIP, by the last word of its name. */
export async function readShapefileLayers(bytes) {
    const files = unzipSync(bytes);
    const layers = {};
    for (const path of Object.keys(files).filter(name =>
        name.endsWith('.shp')
    )) {
        const stem = path.slice(0, -'.shp'.length);
        const {features} = await readShapefile(
            files[path],
            files[`${stem}.dbf`],
            {
                encoding: strFromU8(files[`${stem}.cpg`])
            }
        );
        layers[stem.split('_').at(-1)] = features;
    }
    return layers;
}

const isoxmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name, path, isLeaf, isAttribute) =>
        !isAttribute && name.length === 3
});

/** The root of the task file in a ZIP. Each child element is in an array under its name. */
export const readTaskData = bytes =>
    isoxmlParser.parse(
        strFromU8(unzipSync(bytes)['TASKDATA/TASKDATA.XML']),
        true
    ).ISO11783_TaskData;
