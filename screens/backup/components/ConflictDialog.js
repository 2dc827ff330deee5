import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import useDateTimeFormatter from '../../../hooks/useDateTimeFormatter';
import useInlineAction from '../../../hooks/useInlineAction';
import useLayout from '../../../hooks/useLayout';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import {selectBackup} from '../../../reducers/backup_reducer';
import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {getGeneralErrorMessage} from '../../../utils/getGeneralErrorMessage';
import {
    Banner,
    Dialog,
    LoadingState,
    showToast,
    spacing
} from '../../components';
import DifferenceList from './DifferenceList';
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

const VERSIONS_QUERY = {
    read: ({backup}, {jobId}) =>
        backup.readVersions(jobId).then(
            versions => ({versions}),
            error => ({error})
        )
};

/** Shows how this device's version of a job differs from another device's, and keeps either or both. */
const ConflictDialog = ({job, onClose}) => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const {isShort} = useLayout();
    const formatLocalDateTime = useDateTimeFormatter();
    const cloudRevision = useSelector(
        state => selectBackup(state, job.id)?.cloudRevision
    );
    // The comparison is read again when another version reaches the cloud.
    const queryArgument = useMemo(
        () => ({jobId: job.id, cloudRevision}),
        [job.id, cloudRevision]
    );
    const {value, retry} = useQuery(VERSIONS_QUERY, queryArgument);
    const {versions, error} = value ?? {};
    // No default, since either answer replaces a version. An answer holds for the versions shown.
    const [answer, setAnswer] = useState(null);
    const choice = answer && answer.versions === versions && answer.choice;

    const resolveAction = useInlineAction(async () => {
        await backup.resolveConflict(job.id, choice, versions.cloudRevision);
        showToast({message: t(CHOICES[choice].result)});
        onClose();
    }, getCloudErrorMessage);

    const describeChange = version =>
        t('Changed {{time}}', {
            time: formatLocalDateTime(version.job.updatedAt)
        });

    // The option that loses nothing is first, so that a small screen shows it without scrolling.
    const createOptions = () => [
        {value: 'both', title: t('Both, as two jobs')},
        {
            value: 'device',
            title: t('This device’s version'),
            description: describeChange(versions.device)
        },
        {
            value: 'cloud',
            title: t('The backup’s version'),
            description: describeChange(versions.cloud)
        }
    ];

    const mainAction = error
        ? {label: t('Try again'), onPress: retry}
        : {
              label: choice ? t(CHOICES[choice].action) : t('Choose a version'),
              isPending: resolveAction.isPending,
              isDisabled: !choice,
              onPress: resolveAction.run
          };
    const errorMessage = error
        ? getCloudErrorMessage(error) ?? getGeneralErrorMessage(error)
        : resolveAction.errorMessage;

    return (
        <Dialog
            isVisible
            title={t('Keep which version?')}
            actions={[
                mainAction,
                {label: t('Decide later'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}>
            {errorMessage ? (
                <Banner tone="error" message={errorMessage} />
            ) : null}
            {!value && <LoadingState label={t('Comparing the versions')} />}
            {versions ? (
                <View style={[styles.sections, isShort && styles.sideBySide]}>
                    <View style={isShort && styles.column}>
                        <DifferenceList versions={versions} />
                    </View>
                    <View style={isShort && styles.column}>
                        <OptionGroup
                            label={t('Version to keep')}
                            options={createOptions()}
                            value={choice}
                            onChange={selected =>
                                setAnswer({versions, choice: selected})
                            }
                        />
                    </View>
                </View>
            ) : null}
        </Dialog>
    );
};

const styles = StyleSheet.create({
    sections: {gap: spacing.md},
    sideBySide: {flexDirection: 'row', alignItems: 'flex-start'},
    column: {flex: 1}
});

export default ConflictDialog;
