// Conversions between a job's details and the form's values, which are text.
import {cleanText} from '../../utils/cleanText';
import {getJobImplement, hasSameMixContents} from '../../utils/implement';
import {parseNumber} from '../../utils/parseNumber';
import {isLiquidUnit} from '../../utils/record/amountUnits';
import {
    DEFAULT_RATE_UNITS,
    SPRAY_VOLUME_UNITS
} from '../../utils/record/rateUnits';
import {getWidthText} from '../../utils/width';
import {getDatedWeather, toEnteredWork} from './enteredWorkValues';
import {applyField, getEditFieldValues, getFieldValues} from './fieldChoice';
import {applyImplement, toImplementDetails} from './implementChoice';
import {OPERATOR_LINK, PRODUCT_LINK, confirmDetails} from './linkedDetails';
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
    confirmDetails(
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

export function toMixContentValues(details, {units, isRateCopied}) {
    const products = details.products?.length > 0 ? details.products : [{}];
    return {
        sprayVolume: toText(details.sprayVolume),
        sprayVolumeUnit: details.sprayVolumeUnit ?? SPRAY_VOLUME_UNITS[units],
        products: products.map(product =>
            toProductValues(product, isRateCopied)
        )
    };
}

/** `values` with the products and spray volume of `mix`, or with none for null. */
export const applyMix = (values, mix) => ({
    ...values,
    ...toMixContentValues(mix ?? {}, {units: values.units, isRateCopied: true}),
    mix
});

/** `mix` is the present version of the job's mix, which the form names only while the job equals it. */
function toJobValues(details, {units, mix, isRateCopied, startTime}) {
    const values = {
        ...mapTextFields(details, toText),
        units,
        implementType: details.implementType,
        width: getWidthText(details.widthM, details.widthUnit),
        widthUnit: details.widthUnit,
        // The exact width, until one is typed: its text is rounded.
        storedWidthM: details.widthM,
        implement: getJobImplement(details),
        isImplementProposed: false,
        // The user's own answer about automatic shut-off overrides the implement's setting.
        shutoffAnswer: details.isShutoffAnswered
            ? details.hasAutoShutoff
            : null,
        mix: mix && hasSameMixContents(mix, details) ? mix : null,
        ...toMixContentValues(details, {units, isRateCopied}),
        weather: toWeatherValues(
            listStartReadings(details.weatherReadings),
            units,
            startTime
        )
    };
    return confirmDetails(values, OPERATOR_LINK);
}

/** Start weather that a worked job lacks gets the time at which its first day began. */
export const getEditValues = (
    {sourceJob: job, field, mix, days: [firstDay]},
    {units}
) => ({
    ...toJobValues(job, {
        units,
        mix,
        startTime: firstDay && getDayObservationTime(firstDay, 'start')
    }),
    ...getEditFieldValues(job, field)
});

/**
 * Weather, notes and the answer about shut-off describe the earlier job's day, so they
 * are not repeated. `implement` is the present version of the job's own copy, or null.
 */
export const getRepeatValues = (
    {sourceJob: job, field, implement, mix},
    {units}
) => ({
    ...applyImplement(
        toJobValues(
            {
                ...job,
                weatherReadings: [],
                notes: null,
                isShutoffAnswered: false
            },
            {units, mix, isRateCopied: true}
        ),
        implement ?? getJobImplement(job),
        {isProposed: true}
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

/** `sourceJob` is the last job, which is undefined on a device without jobs. `implement` is the one to propose. */
export function getNewValues(
    {sourceJob: lastJob, field, implement = null},
    preferences
) {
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
    return applyField(
        {
            ...applyImplement(values, implement, {isProposed: true}),
            ...getFieldValues({})
        },
        field
    );
}

export const getRateUnit = (product, {units, implementType}) =>
    product.rateUnit ?? DEFAULT_RATE_UNITS[units][implementType];

/** A liquid tank's level needs the spray volume, which is otherwise one of the record details. */
export const isSprayVolumeProminent = ({mix, implement}) =>
    !mix && isLiquidUnit(implement?.capacityUnit);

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

export function toMixContents(values) {
    const sprayVolume = parseNumber(values.sprayVolume);
    return {
        sprayVolume,
        sprayVolumeUnit: sprayVolume === null ? null : values.sprayVolumeUnit,
        products: values.products
            .map(product => toProduct(product, values))
            .filter(product =>
                Object.values(product).some(value => value !== null)
            )
    };
}

/** Like `toMixContents`, or null while a number is still being typed. */
export function toValidMixContents(values) {
    const contents = toMixContents(values);
    const {sprayVolume, products} = contents;
    const isValid =
        [sprayVolume, ...products.map(product => product.rate)].every(
            rate => rate === null || rate > 0
        ) && !products.some(product => Number.isNaN(product.reentryHours));
    return isValid ? contents : null;
}

/** `weatherReadings` are the job's stored ones. */
export function toJobDetails(values, {weatherReadings, clock}) {
    const {mix} = values;
    const contents = toMixContents(values);
    return {
        ...mapTextFields(values, fromText),
        ...toImplementDetails(values),
        ...contents,
        enteredWork: toEnteredWork(values, clock),
        // Changed products are the job's alone, and no longer follow the mix.
        mixId: mix && hasSameMixContents(mix, contents) ? mix.id : null,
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
