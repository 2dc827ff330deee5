import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components';

const RepeatJobButton = ({job, variant, style}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <Button
            variant={variant}
            icon="content-copy"
            label={t('Repeat job')}
            onPress={() =>
                navigation.navigate('JobForm', {templateJobId: job.id})
            }
            style={style}
        />
    );
};

export default RepeatJobButton;
