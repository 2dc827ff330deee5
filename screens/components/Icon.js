import React from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {palette, sizes} from './theme';

/** A Material Design icon. It is decorative: its control carries the label. */
const Icon = ({name, size = sizes.icon, color = palette.text, style}) => (
    <MaterialDesignIcons
        aria-hidden
        name={name}
        size={size}
        color={color}
        style={style}
    />
);

export default Icon;
