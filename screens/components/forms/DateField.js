import dayjs from 'dayjs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useAdapters from '../../../hooks/useAdapters';
import {joinDate, splitDate} from '../../../utils/dates';
import {getLocalTime} from '../../../utils/time';
import {spacing} from '../theme';
import FormField from './FormField';
import SelectField from './SelectField';

const MAXIMUM_DAY_COUNT = 31;
const MONTH_COUNT = 12;
const YEAR_COUNT = 10;

const createOptions = (count, createOption) =>
    Array.from({length: count}, (_, index) => createOption(index));

const toNumberOption = value => ({value, label: String(value)});

/**
 * A date, 'YYYY-MM-DD', chosen from lists: a calendar's days are too small for
 * gloves. No list changes another's choice, so check `value` with `getDateError`.
 */
const DateField = ({label, value, error, onChange}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const latestYear = getLocalTime(
        clock.getTime(),
        clock.getUtcOffsetMinutes()
    ).year();
    const date = splitDate(value);
    const parts = [
        {
            unit: 'month',
            label: t('{{label}}: month', {label}),
            options: createOptions(MONTH_COUNT, index => ({
                value: index + 1,
                label: dayjs().month(index).format('MMM')
            }))
        },
        {
            unit: 'day',
            label: t('{{label}}: day', {label}),
            options: createOptions(MAXIMUM_DAY_COUNT, index =>
                toNumberOption(index + 1)
            )
        },
        {
            unit: 'year',
            label: t('{{label}}: year', {label}),
            options: createOptions(YEAR_COUNT, index =>
                toNumberOption(latestYear - index)
            )
        }
    ];

    return (
        <FormField label={label} error={error}>
            <View style={styles.row}>
                {parts.map(({unit, ...selectProps}) => (
                    <SelectField
                        key={unit}
                        isLabelHidden
                        value={date[unit]}
                        onChange={part =>
                            onChange(joinDate({...date, [unit]: part}))
                        }
                        style={styles.part}
                        {...selectProps}
                    />
                ))}
            </View>
        </FormField>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    part: {flex: 1}
});

export default DateField;
