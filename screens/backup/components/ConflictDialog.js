import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useLayout from '../../../hooks/useLayout';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {selectBackup} from '../../../reducers/backup_reducer';
import {formatArea} from '../../../utils/format';
import {Banner, Dialog, showToast} from '../../components';
import useDateTimeFormatter from '../hooks/useDateTimeFormatter';
import useInlineAction from '../hooks/useInlineAction';
import OptionGroup from './OptionGroup';

const CHOICES = {
    both: {
        action: 'Keep both',
        result: 'Both are kept. This device’s version is now a separate job, marked “copy”.'
    },
    device: {
        action: 'Replace the backup',
        result: 'This device’s version is replacing the backup.'
    },
    cloud: {
        action: 'Replace this device’s',
        result: 'This device now has the version from your backup.'
    }
};

/** Shows this device's version of a job and another device's, and keeps either or both. */
const ConflictDialog = ({job, onClose}) => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const {isShort} = useLayout();
    const units = useUnits();
    const formatLocalDateTime = useDateTimeFormatter();
    const conflict = useSelector(
        state => selectBackup(state, job.id)?.conflict
    );
    // No default, since either answer replaces a version.
    const [choice, setChoice] = useState(null);

    const resolve = useInlineAction(async () => {
        await backup.resolveConflict(job.id, choice);
        showToast({message: t(CHOICES[choice].result)});
        onClose();
    });

    const describeVersion = (title, {name, areaM2, updatedAt}) => ({
        title: t(title, {area: formatArea(areaM2, units)}),
        description: [
            conflict.name !== job.name && name,
            formatLocalDateTime(updatedAt)
        ]
            .filter(Boolean)
            .join('\n')
    });

    const createOptions = () => [
        {value: 'device', ...describeVersion('This device: {{area}}', job)},
        {value: 'cloud', ...describeVersion('Backup: {{area}}', conflict)},
        {
            value: 'both',
            title: t('Both, as two jobs')
        }
    ];

    return (
        <Dialog
            isVisible
            title={t('Keep which version?')}
            message={!isShort && t('Another device changed this job.')}
            actions={[
                {
                    label: choice
                        ? t(CHOICES[choice].action)
                        : t('Choose a version'),
                    isPending: resolve.isPending,
                    isDisabled: !conflict || !choice,
                    onPress: resolve.run
                },
                {label: t('Decide later'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}>
            {resolve.errorMessage ? (
                <Banner tone="error" message={resolve.errorMessage} />
            ) : null}
            {conflict ? (
                <OptionGroup
                    label={t('Version to keep')}
                    options={createOptions()}
                    value={choice}
                    onChange={setChoice}
                />
            ) : null}
        </Dialog>
    );
};

export default ConflictDialog;
