import isEqual from 'fast-deep-equal';
import {useFormik} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {getDateError} from '../../../utils/dates';
import {parseLocalTime, splitLocalTime} from '../../../utils/time';
import {
    DateField,
    FormRow,
    FormSheet,
    FormTextField,
    SelectField
} from '../../components';
import {createTextRule} from '../../components/forms/textRules';
import {HOUR_OPTIONS, MINUTE_OPTIONS} from '../../components/forms/timeOptions';
import {getAmountError, parseAmountText, toAmountText} from '../amountRule';
import useTankAction from '../hooks/useTankAction';

const schema = yup.object({
    amount: createTextRule((text, {kind, unit}) =>
        getAmountError(text, {
            unit,
            canBeZero: kind === 'opening',
            canBeNegative: kind === 'adjustment'
        })
    )
});

/** Edits `load`, or adds it if the job does not have it yet. */
const LoadSheet = ({job, load, title, onClose}) => {
    const {t} = useTranslation();
    const {tank} = useServices();
    const {clock} = useAdapters();
    const action = useTankAction(async command => {
        await command();
        onClose();
    });
    const initialValues = {
        kind: load.kind,
        unit: load.unit,
        amount: toAmountText(load.amount),
        time: splitLocalTime(load.loadedAt, load.utcOffsetMinutes)
    };

    // The form rounds the time, so one that was not edited stays as stored.
    const getLoadedAt = time =>
        isEqual(time, initialValues.time)
            ? load.loadedAt
            : parseLocalTime(time);

    const validateTime = ({time}) => {
        const isInFuture = () =>
            getLoadedAt(time) !== load.loadedAt &&
            Date.parse(getLoadedAt(time)) > clock.getTime();
        const error =
            getDateError(time.date) ||
            (isInFuture() && t('Choose a time that is not in the future'));
        return error ? {time: error} : {};
    };

    const formik = useFormik({
        initialValues,
        validationSchema: schema,
        validate: validateTime,
        onSubmit: ({amount, time}) =>
            action.run(() =>
                tank.saveLoad(job.id, {
                    ...load,
                    amount: parseAmountText(amount, load.amount),
                    loadedAt: getLoadedAt(time)
                })
            )
    });
    const {time} = formik.values;
    const changeTime = change =>
        formik.setFieldValue('time', {...time, ...change});
    const isStored = job.loads.some(({id}) => id === load.id);

    return (
        <FormSheet
            title={title}
            formik={formik}
            action={action}
            removeLabel={t('Remove this load')}
            removeConfirmation={t('Remove this load from the record?')}
            onRemove={
                isStored &&
                (() => action.run(() => tank.deleteLoad(job.id, load.id)))
            }
            onClose={onClose}>
            <FormTextField
                name="amount"
                label={load.kind === 'load' ? t('Amount added') : t('Amount')}
                suffix={load.unit}
                // The decimal pad has no minus sign.
                inputMode={load.kind === 'adjustment' ? 'text' : 'decimal'}
            />
            {load.kind !== 'opening' && (
                <>
                    <DateField
                        label={t('Date')}
                        value={time.date}
                        error={formik.errors.time}
                        onChange={date => changeTime({date})}
                    />
                    <FormRow>
                        <SelectField
                            label={t('Hour')}
                            options={HOUR_OPTIONS}
                            value={time.hour}
                            onChange={hour => changeTime({hour})}
                        />
                        <SelectField
                            label={t('Minute')}
                            options={MINUTE_OPTIONS}
                            value={time.minute}
                            onChange={minute => changeTime({minute})}
                        />
                    </FormRow>
                </>
            )}
        </FormSheet>
    );
};

export default LoadSheet;
