import React from 'react';
import {useSelector} from 'react-redux';

import {selectLocationProblem} from '../../../reducers/location_reducer';
import Alert from '../../driving/Alert';
import OfflineChip from '../../driving/OfflineChip';
import PermissionCard from '../../driving/PermissionCard';
import SignalChip from '../../driving/SignalChip';
import useAlerts from '../../driving/useAlerts';
import useBackgroundAlert from '../../driving/useBackgroundAlert';
import useDriveAlert from '../useDriveAlert';

/** The most urgent alert, or else the chips. */
const DriveNotices = () => {
    const problem = useSelector(selectLocationProblem);
    const driveAlert = useDriveAlert();
    const recorderAlerts = useAlerts();
    const backgroundAlert = useBackgroundAlert();
    const alert = driveAlert || recorderAlerts[0] || backgroundAlert;

    if (problem) {
        return <PermissionCard problem={problem} />;
    }
    return alert ? (
        <Alert key={alert.id} {...alert} />
    ) : (
        <>
            <SignalChip />
            <OfflineChip />
        </>
    );
};

export default DriveNotices;
