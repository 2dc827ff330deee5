import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {selectRestore} from '../../../reducers/backup_reducer';
import {
    AppText,
    Button,
    Card,
    palette,
    ProgressBar,
    spacing
} from '../../components';
import RestoreResult from './RestoreResult';

const RestoreCard = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {backup} = useServices();
    const restore = useSelector(selectRestore);
    const restoreAction = useCloudAction(backup.restoreJobs);
    const isRunning = Boolean(restore?.isRunning);
    const hasOnlyFields =
        restore?.restoredCount === 0 &&
        restore.restoredDocuments.some(({kind}) => kind === 'field');

    const getProgressLabel = () =>
        restore.totalCount
            ? t('Restoring job {{number}} of {{total}}', {
                  number: restore.currentIndex + 1,
                  total: restore.totalCount
              })
            : t('Looking for your jobs and fields');

    return (
        <Card style={styles.card}>
            <AppText color={palette.secondaryText}>
                {t(
                    'Get the jobs, fields, implements and mixes in your backup. Nothing you changed here is lost.'
                )}
            </AppText>
            <Button
                icon="cloud-download-outline"
                label={t('Restore jobs')}
                isPending={isRunning}
                onPress={restoreAction.run}
            />
            {isRunning && (
                <>
                    <ProgressBar
                        label={getProgressLabel()}
                        progress={restore.progress}
                    />
                    <Button
                        variant="neutral"
                        label={t('Stop')}
                        onPress={backup.cancelRestore}
                    />
                </>
            )}
            {restore && !isRunning ? <RestoreResult restore={restore} /> : null}
            {!isRunning && hasOnlyFields && (
                <Button
                    variant="outline"
                    label={t('View fields')}
                    onPress={() => navigation.popTo('Home', {screen: 'Fields'})}
                />
            )}
            {!isRunning && restore?.restoredCount > 0 && (
                <Button
                    variant="outline"
                    label={t('View jobs')}
                    onPress={() => navigation.popTo('Home', {screen: 'Jobs'})}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({card: {gap: spacing.md}});

export default RestoreCard;
