import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {Icon, palette, radii, sizes} from '../../components';

const BOX_SIZE = 72;
const SHAPE_SIZE = 56;

/** The shape of the covered ground, or the implement's icon before there is one. */
const JobThumbnail = ({job}) => (
    <View aria-hidden style={styles.box}>
        {job.thumbnailPath ? (
            <Svg width={SHAPE_SIZE} height={SHAPE_SIZE} viewBox="-2 -2 104 104">
                <Path
                    d={job.thumbnailPath}
                    fillRule="evenodd"
                    fill={palette.primary}
                    fillOpacity={0.45}
                    stroke={palette.primary}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
            </Svg>
        ) : (
            <Icon
                name={IMPLEMENT_TYPES[job.implementType].icon}
                size={sizes.largeIcon}
                color={palette.primary}
            />
        )}
    </View>
);

const styles = StyleSheet.create({
    box: {
        width: BOX_SIZE,
        height: BOX_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.sm,
        backgroundColor: palette.primaryTint
    }
});

export default JobThumbnail;
