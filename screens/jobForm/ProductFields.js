import {FieldArray, useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../utils/limits';
import {SPRAY_VOLUME_UNITS} from '../../utils/record/rateUnits';
import {Button, FormTextField, SegmentedControl} from '../components';
import ProductCard from './components/ProductCard';
import {toProductValues} from './jobValues';

const SPRAY_VOLUME_OPTIONS = Object.values(SPRAY_VOLUME_UNITS).map(unit => ({
    value: unit,
    label: unit
}));

/**
 * The spray volume and products of a job or a mix. Without `includesFirstRate`,
 * the form shows the first product's name and rate elsewhere.
 */
const ProductFields = ({suggestions, includesFirstRate}) => {
    const {t} = useTranslation();
    const {values, setFieldValue} = useFormikContext();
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
            <FormTextField
                name="sprayVolume"
                label={t('Spray volume')}
                inputMode="decimal"
                accessory={
                    <SegmentedControl
                        isAttached
                        label={t('Spray volume unit')}
                        options={SPRAY_VOLUME_OPTIONS}
                        value={values.sprayVolumeUnit}
                        onChange={unit =>
                            setFieldValue('sprayVolumeUnit', unit)
                        }
                    />
                }
            />
            <FieldArray name="products">{renderProducts}</FieldArray>
        </>
    );
};

export default ProductFields;
