import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatBytes} from '../../../utils/format';
import {Banner} from '../../components';
import {PLAN_ERRORS} from '../messages';

/** Why a download is refused, or that it is large. */
const PlanNotice = ({plan}) => {
    const {t} = useTranslation();

    if (plan.errorCode) {
        const {title, message, ...appearance} = PLAN_ERRORS[plan.errorCode];
        return (
            <Banner
                {...appearance}
                title={
                    plan.errorCode === 'storageLow'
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
