import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatNumber} from '../../../utils/format';
import {LIMITS} from '../../../utils/limits';
import {parseNumber} from '../../../utils/parseNumber';
import {UNIT_SYSTEMS} from '../../../utils/units';
import {
    AppText,
    BottomSheet,
    Button,
    palette,
    SegmentedControl,
    TextField
} from '../../components';
import {getRangeError} from '../../components/forms/textRules';

const EdgeSheet = ({edge, onChange, onClose}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {symbol, fromBase, toBase} = UNIT_SYSTEMS[units].length;
    const initialText = formatNumber(fromBase(edge.offsetM));
    const [side, setSide] = useState(edge.side);
    const [text, setText] = useState(initialText);
    const [error, setError] = useState();

    const handleSave = () => {
        const distance = parseNumber(text);
        const message =
            distance === null
                ? t('Enter the distance, or 0 if you drive on the edge')
                : getRangeError(text, {
                      minimum: 0,
                      maximum: Math.floor(fromBase(LIMITS.maximumWidthM)),
                      unit: symbol
                  });
        setError(message);
        if (!message) {
            onChange({side, offsetM: toBase(distance)});
            onClose();
        }
    };

    return (
        <BottomSheet
            isVisible
            title={t('Where is the edge?')}
            hasChanges={side !== edge.side || text !== initialText}
            footer={<Button label={t('Done')} onPress={handleSave} />}
            onClose={onClose}>
            <SegmentedControl
                label={t('Side')}
                options={[
                    {
                        value: 'left',
                        icon: 'arrow-expand-left',
                        label: t('On my left')
                    },
                    {
                        value: 'right',
                        icon: 'arrow-expand-right',
                        label: t('On my right')
                    }
                ]}
                value={side}
                onChange={setSide}
            />
            <TextField
                label={t('Distance from the GPS ({{unit}})', {unit: symbol})}
                inputMode="decimal"
                selectTextOnFocus
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={handleSave}
            />
            <AppText variant="small" color={palette.secondaryText}>
                {t(
                    'With the end of your implement on the edge, this is half its width. It applies to the whole lap, so you can correct it later.'
                )}
            </AppText>
        </BottomSheet>
    );
};

export default EdgeSheet;
