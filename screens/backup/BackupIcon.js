import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectBackupState} from '../../reducers/backup_reducer';
import {Icon, tones} from '../components';
import {BACKUP_STATES} from './backupStates';

const BackupIcon = ({job}) => {
    const {t} = useTranslation();
    const backupState = useSelector(state => selectBackupState(state, job));
    const {icon, tone, label} = BACKUP_STATES[backupState];

    return (
        <View accessible role="img" aria-label={t(label)}>
            <Icon name={icon} color={tones[tone].foreground} />
        </View>
    );
};

export default BackupIcon;
