import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {formatArea, isZeroArea} from '../../../../utils/format';
import {Banner, Button} from '../../../components';
import {selectFieldTotal} from '../../selectors';

/** What is left of the job's field, and a button that shows where. */
const RemainingBanner = ({job, onShow}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const remainingM2 = useSelector(state =>
        selectFieldTotal(state, job, 'remainingM2')
    );

    if (isZeroArea(remainingM2, units)) {
        return (
            <Banner tone="success" message={t('The whole field is covered.')} />
        );
    }
    return (
        <Banner
            icon="texture-box"
            title={t('{{area}} of the field is left', {
                area: formatArea(remainingM2, units)
            })}>
            <Button variant="light" label={t('Show where')} onPress={onShow} />
        </Banner>
    );
};

export default RemainingBanner;
