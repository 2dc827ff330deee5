import {Fragment, memo} from 'react';
import {UrlTile} from 'react-native-maps';

// Above the map's highest zoom: iOS requests deeper tiles on dense screens.
const MAXIMUM_TILE_ZOOM = 22;

function getSourceProps({urlTemplate, directory}) {
    if (!directory) {
        return {urlTemplate};
    }
    return {
        tileCachePath: directory,
        // Without offlineMode the library writes responses, including error
        // bodies, into tileCachePath.
        offlineMode: true,
        // Required by the library; never requested in offlineMode.
        urlTemplate: `file://${directory}/{z}/{x}/{y}`
    };
}

const TileLayers = ({layers, replacesBaseMap}) => (
    // A mounted UrlTile ignores changes to its cache props, and iOS stacks
    // tile layers as they are added, so any change remounts them all.
    <Fragment key={JSON.stringify([layers, replacesBaseMap])}>
        {layers.map((layer, index) => (
            <UrlTile
                key={layer.id}
                {...getSourceProps(layer)}
                tileSize={layer.tileSize}
                maximumNativeZ={layer.maximumNativeZoom}
                maximumZ={MAXIMUM_TILE_ZOOM}
                shouldReplaceMapContent={replacesBaseMap && index === 0}
                zIndex={index - layers.length}
            />
        ))}
    </Fragment>
);

export default memo(TileLayers);
