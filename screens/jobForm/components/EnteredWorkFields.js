import {useFormikContext} from 'formik';
import React, {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import useAdapters from '../../../hooks/useAdapters';
import {formatArea, formatDuration} from '../../../utils/format';
import {getEnteredDay} from '../../../utils/record/days';
import {formatDate} from '../../../utils/time';
import {UNIT_SYSTEMS} from '../../../utils/units';
import {DateField, FormTextField} from '../../components';
import {useErrorTarget} from '../../components/forms/useErrorScroll';
import {getAreaText, isOvernight, resolvePeriod} from '../enteredWorkValues';
import WorkTimeField from './WorkTimeField';

/** The date, times and area of a job without a drive. */
const EnteredWorkFields = () => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const {values, errors, setFieldValue} = useFormikContext();
    const {enteredWork, field, units} = values;
    const dateRef = useRef(null);
    useErrorTarget('enteredWork.date', dateRef);

    const describePeriod = period => {
        const duration = formatDuration(getEnteredDay(period).durationS);
        return isOvernight(enteredWork)
            ? t('{{duration}}, ending the next day, {{date}}', {
                  duration,
                  date: formatDate(period.endedAt, period.utcOffsetMinutes)
              })
            : t('{{duration}} in all', {duration});
    };
    const period = resolvePeriod(enteredWork, clock);

    return (
        <>
            <View ref={dateRef}>
                <DateField
                    label={t('Date')}
                    value={enteredWork.date}
                    error={errors.enteredWork?.date}
                    onChange={date => setFieldValue('enteredWork.date', date)}
                />
            </View>
            <WorkTimeField name="enteredWork.start" label={t('Start')} />
            <WorkTimeField
                name="enteredWork.end"
                label={t('End')}
                hint={period && describePeriod(period)}
            />
            <FormTextField
                name="enteredWork.area"
                label={t('Area')}
                value={getAreaText(values)}
                suffix={UNIT_SYSTEMS[units].area.symbol}
                inputMode="decimal"
                hint={
                    field
                        ? t(
                              'The whole field is {{area}}. The record says that this area was entered, not measured.',
                              {
                                  area: formatArea(field.areaM2, units)
                              }
                          )
                        : t(
                              'The record says that this area was entered, not measured.'
                          )
                }
            />
        </>
    );
};

export default EnteredWorkFields;
