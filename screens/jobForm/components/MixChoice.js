import {useFormikContext} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {hasSameMixContents} from '../../../utils/implement';
import {BottomSheet, Card, FormField, ListRow} from '../../components';
import MixRow from '../../implements/MixRow';
import {applyMix, toValidMixContents} from '../jobValues';

/** Fills the job's products from one of the mixes in `options`. */
const MixChoice = ({options}) => {
    const {t} = useTranslation();
    const {values, setValues} = useFormikContext();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const {mix} = values;

    const handleOpen = () => {
        Keyboard.dismiss();
        setIsSheetVisible(true);
    };

    const handleSelect = option => {
        setIsSheetVisible(false);
        // "No mix" must not clear products that were typed.
        if (option || mix) {
            setValues(applyMix(values, option));
        }
    };

    const renderChosenMix = () => {
        const contents = toValidMixContents(values);
        const name =
            contents && hasSameMixContents(contents, mix)
                ? mix.name
                : t('{{name}}, changed for this job', {name: mix.name});
        return (
            <MixRow
                mix={{...mix, ...contents, name}}
                label={t('Mix: {{name}}', {name})}
                onPress={handleOpen}
            />
        );
    };

    return (
        <FormField label={t('Products')}>
            <Card isFlush>
                {mix ? (
                    renderChosenMix()
                ) : (
                    <ListRow
                        icon="flask-outline"
                        title={t('Choose a mix')}
                        description={t('Or type the products below')}
                        onPress={handleOpen}
                    />
                )}
            </Card>
            <BottomSheet
                isFlush
                title={t('Choose a mix')}
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}>
                <ListRow
                    icon="pencil-outline"
                    title={t('No mix')}
                    description={t('Type the products yourself')}
                    isSelected={!mix}
                    onPress={() => handleSelect(null)}
                />
                {options.map(option => (
                    <MixRow
                        key={option.id}
                        mix={option}
                        isSelected={option.id === mix?.id}
                        onPress={() => handleSelect(option)}
                    />
                ))}
            </BottomSheet>
        </FormField>
    );
};

export default MixChoice;
