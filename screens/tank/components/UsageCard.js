import React from 'react';
import {useTranslation} from 'react-i18next';

import {
    formatActualRate,
    formatAmount,
    formatContents,
    formatUsageSource
} from '../../../utils/record/formatTank';
import {getContents} from '../../../utils/record/tank';
import {canEnterUsage, findUsageProblem} from '../../../utils/record/usage';
import {
    AppText,
    Banner,
    Card,
    DetailList,
    Divider,
    palette
} from '../../components';
import UsageButton from '../UsageButton';

// Translation keys.
const PROBLEM_MESSAGES = {
    continued: 'You recorded more after entering it. Enter it again at Finish.',
    contentsChanged:
        'The spray volume or the products have changed. Enter it again.',
    loadsChanged:
        'The loads do not add up to more than what was left. Correct them, or enter it again.'
};

/** Used beside calculated, from the summary's `usage`, or the offer to enter it. */
const UsageCard = ({job, passes, usage}) => {
    const {t} = useTranslation();
    const problem = findUsageProblem(job, passes);

    return (
        <>
            {usage && (
                <Card>
                    <AppText variant="strong">
                        {formatContents(job, getContents(job, usage.used.unit))}
                    </AppText>
                    <DetailList
                        rows={[
                            {label: t('Used'), value: formatAmount(usage.used)},
                            {
                                label: t('Calculated'),
                                value: formatAmount(usage.calculated)
                            },
                            {
                                label: t('Actual rate'),
                                value: formatActualRate(usage.actualRate)
                            }
                        ]}
                    />
                    <Divider />
                    <AppText variant="small" color={palette.secondaryText}>
                        {formatUsageSource(usage)}
                    </AppText>
                </Card>
            )}
            {problem && (
                <Banner
                    tone="warning"
                    title={t('The amount used no longer counts')}
                    message={t(PROBLEM_MESSAGES[problem])}
                />
            )}
            {canEnterUsage(job) && (
                <UsageButton
                    job={job}
                    passes={passes}
                    label={
                        usage
                            ? t('Correct the amount used')
                            : t('Enter the amount used')
                    }
                />
            )}
        </>
    );
};

export default UsageCard;
