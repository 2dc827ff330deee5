import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJobTotals from '../../../hooks/useJobTotals';
import useUnits from '../../../hooks/useUnits';
import {selectBackupState} from '../../../reducers/backup_reducer';
import {
    getAreaQuantity,
    joinQuantity,
    UNKNOWN_QUANTITY
} from '../../../utils/format';
import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {getCustomerName} from '../../../utils/getCustomerName';
import BackupIcon from '../../backup/BackupIcon';
import {BACKUP_STATES} from '../../backup/backupStates';
import {
    AppText,
    getBadgeStatus,
    JOB_STATUSES,
    listStyles,
    Metric,
    palette,
    spacing,
    StatusBadge,
    Touchable
} from '../../components';
import JobThumbnail from '../JobThumbnail';

const JobRow = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const {areaM2, hasCoverageFailed} = useJobTotals(job);
    const area = hasCoverageFailed
        ? UNKNOWN_QUANTITY
        : getAreaQuantity(areaM2, units);
    const status = getBadgeStatus(job);
    const backupState = useSelector(state => selectBackupState(state, job));
    const [from, to] = [job.firstDate, job.lastDate].map(value =>
        dayjs(value).format('MMM D')
    );
    const date =
        job.firstDate === job.lastDate
            ? from
            : t('{{from}} to {{to}}', {from, to});
    const description = `${t(
        IMPLEMENT_TYPES[job.implementType].label
    )} · ${date}`;
    const subjects = [getCustomerName(job), job.products[0]?.name].filter(
        Boolean
    );

    return (
        <Touchable
            label={[
                job.name,
                description,
                ...subjects,
                hasCoverageFailed
                    ? t('Area not calculated')
                    : joinQuantity(area),
                t(JOB_STATUSES[status].label)
            ].join(', ')}
            accessibilityHint={t(BACKUP_STATES[backupState].label)}
            onPress={() => navigation.navigate('JobDetail', {jobId: job.id})}
            style={listStyles.card}>
            <JobThumbnail job={job} />
            <View style={styles.text}>
                <AppText variant="strong" numberOfLines={2}>
                    {job.name}
                </AppText>
                <View style={styles.line}>
                    <View style={styles.details}>
                        <AppText variant="small" color={palette.secondaryText}>
                            {description}
                        </AppText>
                        {subjects.length > 0 && (
                            <View>
                                {subjects.map((subject, index) => (
                                    <AppText
                                        key={index}
                                        variant="small"
                                        numberOfLines={1}>
                                        {subject}
                                    </AppText>
                                ))}
                            </View>
                        )}
                        {status !== 'finished' && (
                            <StatusBadge status={status} />
                        )}
                    </View>
                    <View style={styles.figures}>
                        <Metric quantity={area} />
                        <BackupIcon job={job} />
                    </View>
                </View>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    text: {flex: 1},
    line: {flexDirection: 'row', gap: spacing.sm},
    details: {flex: 1, gap: spacing.xs},
    figures: {alignItems: 'flex-end', justifyContent: 'space-between'}
});

export default JobRow;
