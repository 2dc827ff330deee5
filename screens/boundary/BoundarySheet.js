import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {BottomSheet, ListRow} from '../components';

// Titles and descriptions are translation keys.
const CHANGES = [
    {
        routeName: 'DrawBoundary',
        icon: 'vector-polyline-edit',
        title: 'Edit on the map',
        description: 'Move points, or draw a part or a cut-out'
    },
    {
        routeName: 'DriveBoundary',
        purpose: 'hole',
        icon: 'vector-difference-ab',
        title: 'Drive around a cut-out',
        description: 'A pond, a waterway or a farmstead'
    },
    {
        routeName: 'DriveBoundary',
        purpose: 'part',
        icon: 'vector-union',
        title: 'Drive another part',
        description: 'Adds its ground to this field'
    },
    {
        routeName: 'DriveBoundary',
        purpose: 'whole',
        icon: 'tractor-variant',
        title: 'Drive the whole field again',
        description: 'Replaces the boundary and its cut-outs'
    }
];

/** The ways to change a saved field's boundary. */
const BoundarySheet = ({fieldId, isVisible, onClose}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const handleSelect = ({routeName, purpose}) => {
        onClose();
        navigation.navigate(routeName, {fieldId, purpose});
    };

    return (
        <BottomSheet
            isFlush
            title={t('Change the boundary')}
            isVisible={isVisible}
            onClose={onClose}>
            {CHANGES.map(change => (
                <ListRow
                    key={change.title}
                    icon={change.icon}
                    title={t(change.title)}
                    description={t(change.description)}
                    onPress={() => handleSelect(change)}
                />
            ))}
        </BottomSheet>
    );
};

export default BoundarySheet;
