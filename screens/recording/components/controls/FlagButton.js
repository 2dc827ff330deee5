import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectLiveFix} from '../../../../reducers/location_reducer';
import MapButton from '../../../map/MapButton';

const FlagButton = ({onPress}) => {
    const {t} = useTranslation();
    const hasFix = useSelector(state => selectLiveFix(state) !== null);

    return (
        <MapButton
            icon="flag-plus"
            label={t('Drop a flag')}
            caption={t('Flag')}
            isDisabled={!hasFix}
            onPress={onPress}
        />
    );
};

export default FlagButton;
