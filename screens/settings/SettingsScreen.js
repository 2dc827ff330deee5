import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
    preferencesChanged,
    selectPreferences
} from '../../reducers/preferences_reducer';
import AccountSection from '../account/AccountSection';
import {
    Card,
    FormField,
    ListRow,
    Screen,
    SectionHeading,
    SegmentedControl
} from '../components';
import MapStyleSheet from '../map/MapStyleSheet';
import {MAP_STYLES} from '../map/mapStyles';
import ReceiverHelp from '../more/ReceiverHelp';
import DefaultWidthField from './components/DefaultWidthField';

const SettingsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {units, mapStyle} = useSelector(selectPreferences);
    const [isStyleSheetVisible, setIsStyleSheetVisible] = useState(false);

    const unitOptions = [
        {value: 'acres', label: t('Acres'), description: 'mph, ft, °F'},
        {value: 'hectares', label: t('Hectares'), description: 'km/h, m, °C'}
    ];

    return (
        <Screen title={t('Settings')} onBack={navigation.goBack}>
            <FormField label={t('Units')}>
                <SegmentedControl
                    label={t('Units')}
                    options={unitOptions}
                    value={units}
                    onChange={value =>
                        dispatch(preferencesChanged({units: value}))
                    }
                />
            </FormField>
            {/* Other units change the width's unit, so the field is remounted. */}
            <DefaultWidthField key={units} />
            <Card isFlush>
                <ListRow
                    icon="layers-outline"
                    title={t('Map style')}
                    description={t(MAP_STYLES[mapStyle].label)}
                    onPress={() => setIsStyleSheetVisible(true)}
                />
            </Card>

            <SectionHeading>{t('Backup')}</SectionHeading>
            <AccountSection />

            <SectionHeading>{t('GPS help')}</SectionHeading>
            <ReceiverHelp />

            <MapStyleSheet
                isVisible={isStyleSheetVisible}
                onClose={() => setIsStyleSheetVisible(false)}
            />
        </Screen>
    );
};

export default SettingsScreen;
