import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatBytes} from '../../../utils/format';
import {Banner} from '../../components';
import {REFUSALS} from '../messages';

/** Why a download is refused, or that it is large. */
const PlanNotice = ({plan}) => {
    const {t} = useTranslation();

    if (plan.refusal) {
        const {title, message, ...appearance} = REFUSALS[plan.refusal];
        return (
            <Banner
                {...appearance}
                title={
                    plan.refusal === 'storageLow'
                        ? t('{{size}} more storage needed', {
                              size: formatBytes(plan.missingBytes)
                          })
                        : t(title)
                }
                message={t(message)}
            />
        );
    }
    return plan.isLarge ? (
        <Banner
            tone="warning"
            title={t('Over 500 MB')}
            message={t('Use Wi-Fi and plug in the phone. This takes a while.')}
        />
    ) : null;
};

export default PlanNotice;
