import React from 'react';
import {useTranslation} from 'react-i18next';

import {IMPLEMENT_TYPES} from '../../utils/implementTypes';
import {SegmentedControl} from '../components';

const ImplementTypeControl = controlProps => {
    const {t} = useTranslation();
    const options = Object.entries(IMPLEMENT_TYPES).map(
        ([value, {label, icon}]) => ({value, label: t(label), icon})
    );

    return <SegmentedControl options={options} {...controlProps} />;
};

export default ImplementTypeControl;
