import React, {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectLiveTotals} from '../../reducers/coverage_reducer';
import {selectTankWarning} from '../../reducers/tank_reducer';
import {calculateLevel, getTank} from '../../utils/record/tank';
import RefillSheet from './components/RefillSheet';
import TankGauge from './components/TankGauge';
import TankProblemSheet from './components/TankProblemSheet';

/** What is left in the job's tank, on Recording; it opens Refill. Nothing without a capacity and a rate. */
const TankTile = ({job}) => {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const tank = getTank(job);
    const isShown = tank !== null && tank.problem !== 'noRate';
    const totals =
        useSelector(state =>
            isShown ? selectLiveTotals(state, job.id) : null
        ) ?? job;
    const isLow = useSelector(
        state => selectTankWarning(state, job.id) !== null
    );

    if (!isShown) {
        return null;
    }
    const level = tank.problem
        ? null
        : calculateLevel(tank, job.tankLevel, totals);
    const Sheet = tank.problem ? TankProblemSheet : RefillSheet;

    return (
        <>
            <TankGauge
                tank={tank}
                level={level}
                isLow={isLow}
                onPress={() => setIsSheetVisible(true)}
            />
            {isSheetVisible && (
                <Sheet
                    job={job}
                    tank={tank}
                    level={level}
                    totals={totals}
                    onClose={() => setIsSheetVisible(false)}
                />
            )}
        </>
    );
};

export default TankTile;
