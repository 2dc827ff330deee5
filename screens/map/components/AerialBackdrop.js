import React, {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {projectToPixels, TILE_SIZE_PX} from '../../../geometry/mercator';
import {formatTileUrl} from '../../../geometry/tiles';
import useAdapters from '../../../hooks/useAdapters';
import {selectIsOnline} from '../../../reducers/connectivity_reducer';
import {AERIAL_MAXIMUM_ZOOM} from '../mapSource';
import MapAttribution from './MapAttribution';

/** The tiles along one axis. Rounded edges leave no seam between neighbors. */
function listSpans(centerPx, lengthPx, tileSizePx) {
    const startPx = centerPx - lengthPx / 2;
    const firstIndex = Math.floor(startPx / tileSizePx);
    const lastIndex = Math.floor((startPx + lengthPx) / tileSizePx);
    const getEdge = index => Math.round(index * tileSizePx - startPx);

    return Array.from({length: lastIndex - firstIndex + 1}, (_, offset) => {
        const index = firstIndex + offset;
        const start = getEdge(index);
        return {index, start, length: getEdge(index + 1) - start};
    });
}

function listTiles(camera, {width, height}, urlTemplate) {
    const zoom = Math.min(Math.ceil(camera.zoom), AERIAL_MAXIMUM_ZOOM);
    const tileSizePx = TILE_SIZE_PX * 2 ** (camera.zoom - zoom);
    const center = projectToPixels(camera, camera.zoom);

    return listSpans(center.y, height, tileSizePx).flatMap(row =>
        listSpans(center.x, width, tileSizePx).map(column => ({
            uri: formatTileUrl(urlTemplate, {
                zoom,
                x: column.index,
                y: row.index
            }),
            frame: {
                left: column.start,
                top: row.start,
                width: column.length,
                height: row.length
            }
        }))
    );
}

/** Government imagery behind a static map. Where there is none, the ground shows. */
const AerialBackdrop = ({camera, size}) => {
    const {configuration} = useAdapters();
    const isOnline = useSelector(selectIsOnline);
    const [hasImagery, setHasImagery] = useState(false);

    if (!isOnline && !hasImagery) {
        return null;
    }
    return (
        <>
            {listTiles(camera, size, configuration.aerialTileUrl).map(
                ({uri, frame}) => (
                    <Image
                        key={uri}
                        aria-hidden
                        testID="aerial-tile"
                        source={{uri}}
                        resizeMode="stretch"
                        style={[styles.tile, frame]}
                        onLoad={() => setHasImagery(true)}
                    />
                )
            )}
            <MapAttribution provider={hasImagery ? 'government' : null} />
        </>
    );
};

const styles = StyleSheet.create({tile: {position: 'absolute'}});

export default AerialBackdrop;
