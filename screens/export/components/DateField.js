import dayjs from 'dayjs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FormField, SelectField, spacing} from '../../components';
import {toDateText} from '../dateRanges';

const MONTH_COUNT = 12;
const YEAR_COUNT = 10;

const createOptions = (count, createOption) =>
    Array.from({length: count}, (_, index) => createOption(index));

const toNumberOption = value => ({value, label: String(value)});

/** A date, 'YYYY-MM-DD', chosen from lists: a calendar's days are too small for gloves. */
const DateField = ({label, value, latestYear, error, onChange}) => {
    const {t} = useTranslation();
    const date = dayjs(value);
    const parts = [
        {
            unit: 'month',
            label: t('{{label}}: month', {label}),
            options: createOptions(MONTH_COUNT, index => ({
                value: index,
                label: date.month(index).format('MMM')
            }))
        },
        {
            unit: 'date',
            label: t('{{label}}: day', {label}),
            options: createOptions(date.daysInMonth(), index =>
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
                        value={date.get(unit)}
                        onChange={part =>
                            onChange(toDateText(date.set(unit, part)))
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
