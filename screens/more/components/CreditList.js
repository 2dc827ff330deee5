import React, {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {Card, Divider, Icon, ListRow, palette} from '../../components';
import useOpenUrl from '../../../hooks/useOpenUrl';

const MAPBOX_CREDIT = {
    icon: 'map-outline',
    title: 'Maps',
    description: '© Mapbox, © OpenStreetMap, © Maxar',
    url: 'https://www.mapbox.com/about/maps/'
};
const CREDITS = [
    {
        icon: 'satellite-variant',
        title: 'Aerial imagery',
        description: 'USGS The National Map and USDA',
        url: 'https://www.usgs.gov/programs/national-geospatial-program/national-map'
    },
    {
        icon: 'weather-windy',
        title: 'Weather',
        description: 'Forecasts from MET Norway',
        url: 'https://api.met.no/doc/License'
    },
    {
        icon: 'format-font',
        title: 'Typefaces',
        description: 'Poppins and Noto Sans, SIL Open Font License',
        url: 'https://openfontlicense.org'
    },
    {
        icon: 'shape-outline',
        title: 'Icons',
        description: 'Material Design Icons by Pictogrammers',
        url: 'https://pictogrammers.com/library/mdi/'
    }
];

const CreditList = () => {
    const {t} = useTranslation();
    const {mapboxToken} = useAdapters().configuration;
    const openUrl = useOpenUrl();
    const credits = mapboxToken ? [MAPBOX_CREDIT, ...CREDITS] : CREDITS;

    return (
        <Card isFlush>
            {credits.map(({icon, title, description, url}, index) => (
                <Fragment key={title}>
                    {index > 0 && <Divider />}
                    <ListRow
                        role="link"
                        icon={icon}
                        title={t(title)}
                        description={t(description)}
                        trailing={
                            <Icon
                                name="open-in-new"
                                color={palette.secondaryText}
                            />
                        }
                        onPress={() => openUrl(url)}
                    />
                </Fragment>
            ))}
        </Card>
    );
};

export default CreditList;
