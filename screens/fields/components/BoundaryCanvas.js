import React, {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {palette} from '../../components';
import AerialBackdrop from '../../map/AerialBackdrop';

/** Imagery with boundaries on it. The paths are in pixels from the center; `restrictedPath` is amber. */
const BoundaryCanvas = ({camera, size, path, dimmedPath, restrictedPath}) => (
    <>
        <AerialBackdrop camera={camera} size={size} />
        <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
            <G
                transform={`translate(${size.width / 2} ${size.height / 2})`}
                fillRule="evenodd"
                strokeWidth={2}
                strokeLinejoin="round">
                {path ? (
                    <Path
                        testID="boundaries"
                        d={path}
                        fill={palette.boundary}
                        fillOpacity={0.18}
                        stroke={palette.boundary}
                    />
                ) : null}
                {dimmedPath ? (
                    <Path
                        testID="dimmed-boundaries"
                        d={dimmedPath}
                        fill={palette.scrim}
                        stroke={palette.overlaySecondaryText}
                        strokeDasharray="4 4"
                    />
                ) : null}
                {restrictedPath ? (
                    <Path
                        testID="restricted-boundaries"
                        d={restrictedPath}
                        fill={palette.warning}
                        fillOpacity={0.6}
                        stroke={palette.warning}
                    />
                ) : null}
            </G>
        </Svg>
    </>
);

export default memo(BoundaryCanvas);
