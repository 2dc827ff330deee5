import React from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, ListRow} from '../../components';

const MenuSheet = ({isVisible, onClose, onNavigate, onSeasonReport}) => {
    const {t} = useTranslation();

    return (
        <BottomSheet
            isFlush
            title={t('Menu')}
            isVisible={isVisible}
            onClose={onClose}>
            <ListRow
                icon="cog-outline"
                title={t('Settings')}
                description={t('Units, map style and backup')}
                onPress={() => onNavigate('Settings')}
            />
            <ListRow
                icon="download-outline"
                title={t('Offline Maps')}
                description={t('Imagery for fields with no signal')}
                onPress={() => onNavigate('OfflineMaps')}
            />
            <ListRow
                icon="file-table-outline"
                title={t('Season report')}
                description={t('A spreadsheet of jobs and products')}
                onPress={onSeasonReport}
            />
            <ListRow
                icon="satellite-uplink"
                title={t('Antenna / More')}
                description={t('Better GPS, and about Swathline')}
                onPress={() => onNavigate('More')}
            />
        </BottomSheet>
    );
};

export default MenuSheet;
