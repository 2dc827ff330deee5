import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useServices from '../../hooks/useServices';
import {Banner, BottomSheet, ListRow, ProgressBar} from '../components';
import ExportError from './components/ExportError';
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
    const [formatTitle, setFormatTitle] = useState(null);
    const {startExport, isPending, progress, errorCode} = useExport(
        ({format, title}, options) => {
            setFormatTitle(title);
            return services.exports.exportJob(job.id, format, options);
        },
        {onClose}
    );
    // The point count of a job that is recording lags behind its points.
    const isEmpty =
        errorCode === 'nothingRecorded' ||
        (job.pointCount === 0 && job.status !== 'recording');
    const sheetProps = {isVisible: true, title: t('Export'), onClose};

    if (isEmpty) {
        return (
            <BottomSheet {...sheetProps}>
                <Banner
                    icon="map-marker-off-outline"
                    title={t('Nothing recorded')}
                    message={t('Record a pass, then export this job.')}
                />
            </BottomSheet>
        );
    }

    const footer = isPending ? (
        <ProgressBar
            label={t('Preparing {{format}}…', {format: t(formatTitle)})}
            progress={progress}
        />
    ) : (
        errorCode && <ExportError errorCode={errorCode} />
    );

    // The rows stay while the file is written: a shorter sheet would let a
    // second tap land on the backdrop, which closes it and cancels the export.
    return (
        <BottomSheet {...sheetProps} isFlush footer={footer}>
            {FORMAT_OPTIONS.map(option => (
                <ListRow
                    key={option.format}
                    icon={option.icon}
                    title={t(option.title)}
                    description={t(option.description)}
                    isDisabled={isPending}
                    onPress={() => startExport(option)}
                />
            ))}
        </BottomSheet>
    );
};

const ExportSheet = ({isVisible, ...sheetProps}) =>
    isVisible ? <OpenExportSheet {...sheetProps} /> : null;

export default ExportSheet;
