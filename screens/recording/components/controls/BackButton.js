import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton, palette} from '../../../components';

const BackButton = ({style}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <IconButton
            icon="chevron-left"
            label={t('Back')}
            color={palette.inverseText}
            onPress={navigation.goBack}
            style={style}
        />
    );
};

export default BackButton;
