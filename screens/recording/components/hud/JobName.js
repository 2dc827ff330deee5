import React from 'react';
import {StyleSheet} from 'react-native';

import {palette} from '../../../components';
import OverlayText from '../../../map/OverlayText';

const JobName = ({name, lineCount = 1}) => (
    <OverlayText
        role="heading"
        color={palette.overlaySecondaryText}
        numberOfLines={lineCount}
        style={styles.name}>
        {name}
    </OverlayText>
);

const styles = StyleSheet.create({name: {flex: 1}});

export default JobName;
