// A DDI is the number of a quantity in the data dictionary of ISO 11783-11, in hexadecimal.
import {convertAmount, getDimension} from '../../utils/record/amountUnits';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {buildElement, streamElement} from '../xml';
import {formatDesignator, formatValue} from './attributes';
import {POLYGON_TYPES, streamPolygons} from './partfield';

const TASK_STATUSES = {paused: 3, completed: 4};
const EFFECTIVE_TIME_TYPE = 4;
const ELEMENT_TYPES = {device: 1, bin: 3};
// Process data that are settable and have the trigger method of a total.
const TOTAL_PROPERTY = 2;
const TOTAL_TRIGGER = 16;
// The device stands for the app: a self-addressing farm device of no registered maker, in English.
const DEVICE_ATTRIBUTES = {
    '@A': 'DVC1',
    '@D': 'A000000000000000',
    '@F': '00000000000001',
    '@G': 'FF000000006E65'
};

// `quantity` is in mL, g or seeds; the scales convert it to the units of the other two DDIs.
const VOLUME = {
    quantityDdi: '0048',
    // Liters.
    totalDdi: '0050',
    totalScale: 0.001,
    // Hundredths of a cubic millimeter a square meter.
    rateDdi: '0001',
    rateScale: 100000
};
const MASS = {
    quantityDdi: '004B',
    // Kilograms.
    totalDdi: '0051',
    totalScale: 0.001,
    // Milligrams a square meter.
    rateDdi: '0006',
    rateScale: 1000
};
const COUNT = {
    quantityDdi: '004E',
    totalDdi: '0052',
    totalScale: 1,
    // Thousandths of a seed a square meter.
    rateDdi: '000B',
    rateScale: 1000
};
const ML_PER_BUSHEL = 35239.07;

/** The measure of a product's `total`, and its quantity. */
function convertTotal(total) {
    switch (getDimension(total.unit)) {
        case 'volume':
            return [VOLUME, convertAmount(total, 'mL')];
        case 'bushels':
            return [VOLUME, total.amount * ML_PER_BUSHEL];
        case 'mass':
            return [MASS, convertAmount(total, 'g')];
        default:
            return [COUNT, total.amount];
    }
}

/** A product's DDIs with its quantity, total and rate in their units; none without a total. */
function measureProduct(total, appliedAreaM2) {
    if (!total) {
        return {};
    }
    const [measure, quantity] = convertTotal(total);
    return {
        ...measure,
        quantity: formatValue(quantity),
        total: formatValue(quantity * measure.totalScale),
        rate: formatValue((quantity / appliedAreaM2) * measure.rateScale)
    };
}

/** The device's root element with the job's totals, then a bin with the total of each product. */
function listDeviceElements(job, products, createId) {
    const jobTotals = [
        {ddi: '0074', name: 'Total area', value: job.areaM2},
        {ddi: '0075', name: 'Distance', value: 1000 * job.distanceM},
        {ddi: '0077', name: 'Time', value: job.durationS}
    ].map(total => ({...total, value: formatValue(total.value)}));
    return [
        {id: createId('DET'), type: ELEMENT_TYPES.device, totals: jobTotals},
        ...products.map(({binId, name, totalDdi, total}) => ({
            id: binId,
            type: ELEMENT_TYPES.bin,
            name,
            totals: [{ddi: totalDdi, name: 'Total applied', value: total}]
        }))
    ].map(element => ({
        ...element,
        totals: element.totals.filter(({value}) => value !== undefined)
    }));
}

function buildDevice(job, elements) {
    const totals = elements.flatMap(element => element.totals);
    // The device is object 0; its elements follow, and then their process data.
    const getObjectId = total => elements.length + totals.indexOf(total) + 1;
    return buildElement('DVC', {
        ...DEVICE_ATTRIBUTES,
        '@B': formatDesignator(job.implement?.name) ?? 'Swathline',
        DET: elements.map((element, index) => ({
            '@A': element.id,
            '@B': index + 1,
            '@C': element.type,
            '@D': element.name,
            '@E': index,
            '@F': index === 0 ? 0 : 1,
            DOR: element.totals.map(total => ({'@A': getObjectId(total)}))
        })),
        DPD: totals.map(total => ({
            '@A': getObjectId(total),
            '@B': total.ddi,
            '@C': TOTAL_PROPERTY,
            '@D': TOTAL_TRIGGER,
            '@E': total.name
        }))
    });
}

const getPeriodAttributes = (startDay, endDay) => ({
    '@A': startDay.startedAt,
    '@B': endDay.endedAt,
    '@D': EFFECTIVE_TIME_TYPE
});

/** A TIM for each day. Totals are cumulative in ISOXML, so those of the task are on the last. */
function listTimes(days, elements) {
    const logValues = elements.flatMap(({id, totals}) =>
        totals.map(({ddi, value}) => ({'@A': ddi, '@B': value, '@C': id}))
    );
    return days.map(day => ({
        ...getPeriodAttributes(day, day),
        DLV: day === days.at(-1) ? logValues : []
    }));
}

function* streamCoverageZone(source, products) {
    yield* streamPolygons(source, POLYGON_TYPES.treatmentZone, source.polygons);
    yield* products
        .filter(({rate}) => rate !== undefined)
        .map(({id, binId, rateDdi, rate}) =>
            buildElement('PDV', {
                '@A': rateDdi,
                '@B': rate,
                '@C': id,
                '@D': binId
            })
        );
}

/** Yields a job's TSK, after the worker, products and device that it refers to. `ids` are those of its partfield. */
export function* streamTask(source, ids, createId) {
    const {job, summary} = source;
    const {days, productTotals} = summary;
    const products = job.products.map((product, index) => ({
        id: createId('PDT'),
        binId: createId('DET'),
        name: formatDesignator(product.name) ?? `Product ${index + 1}`,
        ...measureProduct(productTotals[index], getAppliedAreaM2(job))
    }));
    const elements = listDeviceElements(job, products, createId);
    const operator = formatDesignator(job.operator);
    const workerId = operator && createId('WKR');

    if (operator) {
        yield buildElement('WKR', {
            '@A': workerId,
            '@B': operator,
            '@L': formatDesignator(job.licenseNumber)
        });
    }
    yield* products.map(({id, name, quantityDdi}) =>
        buildElement('PDT', {'@A': id, '@B': name, '@E': quantityDdi})
    );
    yield buildDevice(job, elements);
    yield* streamElement(
        'TSK',
        {
            '@A': createId('TSK'),
            '@B': formatDesignator(job.name),
            '@C': ids.customerId,
            '@D': ids.farmId,
            '@E': ids.partfieldId,
            '@F': workerId,
            '@G':
                job.status === 'finished'
                    ? TASK_STATUSES.completed
                    : TASK_STATUSES.paused,
            TIM: listTimes(days, elements),
            DAN: {'@A': DEVICE_ATTRIBUTES['@D'], '@C': DEVICE_ATTRIBUTES['@A']},
            PAN: products.map(({id, binId, quantityDdi, quantity}) => ({
                '@A': id,
                ...(quantity !== undefined && {
                    '@B': quantityDdi,
                    '@C': quantity
                }),
                '@E': binId,
                ASP: getPeriodAttributes(days[0], days.at(-1))
            }))
        },
        streamElement(
            'TZN',
            {'@A': 1, '@B': 'Covered'},
            streamCoverageZone(source, products)
        )
    );
}
