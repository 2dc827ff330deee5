// Conversions between a job's details and the form's values, which are text.
import {cleanText} from '../../utils/cleanText';
import {parseNumber} from '../../utils/parseNumber';
import {
    DEFAULT_RATE_UNITS,
    SPRAY_VOLUME_UNITS
} from '../../utils/record/rateUnits';
import {getWidthText, parseWidthM} from '../../utils/width';
import {getDatedWeather, toEnteredWork} from './enteredWorkValues';
import {applyField, getEditFieldValues, getFieldValues} from './fieldChoice';
import {OPERATOR_LINK, PRODUCT_LINK, keepDetails} from './linkedDetails';
import {
    getDayObservationTime,
    listObservationReadings,
    replaceObservation,
    toWeatherReadings,
    toWeatherValues
} from './weatherValues';

const TEXT_FIELDS = [
    'name',
    'crop',
    'operator',
    'licenseNumber',
    'customer',
    'targetPest',
    'notes'
];

export const toText = value => String(value ?? '');
const fromText = text => cleanText(text).trim() || null;

const mapTextFields = (source, convert) =>
    Object.fromEntries(
        TEXT_FIELDS.map(field => [field, convert(source[field])])
    );

/** The job's first start observation, which is the one that the form edits. */
export const listStartReadings = (readings = []) =>
    listObservationReadings(
        readings,
        readings.find(reading => reading.phase === 'start')
    );

/**
 * `isRateCopied` marks a rate taken from another job, which a suggestion may
 * replace. A null `rateUnit` follows the implement.
 */
export const toProductValues = (product = {}, isRateCopied = false) =>
    keepDetails(
        {
            name: toText(product.name),
            rate: toText(product.rate),
            rateUnit: product.rateUnit ?? null,
            registrationNumber: toText(product.registrationNumber),
            activeIngredient: toText(product.activeIngredient),
            reentryHours: toText(product.reentryHours),
            isRateCopied
        },
        PRODUCT_LINK
    );

function toJobValues(details, {units, isRateCopied, startTime}) {
    const products = details.products?.length > 0 ? details.products : [{}];
    const values = {
        ...mapTextFields(details, toText),
        units,
        implementType: details.implementType,
        width: getWidthText(details.widthM, details.widthUnit),
        widthUnit: details.widthUnit,
        // The exact width, until one is typed: its text is rounded.
        storedWidthM: details.widthM,
        sprayVolume: toText(details.sprayVolume),
        sprayVolumeUnit: details.sprayVolumeUnit ?? SPRAY_VOLUME_UNITS[units],
        products: products.map(product =>
            toProductValues(product, isRateCopied)
        ),
        weather: toWeatherValues(
            listStartReadings(details.weatherReadings),
            units,
            startTime
        )
    };
    return keepDetails(values, OPERATOR_LINK);
}

/** Start weather that a worked job lacks gets the time at which its first day began. */
export const getEditValues = (
    {sourceJob: job, field, days: [firstDay]},
    {units}
) => ({
    ...toJobValues(job, {
        units,
        startTime: firstDay && getDayObservationTime(firstDay, 'start')
    }),
    ...getEditFieldValues(job, field)
});

/** Weather and notes describe the earlier job's day, so they are not repeated. */
export const getRepeatValues = ({sourceJob: job, field}, {units}) => ({
    ...toJobValues(
        {...job, weatherReadings: [], notes: null},
        {units, isRateCopied: true}
    ),
    ...getFieldValues({
        job,
        field,
        // A job without a field is usually named after its ground.
        replaceableTexts: {
            name: (job.field ?? job).name,
            customer: job.customer
        }
    })
});

/** `sourceJob` is the last job, which is undefined on a device without jobs. */
export function getNewValues({sourceJob: lastJob, field}, preferences) {
    const values = toJobValues(
        {
            implementType: lastJob?.implementType ?? 'spray',
            operator: lastJob?.operator,
            licenseNumber: lastJob?.licenseNumber,
            widthM: preferences.defaultWidthM,
            widthUnit: preferences.defaultWidthUnit
        },
        {units: preferences.units}
    );
    return applyField({...values, ...getFieldValues({})}, field);
}

export const getRateUnit = (product, {units, implementType}) =>
    product.rateUnit ?? DEFAULT_RATE_UNITS[units][implementType];

export const hasRecordDetails = ({
    customer,
    targetPest,
    sprayVolume,
    products
}) => Boolean(customer || targetPest || sprayVolume) || products.length > 1;

function toProduct(product, values) {
    const rate = parseNumber(product.rate);
    return {
        name: fromText(product.name),
        rate,
        rateUnit: rate === null ? null : getRateUnit(product, values),
        registrationNumber: fromText(product.registrationNumber),
        activeIngredient: fromText(product.activeIngredient),
        reentryHours: parseNumber(product.reentryHours)
    };
}

/** `weatherReadings` are the job's stored ones. */
export function toJobDetails(values, {weatherReadings, clock}) {
    const sprayVolume = parseNumber(values.sprayVolume);
    return {
        ...mapTextFields(values, fromText),
        implementType: values.implementType,
        widthM:
            values.storedWidthM ?? parseWidthM(values.width, values.widthUnit),
        widthUnit: values.widthUnit,
        enteredWork: toEnteredWork(values, clock),
        sprayVolume,
        sprayVolumeUnit: sprayVolume === null ? null : values.sprayVolumeUnit,
        products: values.products
            .map(product => toProduct(product, values))
            .filter(product =>
                Object.values(product).some(value => value !== null)
            ),
        weatherReadings: replaceObservation(
            weatherReadings,
            listStartReadings(weatherReadings),
            toWeatherReadings(getDatedWeather(values, clock), {
                phase: 'start',
                clock
            })
        )
    };
}
