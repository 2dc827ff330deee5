import {useFormikContext} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {getWidthError} from '../../../utils/width';
import {BottomSheet, Card, FormField, ListRow} from '../../components';
import ImplementRow from '../../implements/ImplementRow';
import {
    applyImplement,
    getChosenImplement,
    toImplementDetails
} from '../implementChoice';

/** The chosen implement at the width that the form has, or null. */
function getShownImplement(values) {
    const implement = getChosenImplement(values);
    if (!implement || getWidthError(values.width, values.widthUnit)) {
        return implement;
    }
    const {widthM, widthUnit, hasAutoShutoff} = toImplementDetails(values);
    return {
        ...implement,
        widthM,
        widthUnit,
        hasAutoShutoff
    };
}

/** The job's implement, which is one of `options` or the job's own copy. */
const ImplementChoice = ({options}) => {
    const {t} = useTranslation();
    const {values, setValues} = useFormikContext();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const implement = getShownImplement(values);
    const noImplementProps = {
        icon: 'arrow-expand-horizontal',
        title: t('No implement'),
        description: t('Only a width, centered on the phone')
    };

    const handleOpen = () => {
        Keyboard.dismiss();
        setIsSheetVisible(true);
    };

    const handleSelect = option => {
        setIsSheetVisible(false);
        setValues(applyImplement(values, option));
    };

    const rowProps = {
        label: t('Implement: {{name}}', {
            name: implement?.name ?? noImplementProps.title
        }),
        onPress: handleOpen
    };

    return (
        <FormField label={t('Implement')}>
            <Card isFlush>
                {implement ? (
                    <ImplementRow implement={implement} {...rowProps} />
                ) : (
                    <ListRow {...noImplementProps} {...rowProps} />
                )}
            </Card>
            <BottomSheet
                isFlush
                title={t('Choose an implement')}
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}>
                <ListRow
                    {...noImplementProps}
                    isSelected={!implement}
                    onPress={() => handleSelect(null)}
                />
                {options.map(option => (
                    <ImplementRow
                        key={option.id}
                        implement={option}
                        isSelected={option.id === implement?.id}
                        onPress={() => handleSelect(option)}
                    />
                ))}
            </BottomSheet>
        </FormField>
    );
};

export default ImplementChoice;
