import React, {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {BottomSheet, ListRow} from '../components';
import SeasonReportSheet from '../export/SeasonReportSheet';

/** The menu of the home tabs, and the sheet that it opens. `children` are the rows of one tab. */
const MainMenu = ({isVisible, onClose, children}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const [isReportVisible, setIsReportVisible] = useState(false);

    const handleNavigate = (routeName, params) => {
        onClose();
        navigation.navigate(routeName, params);
    };

    const handleSeasonReport = () => {
        onClose();
        setIsReportVisible(true);
    };

    return (
        <>
            <BottomSheet
                isFlush
                title={t('Menu')}
                isVisible={isVisible}
                onClose={onClose}>
                {children}
                <ListRow
                    icon="cog-outline"
                    title={t('Settings')}
                    description={t('Units, map style and backup')}
                    onPress={() => handleNavigate('Settings')}
                />
                <ListRow
                    icon="download-outline"
                    title={t('Offline Maps')}
                    description={t('Imagery for fields with no signal')}
                    onPress={() => handleNavigate('OfflineMaps')}
                />
                <ListRow
                    icon="file-table-outline"
                    title={t('Season report')}
                    description={t('Spreadsheet, customer report or shapefile')}
                    onPress={handleSeasonReport}
                />
                <ListRow
                    icon="square-edit-outline"
                    title={t('Enter a job by hand')}
                    description={t('For work done without this phone')}
                    onPress={() => handleNavigate('JobForm', {isEntered: true})}
                />
                <ListRow
                    icon="satellite-uplink"
                    title={t('Antenna / More')}
                    description={t('Better GPS, and about Swathline')}
                    onPress={() => handleNavigate('More')}
                />
            </BottomSheet>
            <SeasonReportSheet
                isVisible={isReportVisible}
                onClose={() => setIsReportVisible(false)}
            />
        </>
    );
};

export default MainMenu;
