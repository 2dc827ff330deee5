import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {
    formatTankProblem,
    getContainerNames
} from '../../../utils/record/formatTank';
import {Banner, BottomSheet, Button} from '../../components';

/** Says why the level cannot be calculated. */
const TankProblemSheet = ({job, tank, onClose}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const handleEdit = () => {
        onClose();
        navigation.navigate('JobForm', {jobId: job.id});
    };

    return (
        <BottomSheet
            isVisible
            title={getContainerNames(tank.unit).Tank}
            footer={
                <Button
                    icon="pencil-outline"
                    label={t('Edit job')}
                    onPress={handleEdit}
                />
            }
            onClose={onClose}>
            <Banner tone="warning" message={formatTankProblem(job)} />
        </BottomSheet>
    );
};

export default TankProblemSheet;
