import React from 'react';

import RefillSheet from './components/RefillSheet';
import TankProblemSheet from './components/TankProblemSheet';
import useTankLevel from './hooks/useTankLevel';

/** Refill, or why the level is unknown. It is apart from the tile, which a rotation remounts. */
const TankSheet = ({job, onClose}) => {
    const reading = useTankLevel(job);

    if (!reading || reading.isPending) {
        return null;
    }
    const Sheet = reading.tank.problem ? TankProblemSheet : RefillSheet;

    return <Sheet job={job} {...reading} onClose={onClose} />;
};

export default TankSheet;
