import React from 'react';

import {listSections} from '../../boomSections';
import useBoom from '../../hooks/useBoom';
import VehicleShapes from '../../../driving/VehicleShapes';

/** The machine with the job's implement, and the present state of each section. */
const JobVehicleShapes = ({job, zoom}) => (
    <VehicleShapes
        implement={job.implement}
        sections={listSections(useBoom(job))}
        zoom={zoom}
    />
);

export default JobVehicleShapes;
