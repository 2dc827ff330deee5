import React from 'react';
import {useTranslation} from 'react-i18next';

import {
    formatAmount,
    getContainerNames
} from '../../../utils/record/formatTank';
import {Banner, SegmentedControl} from '../../components';
import AmountStepper from './AmountStepper';
import LoadAmounts from './LoadAmounts';

/** The size of the load, from `useRefillChoice`, and what goes into it. */
const RefillChoice = ({job, tank, level, refill}) => {
    const {t} = useTranslation();
    const {choice, amount, fullAmount, neededAmount} = refill;
    const names = getContainerNames(tank.unit);
    const options = [
        {value: 'full', label: t('Full {{tank}}', names)},
        job.field && {value: 'field', label: t('Finish the field')},
        {value: 'part', label: t('Part load')}
    ].filter(Boolean);
    const isFieldUnfinished = choice === 'field' && neededAmount > fullAmount;

    return (
        <>
            <SegmentedControl
                label={t('Size of the load')}
                options={options}
                value={choice}
                onChange={refill.setChoice}
            />
            {choice === 'part' && (
                <AmountStepper
                    tank={tank}
                    amount={amount}
                    maximum={fullAmount}
                    onChange={refill.setPartAmount}
                />
            )}
            {isFieldUnfinished && (
                <Banner
                    title={t('One load will not finish it')}
                    message={t(
                        'After a full {{tank}}, it needs {{amount}} more.',
                        {
                            ...names,
                            amount: formatAmount({
                                amount: neededAmount - fullAmount,
                                unit: tank.unit
                            })
                        }
                    )}
                />
            )}
            {(amount > 0 || choice === 'part') && (
                <LoadAmounts
                    job={job}
                    tank={tank}
                    level={level}
                    addedAmount={amount}
                />
            )}
            {amount === 0 && choice !== 'part' && !isFieldUnfinished && (
                <Banner
                    tone="success"
                    message={
                        choice === 'field'
                            ? t('Nothing more is needed to finish the field.')
                            : t('The {{tank}} is full.', names)
                    }
                />
            )}
        </>
    );
};

export default RefillChoice;
