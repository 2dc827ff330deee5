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
import {
    AppText,
    Card,
    Divider,
    SectionHeading,
    palette
} from '../../components';
import FigureRow from './FigureRow';

/** `totals` has one entry for each of the job's products. */
const ProductSection = ({job, totals}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const appliedAreaM2 = getAppliedAreaM2(job);
    const hasTotals = appliedAreaM2 > 0 && totals.some(Boolean);

    const listDetails = product => [
        formatRate(product.rate, product.rateUnit),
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
                            details={listDetails(product)}
                            figure={hasTotals && formatTotal(totals[index])}
                            secondFigure={formatLargerTotal(totals[index])}
                            caption={t('Calculated total')}
                        />
                    </Fragment>
                ))}
                {hasTotals && (
                    <>
                        <Divider />
                        <AppText variant="small" color={palette.secondaryText}>
                            {t(
                                job.enteredWork
                                    ? 'Totals are the rate times the {{area}} entered. They are not measured.'
                                    : 'Totals are the rate times {{area}} applied (covered plus overlap). They are not measured.',
                                {
                                    area: formatArea(appliedAreaM2, units)
                                }
                            )}
                        </AppText>
                    </>
                )}
            </Card>
        </>
    );
};

export default ProductSection;
