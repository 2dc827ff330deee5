import React from 'react';

import ProductList from './components/ProductList';
import SprayVolumeField from './components/SprayVolumeField';

/** The spray volume and all products of a mix. */
const ProductFields = ({suggestions}) => (
    <>
        <SprayVolumeField />
        <ProductList suggestions={suggestions} />
    </>
);

export default ProductFields;
