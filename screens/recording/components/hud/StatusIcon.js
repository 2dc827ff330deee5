import React from 'react';

import {Icon, JOB_STATUSES, palette} from '../../../components';

const COLOR_BY_STATUS = {
    draft: palette.overlaySecondaryText,
    recording: palette.missed,
    paused: palette.warning,
    finished: palette.goodSignal
};

/** A job's status, for a dark panel. */
const StatusIcon = ({status, size}) => (
    <Icon
        name={JOB_STATUSES[status].icon}
        size={size}
        color={COLOR_BY_STATUS[status]}
    />
);

export default StatusIcon;
