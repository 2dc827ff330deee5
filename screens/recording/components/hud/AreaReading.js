import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {getAreaQuantity} from '../../../../utils/format';
import FixedDigits, {measureDigits} from '../../../map/FixedDigits';
import Reading from '../../../map/Reading';
import {selectTotal} from '../../../driving/selectors';

const LONGEST_FULL_SIZE_TEXT = '000.0';

/** The covered area. From 1,000 on, the digits shrink to keep the same width. */
const AreaReading = ({jobId, fontSize}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const areaM2 = useSelector(state => selectTotal(state, jobId, 'areaM2'));
    const {value} = getAreaQuantity(areaM2, units);
    const unitName = units === 'acres' ? t('acres') : t('hectares');
    const width = measureDigits(LONGEST_FULL_SIZE_TEXT, fontSize);
    const scale = Math.min(1, width / measureDigits(value, fontSize));

    return (
        <Reading
            label={`${value} ${unitName}`}
            caption={unitName}
            style={{width}}>
            <FixedDigits text={value} fontSize={fontSize * scale} />
        </Reading>
    );
};

export default AreaReading;
