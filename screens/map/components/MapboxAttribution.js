import React, {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import useOpenUrl from '../../../hooks/useOpenUrl';
import {BottomSheet, Icon, ListRow, palette, Touchable} from '../../components';
import MapboxLogo from './MapboxLogo';
import MapCaption from '../MapCaption';

const MAP_CREDITS = [
    {label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/'},
    {label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright'}
];
const IMAGERY_CREDIT = {label: '© Maxar', url: 'https://www.maxar.com/'};
const FEEDBACK_LINK = {
    label: 'Improve this map',
    url: 'https://www.mapbox.com/map-feedback/'
};
const CREDITS_WIDTH = 304;

/**
 * Mapbox's logo and credits. The links are in a sheet, so that an accidental
 * tap keeps the app in front.
 */
const MapboxAttribution = ({hasImagery, padding}) => {
    const {t} = useTranslation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const openUrl = useOpenUrl();
    const credits = hasImagery ? [...MAP_CREDITS, IMAGERY_CREDIT] : MAP_CREDITS;

    return (
        <>
            <Touchable
                label={t('Map credits')}
                onPress={() => setIsSheetVisible(true)}
                style={[
                    styles.credits,
                    {right: padding.right, bottom: padding.bottom}
                ]}>
                <MapboxLogo />
                <MapCaption text={credits.map(({label}) => label).join(' ')} />
            </Touchable>
            <BottomSheet
                isFlush
                isVisible={isSheetVisible}
                title={t('Map credits')}
                onClose={() => setIsSheetVisible(false)}>
                {[...credits, FEEDBACK_LINK].map(({label, url}) => (
                    <ListRow
                        key={url}
                        role="link"
                        title={t(label)}
                        trailing={
                            <Icon
                                name="open-in-new"
                                color={palette.secondaryText}
                            />
                        }
                        onPress={() => openUrl(url)}
                    />
                ))}
            </BottomSheet>
        </>
    );
};

const styles = StyleSheet.create({
    credits: {
        position: 'absolute',
        width: CREDITS_WIDTH,
        justifyContent: 'flex-end'
    }
});

export default MapboxAttribution;
