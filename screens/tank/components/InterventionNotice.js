import React from 'react';
import {useTranslation} from 'react-i18next';

import {
    formatAmount,
    getContainerNames
} from '../../../utils/record/formatTank';
import {Banner} from '../../components';

/** Why the level is asked for, with the `carryover` of the implement's last job if that is known. */
const InterventionNotice = ({tank, intervention, carryover}) => {
    const {t} = useTranslation();
    const names = getContainerNames(tank.unit);

    const getMessage = () => {
        if (!carryover) {
            return t('Look in the {{tank}}, and set its level.', names);
        }
        return t(
            carryover.isSameMix
                ? 'About {{amount}} should be left. Look in the {{tank}} before you save.'
                : 'About {{amount}} of another mix should be left. Count only this job’s mix.',
            {...names, amount: formatAmount(carryover)}
        );
    };

    return (
        <Banner
            tone="warning"
            title={t('{{name}} has used this {{tank}}', {
                ...names,
                name: intervention.jobName
            })}
            message={getMessage()}
        />
    );
};

export default InterventionNotice;
