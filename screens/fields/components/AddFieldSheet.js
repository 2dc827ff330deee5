import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {BottomSheet, ListRow} from '../../components';

// Titles and descriptions are translation keys.
const BOUNDARY_SOURCES = [
    {
        routeName: 'DriveBoundary',
        icon: 'tractor-variant',
        title: 'Drive around it',
        description: 'Record the edge as you drive'
    },
    {
        routeName: 'DrawBoundary',
        icon: 'vector-polyline-edit',
        title: 'Draw it on the map',
        description: 'Mark the corners with a crosshair'
    },
    {
        routeName: 'BoundaryFromJob',
        icon: 'format-paint',
        title: 'Take it from a job',
        description: 'Use the ground that a job covered'
    },
    {
        routeName: 'ImportFields',
        icon: 'file-import-outline',
        title: 'Import a file',
        description: 'Shapefile, KML, KMZ, GeoJSON, GPX or ISOXML'
    }
];

const AddFieldSheet = ({isVisible, onClose}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const handleSelect = routeName => {
        onClose();
        navigation.navigate(routeName);
    };

    return (
        <BottomSheet
            isFlush
            title={t('Add a field')}
            isVisible={isVisible}
            onClose={onClose}>
            {BOUNDARY_SOURCES.map(({routeName, icon, title, description}) => (
                <ListRow
                    key={routeName}
                    icon={icon}
                    title={t(title)}
                    description={t(description)}
                    onPress={() => handleSelect(routeName)}
                />
            ))}
        </BottomSheet>
    );
};

export default AddFieldSheet;
