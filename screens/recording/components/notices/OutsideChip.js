import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {createBoundaryIndex} from '../../../../geometry/boundary/createBoundaryIndex';
import {getDestination} from '../../../../geometry/measure';
import {selectLiveFix} from '../../../../reducers/location_reducer';
import {palette} from '../../../components';
import Chip from '../../../driving/Chip';

// GPS error must not raise the chip on a lap along the edge.
const TOLERANCE_M = 3;
const TOLERANCE_BEARINGS_DEG = [0, 90, 180, 270];

const isOutside = ({containsPosition}, fix) =>
    fix !== null &&
    !containsPosition(fix) &&
    !TOLERANCE_BEARINGS_DEG.some(bearingDeg =>
        containsPosition(getDestination(fix, TOLERANCE_M, bearingDeg))
    );

const OutsideChip = ({boundary}) => {
    const {t} = useTranslation();
    const index = useMemo(() => createBoundaryIndex(boundary), [boundary]);
    const isVisible = useSelector(state =>
        isOutside(index, selectLiveFix(state))
    );

    return (
        isVisible && (
            <Chip
                icon="map-marker-remove-outline"
                title={t('Outside the field')}
                color={palette.text}
                backgroundColor={palette.warning}
            />
        )
    );
};

export default OutsideChip;
