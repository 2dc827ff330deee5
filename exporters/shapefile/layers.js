import {FLAG_TYPES} from '../../utils/flagTypes';
import {mergePeriods} from '../../utils/record/days';
import {getAreaProperties} from '../areaProperties';
import {getIsoTime, getPosition, getSegmentName} from '../exportSource';
import {buildFieldProperties} from '../fieldProperties';
import {buildFileTitle} from '../fileName';
import {roundNumber} from '../roundNumber';
import {unwrapBoundary} from '../unwrapBoundary';
import {encodeFeature, streamShapefileZip} from './writeShapefile';

const FIELDS_PER_BLOCK = 100;
// Lets the writer yield to the event loop before the first bytes are known.
const EMPTY_BLOCK = new Uint8Array(0);

const formatRate = ({rate, rateUnit}) =>
    rate === null ? '-' : `${rate} ${rateUnit ?? ''}`.trim();

const listProductColumns = (products, productTotals) =>
    products.flatMap((product, index) => {
        const total = productTotals[index];
        return Object.entries({
            product: product.name,
            rate: product.rate,
            unit: product.rateUnit,
            total: total && roundNumber(total.amount, 3),
            t_unit: total?.unit
        }).map(([key, value]) => [`${key}_${index + 1}`, value]);
    });

/** One multi-part feature for a job's coverage, so that each column sums over jobs. `summary` comes from `summarizeJob`. */
export function encodeCoverageFeature(
    {job, outline},
    summary,
    extraProperties
) {
    const {days, productTotals} = summary;
    const {startedAt, endedAt} = mergePeriods(days);
    return encodeFeature(
        {type: 'MultiPolygon', coordinates: outline.covered},
        {
            name: job.name,
            date: days[0].date,
            end_date: days.at(-1).date,
            field: job.field?.name,
            customer: job.customer,
            products: job.products.map(({name}) => name ?? '-').join('; '),
            rates: job.products.map(formatRate).join('; '),
            ...getAreaProperties(job.areaM2),
            overlap_m2: roundNumber(job.overlapM2, 1),
            implement: job.implementType,
            width_m: roundNumber(job.widthM, 3),
            crop: job.crop,
            operator: job.operator,
            started_at: startedAt,
            ended_at: endedAt,
            job_id: job.id,
            ...extraProperties,
            notes: job.notes,
            ...Object.fromEntries(
                listProductColumns(job.products, productTotals)
            )
        }
    );
}

const encodeFieldFeature = field =>
    encodeFeature(
        {type: 'MultiPolygon', coordinates: unwrapBoundary(field.boundary)},
        buildFieldProperties(field)
    );

const encodeLineFeature = line =>
    encodeFeature(
        {type: 'LineString', coordinates: line.points.map(getPosition)},
        {
            name: getSegmentName(line),
            pass: line.passNumber,
            segment: line.segmentNumber,
            started_at: getIsoTime(line.points[0]),
            ended_at: getIsoTime(line.points.at(-1))
        }
    );

const encodeFlagFeature = flag =>
    encodeFeature(
        {type: 'Point', coordinates: getPosition(flag)},
        {
            name: FLAG_TYPES[flag.type].label,
            note: flag.note,
            created_at: flag.createdAt
        }
    );

/** Yields a job's shapefile ZIP in byte blocks. `source` comes from `createExportSource`. */
export function* streamJobShapefile(source) {
    const {job, field, polygons, summary, lines, flags} = source;
    const createLayer = (kind, type, features) => ({
        name: `${buildFileTitle(job.name)}_${kind}`,
        type,
        features
    });
    yield EMPTY_BLOCK;
    const lineFeatures = lines.map(encodeLineFeature);
    yield EMPTY_BLOCK;
    yield* streamShapefileZip(
        [
            createLayer('coverage', 'MultiPolygon', [
                encodeCoverageFeature(
                    {job, outline: {covered: polygons}},
                    summary
                )
            ]),
            createLayer('track', 'LineString', lineFeatures),
            createLayer(
                'boundary',
                'MultiPolygon',
                field ? [encodeFieldFeature(field)] : []
            ),
            createLayer('flags', 'Point', flags.map(encodeFlagFeature))
        ],
        source.onProgress
    );
}

/** Yields the shapefile ZIP of a `source` from `createFieldSource`, in byte blocks. */
export function* streamFieldsShapefile({title, fields, onProgress}) {
    const features = [];
    for (const [index, field] of fields.entries()) {
        features.push(encodeFieldFeature(field));
        if (index % FIELDS_PER_BLOCK === FIELDS_PER_BLOCK - 1) {
            yield EMPTY_BLOCK;
        }
    }
    const name = `${buildFileTitle(title)}_boundary`;
    yield* streamShapefileZip(
        [{name, type: 'MultiPolygon', features}],
        onProgress
    );
}
