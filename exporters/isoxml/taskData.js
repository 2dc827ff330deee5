// ISO 11783-10, version 4.3, names its elements with three letters and their attributes with one.
import {t} from 'i18next';

import {formatTextComment} from '../../utils/exportMarkup';
import {countItems, createBatchSplitter} from '../batches';
import {getFieldTexts} from '../fieldProperties';
import {XML_DECLARATION, buildElement, streamElement} from '../xml';
import {streamZip} from '../zip';
import {createIdGenerator, formatDesignator} from './attributes';
import {streamPartfield} from './partfield';
import {streamTask} from './task';

const MANAGEMENT_SOFTWARE_ORIGIN = 1;

/** Yields a CTR for each customer and a FRM for each of their FSA farms, and returns each field's ids. */
function* streamOwners(fields, createId) {
    const customerIds = new Map();
    const farmIds = new Map();
    const idsList = [];
    for (const {customer, fsaFarmNumber} of fields) {
        if (customer && !customerIds.has(customer)) {
            customerIds.set(customer, createId('CTR'));
            yield buildElement('CTR', {
                '@A': customerIds.get(customer),
                '@B': formatDesignator(customer)
            });
        }
        const customerId = customerIds.get(customer);
        const farmKey = JSON.stringify([customerId, fsaFarmNumber]);
        const farmName = fsaFarmNumber
            ? t('Farm {{number}}', {number: fsaFarmNumber})
            : customer;
        if (farmName && !farmIds.has(farmKey)) {
            farmIds.set(farmKey, createId('FRM'));
            yield buildElement('FRM', {
                '@A': farmIds.get(farmKey),
                '@B': formatDesignator(farmName),
                '@I': customerId
            });
        }
        idsList.push({
            customerId,
            farmId: farmIds.get(farmKey),
            partfieldId: createId('PFD')
        });
    }
    return idsList;
}

function* streamTaskData(source, fields) {
    const createId = createIdGenerator();
    const comments = [];

    function* streamElements() {
        const idsList = yield* streamOwners(fields, createId);
        for (const [index, field] of fields.entries()) {
            const ids = idsList[index];
            yield* streamPartfield(source, field, ids, createId);
            comments.push(
                formatTextComment(ids.partfieldId, getFieldTexts(field))
            );
        }
        if (source.job) {
            yield* streamTask(source, idsList[0], createId);
        }
    }

    yield XML_DECLARATION;
    yield* streamElement(
        'ISO11783_TaskData',
        {
            '@VersionMajor': 4,
            '@VersionMinor': 3,
            '@ManagementSoftwareManufacturer': 'Swathline',
            '@ManagementSoftwareVersion': source.appVersion,
            '@DataTransferOrigin': MANAGEMENT_SOFTWARE_ORIGIN
        },
        streamElements()
    );
    yield* comments;
}

const streamArchive = (source, fields) =>
    streamZip([
        {path: 'TASKDATA/TASKDATA.XML', chunks: streamTaskData(source, fields)}
    ]);

/** Yields the ZIP of a `source` from `createFieldSource`, in byte blocks. */
export const streamFieldsIsoxml = source =>
    streamArchive(source, source.fields);

/** Yields the ZIP of a `source` from `createExportSource`, in byte blocks. */
export function streamJobIsoxml(source) {
    const {job, field, flags, guidanceLines} = source;
    // Flags and guidance lines exist only in a partfield, so a job without a field gets one without a boundary.
    const partfield = field ?? {
        name: job.name,
        customer: job.customer,
        areaM2: job.areaM2,
        boundary: []
    };
    // The track is not written, so it is no part of the progress.
    const splitIntoBatches = createBatchSplitter(
        countItems([...source.polygons, ...partfield.boundary].flat()),
        source.onProgress
    );
    return streamArchive({...source, splitIntoBatches}, [
        {...partfield, flags, guidanceLines}
    ]);
}
