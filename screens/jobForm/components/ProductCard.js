import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
    AppText,
    Card,
    FormTextField,
    IconButton,
    palette,
    spacing
} from '../../components';
import {PRODUCT_LINK, setDetails} from '../linkedDetails';
import ProductRateFields from './ProductRateFields';

/** The fields of `products[index]`. Without `hasRate`, its name and rate are in the main form. */
const ProductCard = ({index, suggestions, hasRate, onRemove}) => {
    const {t} = useTranslation();
    const {values, setFieldValue} = useFormikContext();
    const path = `products.${index}`;
    const product = values.products[index];
    const number = index + 1;
    const title =
        !hasRate && product.name.trim()
            ? t('Product {{number}}: {{name}}', {
                  number,
                  name: product.name.trim()
              })
            : t('Product {{number}}', {number});

    const bindLabelField = field => ({
        name: `${path}.${field}`,
        onChangeText: text =>
            setFieldValue(
                path,
                setDetails(product, PRODUCT_LINK, {[field]: text})
            )
    });

    return (
        <Card>
            <View style={styles.header}>
                <AppText role="heading" variant="strong" style={styles.title}>
                    {title}
                </AppText>
                {onRemove && (
                    <IconButton
                        icon="trash-can-outline"
                        label={t('Remove product {{number}}', {number})}
                        color={palette.error}
                        onPress={onRemove}
                        style={styles.remove}
                    />
                )}
            </View>
            {hasRate && (
                <ProductRateFields index={index} suggestions={suggestions} />
            )}
            <FormTextField
                {...bindLabelField('registrationNumber')}
                label={t('Registration number')}
                autoCapitalize="characters"
            />
            <FormTextField
                {...bindLabelField('activeIngredient')}
                label={t('Active ingredient')}
            />
            <FormTextField
                {...bindLabelField('reentryHours')}
                label={t('Restricted-entry interval')}
                suffix={t('hours')}
                inputMode="decimal"
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1},
    remove: {marginVertical: -spacing.lg, marginRight: -spacing.lg}
});

export default ProductCard;
