import {cleanText} from '../utils/cleanText';
import {mergePeriods} from '../utils/record/days';
import {getFieldTotals} from '../utils/record/fieldTotals';
import {formatReentryNote} from '../utils/record/formatRecord';
import {summarizeJob} from '../utils/record/summarizeJob';
import {getAreaProperties} from './areaProperties';
import {roundNumber} from './roundNumber';

const getProductProperties = (product, total, usage) => ({
    product: product.name,
    rate: product.rate,
    rate_unit: product.rateUnit,
    calculated_total:
        total && roundNumber((usage?.calculated ?? total).amount, 3),
    used_total: total && usage && roundNumber(total.amount, 3),
    total_unit: total && total.unit,
    registration_number: product.registrationNumber,
    active_ingredient: product.activeIngredient,
    reentry_hours: product.reentryHours
});

function getFieldProperties(job) {
    const {field} = job;
    const totals = getFieldTotals(field, job);
    const roundTotal = total =>
        job.hasCoverageFailed ? null : roundNumber(total, 1);
    return {
        field: field.name,
        fsa_farm: field.fsaFarmNumber,
        fsa_tract: field.fsaTractNumber,
        fsa_field: field.fsaFieldNumber,
        field_m2: roundNumber(totals.fieldM2, 1),
        covered_percent: roundTotal(100 * totals.coveredShare),
        remaining_m2: roundTotal(totals.remainingM2),
        outside_m2: roundTotal(totals.outsideM2)
    };
}

const getWeatherProperties = reading => ({
    weather_phase: reading.phase,
    weather_time: reading.observedAt,
    weather_source: reading.source,
    wind_mph: roundNumber(reading.windMph),
    wind_dir: reading.windDir,
    temp_f: roundNumber(reading.tempF)
});

/** `[{rate: 1}, {rate: 2}]` gives `{rate: 1, rate_2: 2}`. */
const flattenList = items =>
    Object.fromEntries(
        items.flatMap((item, index) =>
            Object.entries(item).map(([key, value]) => [
                index === 0 ? key : `${key}_${index + 1}`,
                value
            ])
        )
    );

/** A job's details as one flat object, as GIS attribute tables need. Absent values are left out. */
export function buildJobProperties({job, passes}) {
    const {productTotals, usage, reentryAt, days} = summarizeJob(job, passes);
    const period = mergePeriods(days);
    const properties = {
        name: job.name,
        job_id: job.id,
        status: job.status,
        implement: job.implementType,
        width_m: roundNumber(job.widthM, 3),
        started_at: period.startedAt,
        ended_at: period.endedAt,
        ...getAreaProperties(job.areaM2),
        overlap_m2: roundNumber(job.overlapM2, 1),
        missed_m2: roundNumber(job.missedM2, 1),
        distance_m: roundNumber(job.distanceM, 1),
        duration_s: roundNumber(job.durationS, 0),
        ...(job.field && getFieldProperties(job)),
        crop: job.crop,
        customer: job.customer,
        operator: job.operator,
        license_number: job.licenseNumber,
        target_pest: job.targetPest,
        spray_volume: job.sprayVolume,
        spray_volume_unit: job.sprayVolumeUnit,
        ...flattenList(
            job.products.map((product, index) =>
                getProductProperties(
                    product,
                    productTotals[index],
                    usage?.products[index]
                )
            )
        ),
        reentry_at: reentryAt,
        reentry_note: reentryAt && formatReentryNote(job),
        ...flattenList(job.weatherReadings.map(getWeatherProperties)),
        notes: job.notes
    };
    return Object.fromEntries(
        Object.entries(properties)
            .filter(([, value]) => value !== null && value !== undefined)
            .map(([key, value]) => [key, cleanText(value)])
    );
}
