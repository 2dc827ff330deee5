import React from 'react';
import {useTranslation} from 'react-i18next';

import {Card, Screen, SectionHeading} from '../components';
import WarningList from '../welcome/WarningList';
import AboutCard from './components/AboutCard';
import AccuracyCard from './components/AccuracyCard';
import AntennaCard from './components/AntennaCard';
import CreditList from './components/CreditList';
import ReceiverHelp from './ReceiverHelp';

const MoreScreen = ({navigation}) => {
    const {t} = useTranslation();

    return (
        <Screen title={t('Antenna / More')} onBack={navigation.goBack}>
            <AntennaCard />
            <ReceiverHelp />
            <AccuracyCard />

            <SectionHeading>{t('About')}</SectionHeading>
            <AboutCard />

            <SectionHeading>{t('Disclaimer')}</SectionHeading>
            <Card>
                <WarningList />
            </Card>

            <SectionHeading>{t('Credits')}</SectionHeading>
            <CreditList />
        </Screen>
    );
};

export default MoreScreen;
