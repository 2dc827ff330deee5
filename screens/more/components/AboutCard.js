import React from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {AppText, Card, palette} from '../../components';

const AboutCard = () => {
    const {t} = useTranslation();
    const {appVersion} = useAdapters().configuration;

    return (
        <Card>
            <View accessible>
                <AppText variant="heading" color={palette.primary}>
                    Swathline
                </AppText>
                <AppText variant="small" color={palette.secondaryText}>
                    {t('Version {{version}}', {version: appVersion})}
                </AppText>
            </View>
            <AppText>
                {t(
                    'A coverage map for spraying, spreading, tillage and planting. It records without a signal, and uploads a job only when you tap Upload or turn on Auto backup.'
                )}
            </AppText>
        </Card>
    );
};

export default AboutCard;
