import React from 'react';
import {useTranslation} from 'react-i18next';

import {
    formatAmount,
    getContainerNames
} from '../../../utils/record/formatTank';
import {
    calculateLevelWithoutOutside,
    hasAppliedSince,
    isSignificantAmount
} from '../../../utils/record/tank';
import {Banner, Button} from '../../components';

/** A known reason why the tank may not hold `level`, with its correction. Refill would list wrong amounts then. */
const LevelNotice = ({
    job,
    tank,
    level,
    totals,
    carryover,
    onSetLevel,
    onFullStart
}) => {
    const {t} = useTranslation();
    const names = getContainerNames(tank.unit);

    const renderNotice = (message, action) => (
        <Banner tone="warning" message={message}>
            {action && <Button variant="outline" {...action} />}
        </Banner>
    );

    if (job.loads.length === 0 && hasAppliedSince(tank, null, totals)) {
        return renderNotice(t('This job began without a logged load.'), {
            label: t('It was full at the start'),
            onPress: onFullStart
        });
    }
    if (carryover && job.tankLevel === null) {
        const values = {
            ...names,
            amount: formatAmount(carryover),
            name: carryover.jobName
        };
        return carryover.level
            ? renderNotice(
                  t('{{name}} left about {{amount}} of this mix.', values),
                  {
                      label: t('It is still in the {{tank}}', names),
                      onPress: () => onSetLevel(carryover.level)
                  }
              )
            : renderNotice(
                  t(
                      '{{name}} left about {{amount}} of another mix. These amounts are for an empty {{tank}}.',
                      values
                  )
              );
    }
    const insideLevel = calculateLevelWithoutOutside(
        tank,
        job.tankLevel,
        totals
    );
    if (level === null || !isSignificantAmount(tank, insideLevel - level)) {
        return null;
    }
    return renderNotice(
        t('The level is {{amount}} lower for paint outside the field.', {
            amount: formatAmount({amount: insideLevel - level, unit: tank.unit})
        }),
        {
            label: t('Nothing went out there'),
            onPress: () => onSetLevel(insideLevel)
        }
    );
};

export default LevelNotice;
