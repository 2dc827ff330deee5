import {FieldArray, useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../../utils/limits';
import {Button} from '../../components';
import {toProductValues} from '../jobValues';
import ProductCard from './ProductCard';

/** The form's products from `firstIndex` on, and the button that adds one. */
const ProductList = ({suggestions, firstIndex = 0}) => {
    const {t} = useTranslation();
    const {products} = useFormikContext().values;

    const renderProducts = ({push, remove}) => (
        <>
            {[...products.keys()].slice(firstIndex).map(index => (
                <ProductCard
                    hasRate
                    key={index}
                    index={index}
                    suggestions={suggestions}
                    onRemove={products.length > 1 && (() => remove(index))}
                />
            ))}
            {products.length < LIMITS.productCount && (
                <Button
                    variant="outline"
                    icon="plus"
                    label={t('Add a product')}
                    onPress={() => push(toProductValues())}
                />
            )}
        </>
    );

    return <FieldArray name="products">{renderProducts}</FieldArray>;
};

export default ProductList;
