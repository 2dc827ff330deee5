import React, {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {getAppliedAreaM2} from '../../../utils/record/amounts';
import {
    formatHours,
    formatLargerTotal,
    formatRate,
    formatTotal
} from '../../../utils/record/formatRecord';
import {formatActualRate} from '../../../utils/record/formatTank';
import {
    AppText,
    Card,
    Divider,
    SectionHeading,
    palette
} from '../../components';
import FigureRow from './FigureRow';

/** A translation key. */
function getTotalsNote(job, usage) {
    if (usage) {
        return 'Calculated is the rate times {{area}}. Used is each product’s share of the amount below.';
    }
    return job.enteredWork
        ? 'Totals are the rate times the {{area}} entered. They are not measured.'
        : 'Totals are the rate times {{area}} applied (covered plus overlap). They are not measured.';
}

/** `summary` is the result of `summarizeJob`. */
const ProductSection = ({job, summary: {productTotals: totals, usage}}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const appliedAreaM2 = getAppliedAreaM2(job);
    const hasTotals = appliedAreaM2 > 0 && totals.some(Boolean);

    const listDetails = (product, productUsage) => [
        formatRate(product.rate, product.rateUnit),
        productUsage &&
            t('Actual rate {{rate}}', {
                rate: formatActualRate({
                    rate: productUsage.actualRate,
                    rateUnit: product.rateUnit
                })
            }),
        productUsage &&
            t('Calculated {{total}}', {
                total: formatTotal(productUsage.calculated)
            }),
        product.registrationNumber &&
            t('Reg. no. {{number}}', {number: product.registrationNumber}),
        product.activeIngredient,
        product.reentryHours !== null &&
            t('Restricted entry {{interval}}', {
                interval: formatHours(product.reentryHours)
            })
    ];

    return (
        <>
            <SectionHeading>{t('Products')}</SectionHeading>
            <Card>
                {job.products.map((product, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        <FigureRow
                            title={
                                product.name ??
                                t('Product {{number}}', {number: index + 1})
                            }
                            details={listDetails(
                                product,
                                usage?.products[index]
                            )}
                            figure={hasTotals && formatTotal(totals[index])}
                            secondFigure={formatLargerTotal(totals[index])}
                            caption={
                                usage?.products[index]
                                    ? t('Used')
                                    : t('Calculated total')
                            }
                        />
                    </Fragment>
                ))}
                {hasTotals && (
                    <>
                        <Divider />
                        <AppText variant="small" color={palette.secondaryText}>
                            {t(getTotalsNote(job, usage), {
                                area: formatArea(appliedAreaM2, units)
                            })}
                        </AppText>
                    </>
                )}
            </Card>
        </>
    );
};

export default ProductSection;
