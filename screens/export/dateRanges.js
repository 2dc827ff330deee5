// Dates are local calendar dates, 'YYYY-MM-DD'; ranges include both ends.
import dayjs from 'dayjs';

const toDateText = date => date.format('YYYY-MM-DD');

const getYearRange = date => ({
    from: toDateText(date.startOf('year')),
    to: toDateText(date.endOf('year'))
});

/** Labels are translation keys. `getRange` takes today as a Day.js object. */
export const PRESET_RANGES = [
    {label: 'This year', getRange: getYearRange},
    {
        label: 'Last year',
        getRange: today => getYearRange(today.subtract(1, 'year'))
    },
    {
        label: 'Last 30 days',
        getRange: today => ({
            from: toDateText(today.subtract(29, 'day')),
            to: toDateText(today)
        })
    }
];

export const formatDateText = dateText => dayjs(dateText).format('MMM D, YYYY');
