import React from 'react';
import {useTranslation} from 'react-i18next';

import useServices from '../../hooks/useServices';
import FormatSheet from './components/FormatSheet';
import useExport from './hooks/useExport';

// Titles and descriptions are translation keys.
const FORMAT_OPTIONS = [
    {
        format: 'shapefile',
        icon: 'layers-outline',
        title: 'Shapefile',
        description: 'For an agronomist or farm software'
    },
    {
        format: 'isoxml',
        icon: 'tractor-variant',
        title: 'ISOXML',
        description: 'With lines and flags, for ISOBUS displays'
    },
    {
        format: 'kml',
        icon: 'earth',
        title: 'KML',
        description: 'For Google Earth'
    },
    {
        format: 'geojson',
        icon: 'vector-polygon',
        title: 'GeoJSON',
        description: 'For mapping software'
    }
];

const OpenFieldExportSheet = ({fieldIds, onClose}) => {
    const {t} = useTranslation();
    const services = useServices();
    const exportState = useExport(
        (format, options) =>
            services.exports.exportFields(fieldIds, format, options),
        {onClose}
    );

    return (
        <FormatSheet
            title={
                fieldIds.length === 1
                    ? t('Export field')
                    : t('Export {{count}} fields', {count: fieldIds.length})
            }
            options={FORMAT_OPTIONS}
            exportState={exportState}
            onClose={onClose}
        />
    );
};

const FieldExportSheet = ({isVisible, ...sheetProps}) =>
    isVisible ? <OpenFieldExportSheet {...sheetProps} /> : null;

export default FieldExportSheet;
