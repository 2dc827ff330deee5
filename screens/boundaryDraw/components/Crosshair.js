import React, {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {getDistanceM} from '../../../geometry/measure';
import useUnits from '../../../hooks/useUnits';
import {joinQuantity} from '../../../utils/format';
import {palette, spacing} from '../../components';
import MapChip, {MapChipText} from '../../map/MapChip';
import {getSmallLengthQuantity} from '../../../utils/getSmallLengthQuantity';

const SIZE = 56;
const PATH = 'M28 3V21M28 35V53M3 28H21M35 28H53M28 28h0.01';

/** Marks the map's center, with its distance from the last or the moving vertex. */
const Crosshair = ({drawing: {openShape, movingVertex}, centerState}) => {
    const units = useUnits();
    const {center} = useSyncExternalStore(
        centerState.subscribe,
        centerState.getState
    );
    const origin = movingVertex?.position ?? openShape?.positions.at(-1);
    const distanceM = origin
        ? getDistanceM(center, {lon: origin[0], lat: origin[1]})
        : 0;

    return (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
            <Svg aria-hidden width={SIZE} height={SIZE} strokeLinecap="round">
                <Path d={PATH} stroke={palette.text} strokeWidth={6} />
                <Path d={PATH} stroke={palette.card} strokeWidth={3} />
            </Svg>
            {distanceM >= 0.1 && (
                <MapChip style={styles.distance}>
                    <MapChipText>
                        {joinQuantity(getSmallLengthQuantity(distanceM, units))}
                    </MapChipText>
                </MapChip>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none'
    },
    distance: {
        position: 'absolute',
        top: '50%',
        marginTop: SIZE / 2 + spacing.xs
    }
});

export default Crosshair;
