import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import BackupTiles from '../../backup/BackupTiles';
import {ActionTile, spacing} from '../../components';
import ExportSheet from '../../export/ExportSheet';

const JobActions = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const [isExportSheetVisible, setIsExportSheetVisible] = useState(false);

    return (
        <View style={styles.tiles}>
            <ActionTile
                icon="pencil-outline"
                label={t('Edit')}
                onPress={() => navigation.navigate('JobForm', {jobId: job.id})}
            />
            <ActionTile
                icon="export-variant"
                label={t('Export')}
                onPress={() => setIsExportSheetVisible(true)}
            />
            <BackupTiles job={job} />
            <ExportSheet
                job={job}
                isVisible={isExportSheetVisible}
                onClose={() => setIsExportSheetVisible(false)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', gap: spacing.sm}
});

export default JobActions;
