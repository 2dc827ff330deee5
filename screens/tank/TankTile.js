import React from 'react';
import {useSelector} from 'react-redux';

import {selectTankWarning} from '../../reducers/tank_reducer';
import TankGauge from './components/TankGauge';
import useTankLevel from './hooks/useTankLevel';

/** What is left in the job's tank, on Recording. Nothing without a capacity and a rate. */
const TankTile = ({job, onPress}) => {
    const reading = useTankLevel(job);
    const isLow = useSelector(
        state => selectTankWarning(state, job.id) !== null
    );

    return (
        reading && (
            <TankGauge
                tank={reading.tank}
                level={reading.level}
                isOutdated={reading.intervention !== null}
                isPending={reading.isPending}
                isLow={isLow}
                onPress={onPress}
            />
        )
    );
};

export default TankTile;
