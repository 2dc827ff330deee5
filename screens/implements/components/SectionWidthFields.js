import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';

import {formatWidth, getWidthText} from '../../../utils/width';
import {
    Button,
    Card,
    FormTextField,
    spacing,
    SwitchRow
} from '../../components';
import {hasSectionMismatch} from '../implementForm';
import {
    getSectionTotalM,
    parseSectionCount,
    setEqualSections
} from '../implementValues';

/** The width of each section, for an implement that has several. */
const SectionWidthFields = () => {
    const {t} = useTranslation();
    const {values, setValues, setFieldValue} = useFormikContext();
    const {widthUnit, hasEqualSections} = values;
    const totalM = getSectionTotalM(values);

    if (!(parseSectionCount(values.sectionCount) > 1)) {
        return null;
    }

    const renderField = (_, index) => (
        <FormTextField
            selectTextOnFocus
            key={index}
            name={`sectionWidths.${index}`}
            label={t('Section {{number}}', {number: index + 1})}
            inputMode="decimal"
            suffix={widthUnit}
            style={styles.field}
        />
    );

    return (
        <Card isFlush>
            <SwitchRow
                title={t('Equal sections')}
                description={
                    hasEqualSections
                        ? undefined
                        : t('From left to right, as you sit in the cab')
                }
                value={hasEqualSections}
                onChange={value => setValues(setEqualSections(values, value))}
            />
            {!hasEqualSections && (
                <View style={styles.fields}>
                    {values.sectionWidths.map(renderField)}
                    {hasSectionMismatch(values) && (
                        <Button
                            variant="outline"
                            label={t('Make the width {{width}}', {
                                width: formatWidth(totalM, widthUnit)
                            })}
                            onPress={() =>
                                setFieldValue(
                                    'width',
                                    getWidthText(totalM, widthUnit)
                                )
                            }
                            style={styles.button}
                        />
                    )}
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    fields: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        rowGap: spacing.md,
        padding: spacing.lg,
        paddingTop: 0
    },
    field: {width: '48%'},
    button: {width: '100%'}
});

export default SectionWidthFields;
