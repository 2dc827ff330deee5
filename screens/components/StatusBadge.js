import React from 'react';
import {useTranslation} from 'react-i18next';

import Badge from './Badge';

/** Each job status's badge. `label` is a translation key. */
export const JOB_STATUSES = {
    draft: {tone: 'neutral', icon: 'circle-outline', label: 'Not started'},
    recording: {tone: 'error', icon: 'record-circle', label: 'Recording'},
    paused: {tone: 'warning', icon: 'pause', label: 'Paused'},
    finished: {tone: 'success', icon: 'check-bold', label: 'Finished'},
    entered: {tone: 'neutral', icon: 'square-edit-outline', label: 'Entered'}
};

/** The key of JOB_STATUSES that stands for `job`. */
export const getBadgeStatus = job => (job.enteredWork ? 'entered' : job.status);

const StatusBadge = ({status}) => {
    const {t} = useTranslation();
    const {tone, icon, label} = JOB_STATUSES[status];

    return <Badge tone={tone} icon={icon} label={t(label)} />;
};

export default StatusBadge;
