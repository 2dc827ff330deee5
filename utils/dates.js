// Calendar dates as text, 'YYYY-MM-DD'. While one is being chosen, its day may not exist.
import dayjs from 'dayjs';
import {t} from 'i18next';

const padNumber = value => String(value).padStart(2, '0');

/** `month` counts from 1. */
export function splitDate(date) {
    const [year, month, day] = date.split('-').map(Number);
    return {year, month, day};
}

export const joinDate = ({year, month, day}) =>
    `${year}-${padNumber(month)}-${padNumber(day)}`;

/** The message for a day past the end of its month, or undefined. */
export function getDateError(date) {
    const parts = splitDate(date);
    const monthStart = dayjs(joinDate({...parts, day: 1}));
    return parts.day > monthStart.daysInMonth()
        ? t('{{month}} has {{dayCount}} days. Choose another day.', {
              month: monthStart.format('MMMM YYYY'),
              dayCount: monthStart.daysInMonth()
          })
        : undefined;
}
