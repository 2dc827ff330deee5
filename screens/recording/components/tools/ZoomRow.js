import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Button, spacing} from '../../../components';

/** A pinch does not work in gloves. */
const ZoomRow = ({camera}) => {
    const {t} = useTranslation();

    return (
        <View style={styles.row}>
            <Button
                isRepeatable
                variant="neutral"
                icon="minus"
                label={t('Zoom out')}
                isDisabled={!camera.canZoomOut}
                onPress={() => camera.changeZoom(-1)}
                style={styles.button}
            />
            <Button
                isRepeatable
                variant="neutral"
                icon="plus"
                label={t('Zoom in')}
                isDisabled={!camera.canZoomIn}
                onPress={() => camera.changeZoom(1)}
                style={styles.button}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    button: {flex: 1}
});

export default ZoomRow;
