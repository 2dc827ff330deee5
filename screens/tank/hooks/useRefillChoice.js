import {useState} from 'react';

import {planRefill} from '../../../utils/record/tank';
import {roundLevel, stepAmount} from '../levelSteps';

/**
 * How much to add to a tank that holds `level`. `choice` is 'full', 'field' or 'part'; until
 * the user makes one, it is 'field' when one load finishes the field.
 */
export default function useRefillChoice({job, tank, level, totals}) {
    const {capacity} = tank;
    const {fullAmount, neededAmount} = planRefill(tank, {
        level,
        field: job.field,
        totals
    });
    const [selectedChoice, setChoice] = useState(null);
    const [partAmount, setPartAmount] = useState(() =>
        stepAmount(fullAmount / 2, 0, {capacity, maximum: fullAmount})
    );
    const choice =
        selectedChoice ??
        (neededAmount !== null && neededAmount <= fullAmount
            ? 'field'
            : 'full');
    const amount = Math.min(
        fullAmount,
        {full: fullAmount, field: neededAmount, part: partAmount}[choice]
    );

    return {
        choice,
        setChoice,
        setPartAmount,
        fullAmount,
        neededAmount,
        amount: roundLevel(amount, capacity) > 0 ? amount : 0
    };
}
