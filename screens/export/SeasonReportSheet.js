import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import useLayout from '../../hooks/useLayout';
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
    ListRow,
    ProgressBar,
    palette,
    spacing
} from '../components';
import ExportError from './components/ExportError';
import {QUICK_RANGES, formatDateText} from './dateRanges';
import useExport from './hooks/useExport';

const OpenSeasonReportSheet = ({onClose}) => {
    const {t} = useTranslation();
    const services = useServices();
    const {clock} = useAdapters();
    const units = useUnits();
    const {isShort} = useLayout();
    const today = getLocalTime(clock.getTime(), clock.getUtcOffsetMinutes());
    // `quickRange` is null while the dates are the user's own.
    const [{quickRange, from, to}, setSelection] = useState({
        quickRange: QUICK_RANGES[0],
        ...QUICK_RANGES[0].getRange(today)
    });
    const {startExport, isPending, progress, errorCode, clearError} = useExport(
        services.exports.exportSeasonReport,
        {onClose}
    );
    const fromError = getDateError(from);
    const isReversed = !fromError && from > to;
    const toError =
        getDateError(to) ??
        (isReversed &&
            t('Choose a date on or after {{from}}', {
                from: formatDateText(from)
            }));

    const handleChange = change => {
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
                    message={t('Choose other dates.')}
                />
            ) : (
                errorCode && <ExportError errorCode={errorCode} />
            )}
            {isPending && (
                <ProgressBar
                    label={t('Preparing the report…')}
                    progress={progress}
                />
            )}
            <Button
                icon="export-variant"
                label={t('Export report')}
                isPending={isPending}
                isDisabled={Boolean(fromError || toError)}
                onPress={() => startExport({from, to, units})}
            />
        </>
    );

    return (
        <BottomSheet
            isVisible
            isFlush
            title={t('Season report')}
            footer={footer}
            onClose={onClose}>
            {!isShort && (
                <AppText color={palette.secondaryText} style={styles.section}>
                    {t(
                        'One spreadsheet (CSV) with a row for each job and product.'
                    )}
                </AppText>
            )}
            {quickRange ? (
                <>
                    {QUICK_RANGES.map(option => (
                        <ListRow
                            key={option.label}
                            title={t(option.label)}
                            description={describeRange(option.getRange(today))}
                            isSelected={option === quickRange}
                            onPress={() =>
                                handleChange({
                                    quickRange: option,
                                    ...option.getRange(today)
                                })
                            }
                        />
                    ))}
                    <ListRow
                        title={t('Choose dates')}
                        onPress={() => handleChange({quickRange: null})}
                    />
                </>
            ) : (
                <View style={styles.section}>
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
                </View>
            )}
        </BottomSheet>
    );
};

const SeasonReportSheet = ({isVisible, onClose}) =>
    isVisible ? <OpenSeasonReportSheet onClose={onClose} /> : null;

const styles = StyleSheet.create({
    section: {
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
        gap: spacing.md
    }
});

export default SeasonReportSheet;
