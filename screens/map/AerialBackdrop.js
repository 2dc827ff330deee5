import React, {useEffect, useMemo, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {projectToPixels, TILE_SIZE_PX} from '../../geometry/mercator';
import {formatTileUrl} from '../../geometry/tiles';
import useAdapters from '../../hooks/useAdapters';
import useServices from '../../hooks/useServices';
import {selectIsOnline} from '../../reducers/connectivity_reducer';
import {selectOfflineAreas} from '../../reducers/offline_maps_reducer';
import {logError} from '../../utils/logError';
import {AERIAL_MAXIMUM_ZOOM, getSavedTopZooms} from './mapSource';
import MapAttribution from './components/MapAttribution';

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

const getTileZoom = (camera, topZoom) =>
    Math.min(Math.ceil(camera.zoom), topZoom);

function listTiles(camera, {width, height}, zoom) {
    const tileSizePx = TILE_SIZE_PX * 2 ** (camera.zoom - zoom);
    const center = projectToPixels(camera, camera.zoom);

    return listSpans(center.y, height, tileSizePx).flatMap(row =>
        listSpans(center.x, width, tileSizePx).map(column => ({
            key: `${zoom}/${column.index}/${row.index}`,
            tile: {zoom, x: column.index, y: row.index},
            frame: {
                left: column.start,
                top: row.start,
                width: column.length,
                height: row.length
            }
        }))
    );
}

/** The saved tiles in view, each with its `uri`, the sharpest last. Null until they are read. */
function useSavedTiles(camera, size) {
    const {offlineMaps} = useServices();
    const topZooms = useSelector(
        state => getSavedTopZooms(selectOfflineAreas(state)),
        shallowEqual
    );
    const candidates = useMemo(
        () =>
            [
                ...new Set(topZooms.map(zoom => getTileZoom(camera, zoom)))
            ].flatMap(zoom => listTiles(camera, size, zoom)),
        [camera, size, topZooms]
    );
    const [result, setResult] = useState(null);

    useEffect(() => {
        if (candidates.length === 0) {
            return undefined;
        }
        let isCurrent = true;
        Promise.all(candidates.map(({tile}) => offlineMaps.findTileUri(tile)))
            .catch(error => {
                logError('Reading saved tiles failed', error);
                return [];
            })
            .then(uris => isCurrent && setResult({candidates, uris}));
        return () => {
            isCurrent = false;
        };
    }, [offlineMaps, candidates]);

    if (candidates.length > 0 && result?.candidates !== candidates) {
        return null;
    }
    return candidates
        .map((candidate, index) => ({...candidate, uri: result.uris[index]}))
        .filter(({uri}) => uri);
}

/**
 * Government imagery behind a static map: saved tiles, and the network's where
 * no tile of their zoom is saved. Where there is neither, the ground shows.
 */
const AerialBackdrop = ({camera, size}) => {
    const {configuration} = useAdapters();
    const isOnline = useSelector(selectIsOnline);
    const savedTiles = useSavedTiles(camera, size);
    const [hasImagery, setHasImagery] = useState(false);

    if (!savedTiles) {
        return null;
    }
    const networkTiles =
        isOnline || hasImagery
            ? listTiles(camera, size, getTileZoom(camera, AERIAL_MAXIMUM_ZOOM))
                  .filter(
                      ({key}) => !savedTiles.some(saved => saved.key === key)
                  )
                  .map(entry => ({
                      ...entry,
                      uri: formatTileUrl(
                          configuration.aerialTileUrl,
                          entry.tile
                      )
                  }))
            : [];
    return (
        <>
            {[...savedTiles, ...networkTiles].map(({key, uri, frame}) => (
                <Image
                    key={key}
                    aria-hidden
                    testID="aerial-tile"
                    source={{uri}}
                    resizeMode="stretch"
                    style={[styles.tile, frame]}
                    onLoad={() => setHasImagery(true)}
                />
            ))}
            <MapAttribution provider={hasImagery ? 'government' : null} />
        </>
    );
};

const styles = StyleSheet.create({tile: {position: 'absolute'}});

export default AerialBackdrop;
