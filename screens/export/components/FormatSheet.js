import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, ListRow, ProgressBar} from '../../components';
import ExportError from './ExportError';

/**
 * A row for each of `options`, `{format, icon, title, description}` with translation
 * keys, and the progress or failure of `exportState`, which comes from `useExport`.
 * `notice` shows while there is neither.
 */
const FormatSheet = ({title, options, exportState, notice, onClose}) => {
    const {t} = useTranslation();
    const {startExport, isPending, progress, errorCode} = exportState;
    const [formatTitle, setFormatTitle] = useState(null);

    const handleSelect = option => {
        setFormatTitle(option.title);
        startExport(option.format);
    };

    const renderFooter = () => {
        if (isPending) {
            return (
                <ProgressBar
                    label={t('Preparing {{format}}…', {format: t(formatTitle)})}
                    progress={progress}
                />
            );
        }
        return errorCode ? <ExportError errorCode={errorCode} /> : notice;
    };

    // The rows stay while the file is written: a shorter sheet would let a
    // second tap land on the backdrop, which closes it and cancels the export.
    return (
        <BottomSheet
            isVisible
            isFlush
            title={title}
            footer={renderFooter()}
            onClose={onClose}>
            {options.map(option => (
                <ListRow
                    key={option.format}
                    icon={option.icon}
                    title={t(option.title)}
                    description={t(option.description)}
                    isDisabled={isPending}
                    onPress={() => handleSelect(option)}
                />
            ))}
        </BottomSheet>
    );
};

export default FormatSheet;
