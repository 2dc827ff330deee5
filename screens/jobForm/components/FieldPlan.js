import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {
    formatFieldPlan,
    formatTankProblem
} from '../../../utils/record/formatTank';
import {planField} from '../../../utils/record/tank';
import {Banner} from '../../components';
import {toImplementDetails} from '../implementChoice';
import {toValidMixContents} from '../jobValues';

/** How much the chosen field takes, and in how many loads. It needs a field and a rate. */
const FieldPlan = () => {
    const {t} = useTranslation();
    const {values} = useFormikContext();
    const contents = toValidMixContents(values);
    const hasRate =
        contents?.sprayVolume || contents?.products.some(({rate}) => rate);

    if (!values.field || !hasRate) {
        return null;
    }
    const details = {...contents, ...toImplementDetails(values)};
    const plan = planField(details, values.field.areaM2);
    const problem = formatTankProblem(details);
    const planText =
        plan && t('This field takes {{plan}}', {plan: formatFieldPlan(plan)});

    return (
        (planText || problem) && (
            <Banner
                tone={problem ? 'neutral' : 'success'}
                icon="calculator-variant-outline"
                title={problem && planText}
                message={problem ?? planText}
            />
        )
    );
};

export default FieldPlan;
