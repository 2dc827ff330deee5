import {FieldArray, useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../utils/limits';
import {Button} from '../components';
import ProductCard from './components/ProductCard';
import SprayVolumeField from './components/SprayVolumeField';
import {toProductValues} from './jobValues';

/**
 * The spray volume and products of a job or a mix. Without `includesFirstRate`, the form shows
 * the first product's name and rate elsewhere; likewise for `includesSprayVolume`.
 */
const ProductFields = ({
    suggestions,
    includesFirstRate,
    includesSprayVolume = true
}) => {
    const {t} = useTranslation();
    const {values} = useFormikContext();
    const productCount = values.products.length;

    const renderProducts = ({push, remove}) => (
        <>
            {values.products.map((_, index) => {
                const hasRate = includesFirstRate || index > 0;
                return (
                    <ProductCard
                        key={index}
                        index={index}
                        suggestions={suggestions}
                        hasRate={hasRate}
                        onRemove={
                            hasRate && productCount > 1 && (() => remove(index))
                        }
                    />
                );
            })}
            {productCount < LIMITS.productCount && (
                <Button
                    variant="outline"
                    icon="plus"
                    label={t('Add a product')}
                    onPress={() => push(toProductValues())}
                />
            )}
        </>
    );

    return (
        <>
            {includesSprayVolume && <SprayVolumeField />}
            <FieldArray name="products">{renderProducts}</FieldArray>
        </>
    );
};

export default ProductFields;
