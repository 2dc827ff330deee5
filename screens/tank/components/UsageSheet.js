import {useFormik} from 'formik';
import {t as translate} from 'i18next';
import React from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useServices from '../../../hooks/useServices';
import {parseNumber} from '../../../utils/parseNumber';
import {getAppliedAreaM2} from '../../../utils/record/amounts';
import {
    formatActualRate,
    formatAmount,
    formatContents,
    getContainerNames
} from '../../../utils/record/formatTank';
import {getJobContents, getTank} from '../../../utils/record/tank';
import {
    calculateActualRate,
    calculateUsedAmount,
    findUsageProblem,
    sumLoads
} from '../../../utils/record/usage';
import {
    Banner,
    DetailList,
    FormSheet,
    FormTextField,
    SegmentedControl
} from '../../components';
import {createTextRule} from '../../components/forms/textRules';
import {getAmountError, parseAmountText, toAmountText} from '../amountRule';
import useTankAction from '../hooks/useTankAction';

function getUsageError(text, {kind, unit, loadedAmount, capacity}) {
    const isLeft = kind === 'left';
    const error = getAmountError(text, {unit, canBeZero: isLeft});
    if (error || !isLeft) {
        return error;
    }
    if (parseNumber(text) >= loadedAmount) {
        return translate('Enter less than the {{amount}} that was loaded', {
            amount: formatAmount({amount: loadedAmount, unit})
        });
    }
    return parseNumber(text) > capacity
        ? translate('The {{tank}} holds {{amount}}', {
              ...getContainerNames(unit),
              amount: formatAmount({amount: capacity, unit})
          })
        : undefined;
}

const schema = yup.object({amount: createTextRule(getUsageError)});

/** Asks what is left in the tank, or how much the job really used. */
const UsageSheet = ({job, passes, intervention, onClose}) => {
    const {t} = useTranslation();
    const {tank} = useServices();
    const action = useTankAction(async command => {
        await command();
        onClose();
    });
    const contents = getJobContents(job);
    const {unit, capacity} = contents;
    const names = getContainerNames(unit);
    const appliedM2 = getAppliedAreaM2(job);
    const loadedAmount = sumLoads(job.loads, unit);
    // Without a usable tank, the loads may be of other contents than the rate.
    const canEnterLeft =
        loadedAmount > 0 &&
        getTank(job)?.problem === null &&
        !intervention?.hasResumed;
    const usage =
        job.usage?.unit === unit && !findUsageProblem(job, passes)
            ? job.usage
            : null;

    const formik = useFormik({
        initialValues: {
            kind: usage?.kind ?? (canEnterLeft ? 'left' : 'used'),
            amount: toAmountText(usage?.amount ?? null),
            unit,
            capacity,
            loadedAmount
        },
        validationSchema: schema,
        onSubmit: ({kind, amount}) =>
            action.run(() =>
                tank.setUsage(job.id, {
                    kind,
                    amount: parseAmountText(
                        amount,
                        kind === usage?.kind ? usage.amount : null
                    )
                })
            )
    });
    const {values} = formik;
    const isLeft = values.kind === 'left';
    const usedAmount = getUsageError(values.amount, values)
        ? null
        : calculateUsedAmount(
              {...values, amount: parseNumber(values.amount)},
              job.loads
          );
    const formatPresent = amount =>
        amount !== null && formatAmount({amount, unit});

    // What was left and what was used are different numbers.
    const handleKindChange = kind =>
        kind !== values.kind &&
        formik.resetForm({values: {...values, kind, amount: ''}});

    return (
        <FormSheet
            title={t('Amount used')}
            formik={formik}
            action={action}
            removeLabel={t('Go back to the calculated amount')}
            removeConfirmation={t('Remove the amount used from the record?')}
            onRemove={
                job.usage && (() => action.run(() => tank.clearUsage(job.id)))
            }
            onClose={onClose}>
            {intervention && (isLeft || intervention.hasResumed) && (
                <Banner
                    tone="warning"
                    message={t(
                        intervention.hasResumed
                            ? '{{name}} used this {{tank}} in between, so what is left does not tell what this job used.'
                            : '{{name}} has used this {{tank}} since. Enter what was left before that.',
                        {...names, name: intervention.jobName}
                    )}
                />
            )}
            {canEnterLeft && (
                <SegmentedControl
                    label={t('What you know')}
                    options={[
                        {value: 'left', label: t('What is left')},
                        {value: 'used', label: t('What was used')}
                    ]}
                    value={values.kind}
                    onChange={handleKindChange}
                />
            )}
            <FormTextField
                name="amount"
                label={
                    isLeft ? t('Left in the {{tank}}', names) : t('Really used')
                }
                hint={
                    job.loads.some(load => load.amount === null)
                        ? t(
                              '{{contents}}. To enter what is left instead, first give every load its amount.',
                              {
                                  contents: formatContents(job, contents)
                              }
                          )
                        : formatContents(job, contents)
                }
                suffix={unit}
                inputMode="decimal"
            />
            <DetailList
                rows={[
                    {
                        label: t('Loaded'),
                        value: canEnterLeft && formatPresent(loadedAmount)
                    },
                    {
                        label: t('Calculated'),
                        value: formatPresent(contents.amountPerM2 * appliedM2)
                    },
                    {
                        label: t('Used'),
                        value: isLeft && formatPresent(usedAmount)
                    },
                    {
                        label: t('Actual rate'),
                        value:
                            usedAmount !== null &&
                            formatActualRate(
                                calculateActualRate(
                                    contents,
                                    usedAmount,
                                    appliedM2
                                )
                            )
                    }
                ]}
            />
        </FormSheet>
    );
};

export default UsageSheet;
