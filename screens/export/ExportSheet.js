import React from 'react';
import {useTranslation} from 'react-i18next';

import useServices from '../../hooks/useServices';
import {Banner, BottomSheet} from '../components';
import FormatSheet from './components/FormatSheet';
import useExport from './hooks/useExport';

// Titles and descriptions are translation keys.
const FORMAT_OPTIONS = [
    {
        format: 'pdf',
        icon: 'file-document-outline',
        title: 'Record (PDF)',
        description: 'For a customer or an inspector'
    },
    {
        format: 'shapefile',
        icon: 'layers-outline',
        title: 'Shapefile',
        description: 'Coverage and track, for an agronomist'
    },
    {
        format: 'isoxml',
        icon: 'tractor-variant',
        title: 'ISOXML',
        description: 'Field and task, for ISOBUS farm software'
    },
    {
        format: 'kml',
        icon: 'earth',
        title: 'KML',
        description: 'Coverage and track, for Google Earth'
    },
    {
        format: 'gpx',
        icon: 'map-marker-path',
        title: 'GPX',
        description: 'Track with times, for GPS apps'
    },
    {
        format: 'geojson',
        icon: 'vector-polygon',
        title: 'GeoJSON',
        description: 'Coverage and track, for mapping software'
    },
    {
        format: 'csv',
        icon: 'table',
        title: 'CSV',
        description: 'Every GPS point, for spreadsheets'
    }
];

const OpenExportSheet = ({job, onClose}) => {
    const {t} = useTranslation();
    const services = useServices();
    const exportState = useExport(
        (format, options) =>
            services.exports.exportJob(job.id, format, options),
        {onClose}
    );
    // The point count of a job that is recording lags behind its points.
    const isEmpty =
        exportState.errorCode === 'nothingRecorded' ||
        (job.pointCount === 0 && job.status !== 'recording');

    if (job.enteredWork) {
        return (
            <FormatSheet
                title={t('Export')}
                options={FORMAT_OPTIONS.filter(({format}) => format === 'pdf')}
                exportState={exportState}
                notice={
                    <Banner
                        icon="map-marker-off-outline"
                        message={t(
                            'This job was entered by hand, so it has no track for the other formats.'
                        )}
                    />
                }
                onClose={onClose}
            />
        );
    }

    if (isEmpty) {
        return (
            <BottomSheet isVisible title={t('Export')} onClose={onClose}>
                <Banner
                    icon="map-marker-off-outline"
                    title={t('Nothing recorded')}
                    message={t('Record a pass, then export this job.')}
                />
            </BottomSheet>
        );
    }

    return (
        <FormatSheet
            title={t('Export')}
            options={FORMAT_OPTIONS}
            exportState={exportState}
            onClose={onClose}
        />
    );
};

const ExportSheet = ({isVisible, ...sheetProps}) =>
    isVisible ? <OpenExportSheet {...sheetProps} /> : null;

export default ExportSheet;
