import React from 'react';

import {Card} from '../../components';
import ShutoffSwitch from '../../implements/ShutoffSwitch';
import useShutoffChange from '../hooks/useShutoffChange';
import ShutoffResult from './ShutoffResult';

/** Switches automatic shut-off on a job that has points. */
const ShutoffSetting = ({job}) => {
    const shutoff = useShutoffChange(job);

    return (
        <>
            <Card isFlush>
                <ShutoffSwitch
                    type={job.implementType}
                    value={job.hasAutoShutoff}
                    onChange={shutoff.setShutoff}
                />
            </Card>
            <ShutoffResult
                job={job}
                shutoff={shutoff}
                onDismiss={shutoff.dismissChange}
            />
        </>
    );
};

export default ShutoffSetting;
