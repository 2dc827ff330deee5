import React from 'react';
import {useTranslation} from 'react-i18next';

import {IMPLEMENT_TYPES} from '../../utils/implementTypes';
import {SwitchRow} from '../components';

/** The switch for automatic shut-off, in the words of the implement's `type`. */
const ShutoffSwitch = ({type, ...switchProps}) => {
    const {t} = useTranslation();

    return (
        <SwitchRow
            title={t('Off over covered ground')}
            description={t(
                '{{hint}}. This changes the count only: the app controls no machine.',
                {hint: t(IMPLEMENT_TYPES[type].shutoffHint)}
            )}
            {...switchProps}
        />
    );
};

export default ShutoffSwitch;
