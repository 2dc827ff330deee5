import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {palette} from '../../../components';
import MapButton from './MapButton';
import MapButtonGroup from './MapButtonGroup';

/** Switches between north-up and heading-up, or recenters a map that was moved. */
const FollowButton = ({camera}) => {
    const {t} = useTranslation();

    if (!camera.isFollowing) {
        return (
            <MapButtonGroup style={styles.highlighted}>
                <MapButton
                    icon="crosshairs-gps"
                    label={t('Recenter')}
                    caption={t('Center')}
                    color={palette.text}
                    onPress={camera.recenter}
                />
            </MapButtonGroup>
        );
    }
    return (
        <MapButtonGroup>
            <MapButton
                role="switch"
                aria-checked={camera.isHeadingUp}
                label={t('Heading up')}
                icon={camera.isHeadingUp ? 'navigation' : 'compass-outline'}
                caption={camera.isHeadingUp ? t('Ahead') : t('North')}
                onPress={camera.toggleHeadingUp}
            />
        </MapButtonGroup>
    );
};

const styles = StyleSheet.create({
    highlighted: {backgroundColor: palette.card}
});

export default FollowButton;
