import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import useServices from '../../hooks/useServices';
import useUnits from '../../hooks/useUnits';
import {getDateError} from '../../utils/dates';
import {getLocalTime} from '../../utils/time';
import {
    AppText,
    Banner,
    BottomSheet,
    Button,
    DateField,
    CancellableProgress,
    SegmentedControl,
    SelectField,
    palette
} from '../components';
import ExportError from './components/ExportError';
import ReportFilterFields from './components/ReportFilterFields';
import {PRESET_RANGES, formatDateText} from './dateRanges';
import useExport from './hooks/useExport';

// Labels and explanations are translation keys.
const FORMATS = {
    csv: {
        icon: 'table',
        label: 'CSV',
        explanation: 'One spreadsheet with a row for each job and product.'
    },
    pdf: {
        icon: 'file-document-outline',
        label: 'Customer PDF',
        explanation:
            "One PDF: fields, areas and product totals, then each job's record."
    },
    shapefile: {
        icon: 'layers-outline',
        label: 'Shapefile',
        explanation: 'One map layer with the ground that each job covered.'
    }
};

const OpenSeasonReportSheet = ({onClose}) => {
    const {t} = useTranslation();
    const services = useServices();
    const {clock} = useAdapters();
    const units = useUnits();
    const today = getLocalTime(clock.getTime(), clock.getUtcOffsetMinutes());
    // `presetRange` is null while the dates are the user's own.
    const [{presetRange, ...request}, setSelection] = useState({
        format: 'csv',
        customerKey: null,
        fieldId: null,
        presetRange: PRESET_RANGES[0],
        ...PRESET_RANGES[0].getRange(today)
    });
    const {from, to, format, customerKey, fieldId} = request;
    const {
        startExport,
        cancelExport,
        isPending,
        progress,
        errorCode,
        clearError
    } = useExport(services.exports.exportSeasonReport, {onClose});
    const fromError = getDateError(from);
    const isReversed = !fromError && from > to;
    const toError =
        getDateError(to) ??
        (isReversed &&
            t('Choose a date on or after {{from}}', {
                from: formatDateText(from)
            }));

    const handleChange = change => {
        // The file would no longer be the one that the sheet describes.
        cancelExport();
        clearError();
        setSelection(selection => ({...selection, ...change}));
    };

    const describeRange = range =>
        t('{{from}} to {{to}}', {
            from: formatDateText(range.from),
            to: formatDateText(range.to)
        });

    const footer = (
        <>
            {errorCode === 'nothingRecorded' ? (
                <Banner
                    tone="warning"
                    title={t('No jobs on these dates')}
                    message={
                        customerKey || fieldId
                            ? t(
                                  'Choose other dates, or another customer or field.'
                              )
                            : t('Choose other dates.')
                    }
                />
            ) : (
                errorCode && <ExportError errorCode={errorCode} />
            )}
            {isPending ? (
                <CancellableProgress
                    label={t('Preparing the report…')}
                    progress={progress}
                    onCancel={cancelExport}
                />
            ) : (
                <Button
                    icon="export-variant"
                    label={t('Export report')}
                    isDisabled={Boolean(fromError || toError)}
                    onPress={() => startExport({...request, units})}
                />
            )}
        </>
    );

    const rangeOptions = [
        ...PRESET_RANGES.map(option => ({
            value: option,
            label: t(option.label),
            description: describeRange(option.getRange(today))
        })),
        {value: null, label: t('Choose dates')}
    ];

    return (
        <BottomSheet
            isVisible
            title={t('Season report')}
            footer={footer}
            onClose={onClose}>
            <SegmentedControl
                label={t('Kind of file')}
                options={Object.entries(FORMATS).map(
                    ([value, {icon, label}]) => ({value, icon, label: t(label)})
                )}
                value={format}
                onChange={value => handleChange({format: value})}
            />
            <AppText variant="small" color={palette.secondaryText}>
                {t(FORMATS[format].explanation)}
            </AppText>
            <SelectField
                label={t('Dates')}
                options={rangeOptions}
                value={presetRange}
                onChange={option =>
                    handleChange({
                        presetRange: option,
                        ...option?.getRange(today)
                    })
                }
            />
            {!presetRange && (
                <>
                    <DateField
                        label={t('From')}
                        value={from}
                        error={fromError}
                        onChange={date => handleChange({from: date})}
                    />
                    <DateField
                        label={t('To')}
                        value={to}
                        error={toError}
                        onChange={date => handleChange({to: date})}
                    />
                </>
            )}
            <ReportFilterFields
                customerKey={customerKey}
                fieldId={fieldId}
                onChange={handleChange}
            />
        </BottomSheet>
    );
};

const SeasonReportSheet = ({isVisible, onClose}) =>
    isVisible ? <OpenSeasonReportSheet onClose={onClose} /> : null;

export default SeasonReportSheet;
