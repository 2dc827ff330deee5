import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import useServices from '../../../hooks/useServices';
import {selectBackup} from '../../../reducers/backup_reducer';
import {Banner, Dialog, showToast, spacing} from '../../components';
import useInlineAction from '../hooks/useInlineAction';
import VersionCard from './VersionCard';

const CHOICES = {
    both: {
        label: 'Keep both',
        variant: 'primary',
        result: 'Both are kept. This device’s version is now a separate job, marked “copy”.'
    },
    device: {
        label: 'Keep this device’s',
        variant: 'outline',
        result: 'This device’s version is replacing the backup.'
    },
    cloud: {
        label: 'Keep the backup’s',
        variant: 'outline',
        result: 'This device now has the version from your backup.'
    }
};

/** Shows this device's version of a job beside another device's, and keeps either or both. */
const ConflictDialog = ({job, onClose}) => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const conflict = useSelector(
        state => selectBackup(state, job.id)?.conflict
    );
    const [pendingChoice, setPendingChoice] = useState(null);

    const resolve = useInlineAction(async choice => {
        setPendingChoice(choice);
        await backup.resolveConflict(job.id, choice);
        showToast({message: t(CHOICES[choice].result)});
        onClose();
    });

    const choiceActions = Object.entries(CHOICES).map(
        ([choice, {label, variant}]) => ({
            label: t(label),
            variant,
            isPending: resolve.isPending && choice === pendingChoice,
            isDisabled: !conflict,
            onPress: () => resolve.run(choice)
        })
    );

    return (
        <Dialog
            isVisible
            title={t('Which version do you want?')}
            actions={[
                ...choiceActions,
                {label: t('Decide later'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}>
            {resolve.errorMessage ? (
                <Banner tone="error" message={resolve.errorMessage} />
            ) : null}
            {conflict ? (
                <View style={styles.versions}>
                    <VersionCard
                        icon="cellphone"
                        title={t('This device')}
                        version={job}
                    />
                    <VersionCard
                        icon="cloud-outline"
                        title={t('Backup')}
                        version={conflict}
                    />
                </View>
            ) : null}
        </Dialog>
    );
};

const styles = StyleSheet.create({
    versions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm}
});

export default ConflictDialog;
