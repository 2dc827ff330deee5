import React from 'react';
import {useTranslation} from 'react-i18next';

import MapboxAttribution from './MapboxAttribution';
import MapCaption from '../MapCaption';

/** The credit that the `provider` of a map source requires. */
const MapAttribution = ({provider, padding}) => {
    const {t} = useTranslation();

    if (provider === null) {
        return null;
    }
    return provider === 'government' ? (
        <MapCaption text={t('Imagery: USGS, USDA')} padding={padding} />
    ) : (
        <MapboxAttribution
            hasImagery={provider === 'mapboxImagery'}
            padding={padding}
        />
    );
};

export default MapAttribution;
