// Conversions between a job's details and the form's values, which are text.
import {cleanText} from '../../utils/cleanText';
import {parseNumber} from '../../utils/parseNumber';
import {
    DEFAULT_RATE_UNITS,
    SPRAY_VOLUME_UNITS
} from '../../utils/record/rateUnits';
import {getWidthText, parseWidthM} from '../../utils/width';
import {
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

const listStartReadings = (readings = []) =>
    listObservationReadings(
        readings,
        readings.find(reading => reading.phase === 'start')
    );

/**
 * `isCopied` marks label details taken from another job, which stop applying
 * when the product's name is retyped. A null `rateUnit` follows the implement.
 */
export const toProductValues = (product = {}, isCopied = false) => ({
    name: toText(product.name),
    rate: toText(product.rate),
    rateUnit: product.rateUnit ?? null,
    registrationNumber: toText(product.registrationNumber),
    activeIngredient: toText(product.activeIngredient),
    reentryHours: toText(product.reentryHours),
    isCopied
});

function toJobValues(details, {units, isCopied}) {
    const products = details.products?.length > 0 ? details.products : [{}];
    return {
        ...mapTextFields(details, toText),
        units,
        implementType: details.implementType,
        width: getWidthText(details.widthM, details.widthUnit),
        widthUnit: details.widthUnit,
        // The exact width, until one is typed: its text is rounded.
        storedWidthM: details.widthM,
        isLicenseCopied: isCopied,
        sprayVolume: toText(details.sprayVolume),
        sprayVolumeUnit: details.sprayVolumeUnit ?? SPRAY_VOLUME_UNITS[units],
        products: products.map(product => toProductValues(product, isCopied)),
        weather: toWeatherValues(
            listStartReadings(details.weatherReadings),
            units
        )
    };
}

export const getEditValues = (job, {units}) =>
    toJobValues(job, {units, isCopied: false});

/** Weather and notes describe the earlier job's day, so they are not repeated. */
export const getRepeatValues = (job, {units}) =>
    toJobValues(
        {...job, weatherReadings: [], notes: null},
        {units, isCopied: true}
    );

/** `lastJob` is undefined on a device without jobs. */
export const getNewValues = (lastJob, preferences) =>
    toJobValues(
        {
            implementType: lastJob?.implementType ?? 'spray',
            operator: lastJob?.operator,
            licenseNumber: lastJob?.licenseNumber,
            widthM: preferences.defaultWidthM,
            widthUnit: preferences.defaultWidthUnit
        },
        {units: preferences.units, isCopied: true}
    );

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

/** `weatherReadings` are the job's stored ones; the form edits only its first start observation. */
export function toJobDetails(values, {weatherReadings, startTime}) {
    const sprayVolume = parseNumber(values.sprayVolume);
    return {
        ...mapTextFields(values, fromText),
        implementType: values.implementType,
        widthM:
            values.storedWidthM ?? parseWidthM(values.width, values.widthUnit),
        widthUnit: values.widthUnit,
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
            toWeatherReadings(values.weather, {phase: 'start', time: startTime})
        )
    };
}
