import React from 'react';
import {useTranslation} from 'react-i18next';

import {createJobQuery} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';
import {convertAmount} from '../../../utils/record/amountUnits';
import {
    formatAmount,
    getContainerNames
} from '../../../utils/record/formatTank';
import {
    calculateLevelWithoutOutside,
    hasAppliedSince,
    isNoticeableAmount
} from '../../../utils/record/tank';
import {Banner, Button} from '../../components';

const LEFTOVER_QUERY = createJobQuery(({tank}, jobId) =>
    tank.findLeftover(jobId)
);

const INTERVENING_JOB_QUERY = createJobQuery(({tank}, jobId) =>
    tank.findInterveningJob(jobId)
);

/** A known reason why the tank may not hold `level`, with its correction. Refill would list wrong amounts then. */
const LevelNotice = ({job, tank, level, totals, onSetLevel, onFullStart}) => {
    const {t} = useTranslation();
    const leftover = useQuery(LEFTOVER_QUERY, job.id).value;
    const interveningJob = useQuery(INTERVENING_JOB_QUERY, job.id).value;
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
    if (leftover && job.tankLevel === null) {
        const values = {
            ...names,
            amount: formatAmount(leftover),
            name: leftover.jobName
        };
        const amount = leftover.isSameMix && convertAmount(leftover, tank.unit);
        return amount
            ? renderNotice(
                  t('{{name}} left about {{amount}} of this mix.', values),
                  {
                      label: t('It is still in the {{tank}}', names),
                      onPress: () => onSetLevel(Math.min(tank.capacity, amount))
                  }
              )
            : renderNotice(
                  t(
                      '{{name}} left about {{amount}} of another mix. These amounts are for an empty {{tank}}.',
                      values
                  )
              );
    }
    if (interveningJob) {
        return renderNotice(
            t(
                '{{name}} has used this {{tank}} since. Correct the level before you load.',
                {...names, name: interveningJob.name}
            )
        );
    }
    const insideLevel = calculateLevelWithoutOutside(
        tank,
        job.tankLevel,
        totals
    );
    if (level === null || !isNoticeableAmount(tank, insideLevel - level)) {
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
