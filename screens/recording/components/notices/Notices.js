import React from 'react';

import useAlerts from '../../hooks/useAlerts';
import Alert from './Alert';
import SignalChip from './SignalChip';

/** The most urgent alert, and the state of the signal. One alert at a time leaves room for the map. */
const Notices = ({backgroundAlert, hasLocation, isRecording}) => {
    const [alert = hasLocation && backgroundAlert] = useAlerts();

    return (
        <>
            {alert ? <Alert key={alert.id} {...alert} /> : null}
            {hasLocation && <SignalChip isRecording={isRecording} />}
        </>
    );
};

export default Notices;
