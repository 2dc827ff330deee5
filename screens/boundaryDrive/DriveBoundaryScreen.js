import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useLocationWatch from '../../hooks/useLocationWatch';
import useQuery from '../../hooks/useQuery';
import {selectDrive} from '../../reducers/boundary_drive_reducer';
import {FailureState, LoadingState, Screen} from '../components';
import DriveView from './components/DriveView';
import OtherDriveDialog from './components/OtherDriveDialog';

const PREVIEW_QUERY = {read: ({boundaryDrive}) => boundaryDrive.loadPreview()};

/** Shows the unfinished drive, or else begins one for `fieldId` and `purpose`. */
const DriveBoundaryScreen = ({navigation, route}) => {
    const {fieldId = null, purpose = 'whole'} = route.params ?? {};
    const {t} = useTranslation();
    const drive = useSelector(selectDrive);
    const {status, retry} = useQuery(PREVIEW_QUERY);
    // Asked once: a drive that begins on this screen is never another one.
    const [hasOtherDrive, setHasOtherDrive] = useState(
        drive !== null && !route.params?.isContinuing
    );

    useLocationWatch();

    if (status !== 'ready') {
        return (
            <Screen title={t('Drive a Field')} onBack={navigation.goBack}>
                {status === 'loading' ? (
                    <LoadingState label={t('Loading the map')} />
                ) : (
                    <FailureState
                        title={t('This boundary did not open')}
                        onRetry={retry}
                    />
                )}
            </Screen>
        );
    }

    return (
        <>
            <DriveView target={drive ?? {fieldId, purpose}} />
            {hasOtherDrive && drive && (
                <OtherDriveDialog
                    drive={drive}
                    onClose={() => setHasOtherDrive(false)}
                />
            )}
        </>
    );
};

export default DriveBoundaryScreen;
