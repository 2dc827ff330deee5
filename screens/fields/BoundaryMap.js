import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getBounds} from '../../geometry/measure';
import {getMetersPerPixel} from '../../geometry/mercator';
import useViewSize from '../../hooks/useViewSize';
import {palette, spacing} from '../components';
import FlagSymbol, {FLAG_SYMBOL_SIZE} from './components/FlagSymbol';
import BoundaryCanvas from './components/BoundaryCanvas';
import PositionDot from './components/PositionDot';
import useAccuratePosition from './hooks/useAccuratePosition';
import {fitFields} from './mapLayout';
import ScaleBar from '../map/ScaleBar';
import {buildRingsPath, createPixelProjection} from '../map/svgPaths';

const getFlagPosition = ({lat, lon}) => [lon, lat];

function layOutMap(boundary, flags, size) {
    // A flag can lie outside the boundary, such as a rock at the gate.
    const bounds = getBounds([boundary, flags.map(getFlagPosition)]);
    const camera = fitFields([{bounds}], size);
    const projectPosition = createPixelProjection(camera);
    return {
        camera,
        projectPosition,
        path: buildRingsPath(boundary.flat(), projectPosition)
    };
}

/** A static map of one field and its flags, which are numbered when `hasFlagNumbers`. */
const BoundaryMap = ({field, flags, isRestricted, hasFlagNumbers}) => {
    const {t} = useTranslation();
    const position = useAccuratePosition();
    const [size, handleLayout] = useViewSize();
    const map = useMemo(
        () => size && layOutMap(field.boundary, flags, size),
        [field.boundary, flags, size]
    );

    const renderFlag = (flag, index) => {
        const {x, y} = map.projectPosition(getFlagPosition(flag));
        return (
            <FlagSymbol
                key={flag.id}
                type={flag.type}
                number={hasFlagNumbers ? index + 1 : null}
                style={[
                    styles.flag,
                    {
                        left: (size.width - FLAG_SYMBOL_SIZE) / 2 + x,
                        top: (size.height - FLAG_SYMBOL_SIZE) / 2 + y
                    }
                ]}
            />
        );
    };

    return (
        <View
            accessible
            role="img"
            aria-label={t('Map of {{name}}', {name: field.name})}
            style={styles.ground}
            onLayout={handleLayout}>
            {map && (
                <>
                    <BoundaryCanvas
                        camera={map.camera}
                        size={size}
                        path={isRestricted ? null : map.path}
                        restrictedPath={isRestricted ? map.path : null}
                    />
                    <ScaleBar
                        isStacked
                        metersPerPixel={getMetersPerPixel(
                            map.camera.lat,
                            map.camera.zoom
                        )}
                        style={styles.scaleBar}
                    />
                    {position && (
                        <PositionDot
                            position={position}
                            camera={map.camera}
                            size={size}
                        />
                    )}
                    {flags.map(renderFlag)}
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    ground: {flex: 1, backgroundColor: palette.mapGround, overflow: 'hidden'},
    scaleBar: {position: 'absolute', top: spacing.sm, left: spacing.sm},
    flag: {position: 'absolute'}
});

export default BoundaryMap;
