import React from 'react';
import {useSelector} from 'react-redux';

import {selectLocationProblem} from '../../../reducers/location_reducer';
import Alert from '../../recording/components/notices/Alert';
import OfflineChip from '../../recording/components/notices/OfflineChip';
import PermissionCard from '../../recording/components/notices/PermissionCard';
import SignalChip from '../../recording/components/notices/SignalChip';
import useAlerts from '../../recording/hooks/useAlerts';
import useBackgroundAlert from '../../recording/hooks/useBackgroundAlert';
import useDriveAlert from '../hooks/useDriveAlert';

/** The most urgent alert, or else the chips. */
const DriveNotices = () => {
    const problem = useSelector(selectLocationProblem);
    const alert = [useDriveAlert(), ...useAlerts(), useBackgroundAlert()].find(
        Boolean
    );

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
