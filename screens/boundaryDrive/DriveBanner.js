import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
    selectDrive,
    selectIsDriveRecording
} from '../../reducers/boundary_drive_reducer';
import {describeDrive} from '../../utils/describeDrive';
import {Card, ListRow, palette} from '../components';

/** The way back to a boundary that is being driven, or that was left unfinished. */
const DriveBanner = ({style}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const drive = useSelector(selectDrive);
    const isRecording = useSelector(selectIsDriveRecording);

    if (!drive) {
        return null;
    }
    const name = describeDrive(drive);
    return (
        <Card isFlush style={style}>
            <ListRow
                icon={isRecording ? 'record-circle' : 'pause-circle'}
                color={isRecording ? palette.error : palette.warningText}
                title={
                    isRecording
                        ? t('Recording {{name}}', {name})
                        : t('Continue {{name}}', {name})
                }
                description={
                    isRecording
                        ? t('Back to the map')
                        : t('It is paused where you left it')
                }
                onPress={() =>
                    navigation.navigate('DriveBoundary', {isContinuing: true})
                }
            />
        </Card>
    );
};

export default DriveBanner;
