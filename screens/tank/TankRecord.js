import React from 'react';

import LoadList from './components/LoadList';
import UsageCard from './components/UsageCard';

/** The amount used and the loads, for the column of a job's record. `summary` is from `summarizeJob`. */
const TankRecord = ({job, passes, summary}) => (
    <>
        <UsageCard job={job} passes={passes} usage={summary.usage} />
        <LoadList job={job} days={summary.days} />
    </>
);

export default TankRecord;
