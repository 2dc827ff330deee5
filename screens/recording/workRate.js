// An interval this far below the best was a stop, a road or covered ground.
const MINIMUM_RATE_SHARE = 0.25;
const MINIMUM_WORK_DURATION_S = 60;
// Longer means that the machine is hardly covering new ground.
const MAXIMUM_TIME_LEFT_S = 48 * 3600;

const getRate = ({areaM2, durationS}) => areaM2 / durationS;

/**
 * The time that `remainingM2` takes at the recent work rate, or null until that
 * is known. `samples` are a job's totals `{areaM2, durationS}`, oldest first.
 */
export function estimateTimeLeftS(samples, remainingM2) {
    const intervals = samples.slice(1).map((sample, index) => ({
        areaM2: sample.areaM2 - samples[index].areaM2,
        durationS: sample.durationS - samples[index].durationS
    }));
    const bestRate = Math.max(...intervals.map(getRate));
    const work = {areaM2: 0, durationS: 0};
    for (const interval of intervals) {
        if (getRate(interval) > MINIMUM_RATE_SHARE * bestRate) {
            work.areaM2 += interval.areaM2;
            work.durationS += interval.durationS;
        }
    }
    const timeLeftS = remainingM2 / getRate(work);
    return work.durationS >= MINIMUM_WORK_DURATION_S &&
        timeLeftS <= MAXIMUM_TIME_LEFT_S
        ? timeLeftS
        : null;
}
