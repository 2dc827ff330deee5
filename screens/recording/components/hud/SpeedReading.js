import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {selectLiveFix} from '../../../../reducers/location_reducer';
import {getSpeedQuantity, joinQuantity} from '../../../../utils/format';
import FixedDigits, {measureDigits} from '../../../map/FixedDigits';
import Reading from '../../../map/Reading';

/** Aligned to the right, so that the decimal point stays put from 9.9 to 10.0. */
const SpeedReading = ({fontSize}) => {
    const {t} = useTranslation();
    const speedMps = useSelector(
        state => selectLiveFix(state)?.speedMps ?? null
    );
    const speed = getSpeedQuantity(speedMps ?? 0, useUnits());
    const isKnown = speedMps !== null;

    return (
        <Reading
            label={isKnown ? joinQuantity(speed) : t('Speed unknown')}
            caption={speed.unit}
            style={[styles.reading, {width: measureDigits('00.0', fontSize)}]}>
            <FixedDigits
                text={isKnown ? speed.value : '–'}
                fontSize={fontSize}
            />
        </Reading>
    );
};

const styles = StyleSheet.create({reading: {alignItems: 'flex-end'}});

export default SpeedReading;
