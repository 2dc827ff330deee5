import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import useServices from '../../hooks/useServices';
import {
    Banner,
    BottomSheet,
    Button,
    ListRow,
    ProgressBar,
    spacing
} from '../components';
import ExportError from './components/ExportError';
import useExport from './hooks/useExport';

// Titles and descriptions are translation keys.
const FORMAT_OPTIONS = [
    {
        format: 'pdf',
        icon: 'file-document-outline',
        title: 'Record (PDF)',
        description: 'For a customer or an inspector, ready to sign'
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
    if (isPending) {
        return (
            <BottomSheet {...sheetProps}>
                <ProgressBar
                    label={t('Preparing {{format}}…', {format: t(formatTitle)})}
                    progress={progress}
                />
                <Button
                    variant="neutral"
                    label={t('Cancel')}
                    onPress={onClose}
                />
            </BottomSheet>
        );
    }
    return (
        <BottomSheet {...sheetProps} isFlush>
            {errorCode && (
                <ExportError errorCode={errorCode} style={styles.error} />
            )}
            {FORMAT_OPTIONS.map(option => (
                <ListRow
                    key={option.format}
                    icon={option.icon}
                    title={t(option.title)}
                    description={t(option.description)}
                    onPress={() => startExport(option)}
                />
            ))}
        </BottomSheet>
    );
};

const ExportSheet = ({isVisible, ...sheetProps}) =>
    isVisible ? <OpenExportSheet {...sheetProps} /> : null;

const styles = StyleSheet.create({
    error: {marginHorizontal: spacing.lg, marginBottom: spacing.sm}
});

export default ExportSheet;
