import React, {useState} from 'react';
import {Platform} from 'react-native';
import {useTranslation} from 'react-i18next';

import {AppText, Card, Divider, palette, SegmentedControl} from '../components';
import StepList from './components/StepList';

const MOUNT_STEP =
    'Mount the receiver on the roof, on the centerline, with a clear view of the sky.';
const VERIFY_STEP =
    'Watch the GPS accuracy improve on Antenna / More, or as you record.';

const HELP_BY_PLATFORM = {
    ios: {
        label: 'iPhone / iPad',
        icon: 'apple',
        steps: [
            MOUNT_STEP,
            'Switch it on and pair it in Settings, under Bluetooth.',
            VERIFY_STEP
        ],
        note: 'The receiver must be made for iPhone and iPad (MFi). Others can pair without passing on their position.'
    },
    android: {
        label: 'Android',
        icon: 'android',
        steps: [
            MOUNT_STEP,
            'Switch it on and pair it in Settings, under Bluetooth.',
            "Install the receiver's companion app and connect to it there.",
            'In Settings, under About phone, tap Build number seven times. Then, in Developer options, choose that app under Select mock location app.',
            VERIFY_STEP
        ],
        note: "Keep the receiver's app running while you record. Menu names differ between phones."
    }
};

/** How to connect an external receiver, starting on this device's platform. */
const ReceiverHelp = () => {
    const {t} = useTranslation();
    const [platform, setPlatform] = useState(
        Platform.OS === 'android' ? 'android' : 'ios'
    );
    const {steps, note} = HELP_BY_PLATFORM[platform];
    const options = Object.entries(HELP_BY_PLATFORM).map(
        ([value, {label, icon}]) => ({value, label: t(label), icon})
    );

    return (
        <Card>
            <AppText variant="strong">
                {t('Connect an external receiver')}
            </AppText>
            <SegmentedControl
                label={t('Your device')}
                options={options}
                value={platform}
                onChange={setPlatform}
            />
            <StepList steps={steps.map(step => t(step))} />
            <Divider />
            <AppText variant="small" color={palette.secondaryText}>
                {t(note)}
            </AppText>
        </Card>
    );
};

export default ReceiverHelp;
