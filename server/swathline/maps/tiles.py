import math
from dataclasses import dataclass

from swathline.maps.viewport import Viewport

TILE_SIZE_PX = 256
# The government imagery has no tiles above this zoom.
MAXIMUM_ZOOM = 16


@dataclass(frozen=True)
class Tile:
    url: str
    x: float
    y: float
    size: float


def list_tiles(viewport: Viewport, width: int, height: int, url_template: str) -> list[Tile]:
    """List the tiles that fill a view of `width` by `height` around the viewport's center."""
    zoom = min(max(round(math.log2(viewport.world_size / TILE_SIZE_PX)), 0), MAXIMUM_ZOOM)
    tiles_per_side = 2**zoom
    size = viewport.world_size / tiles_per_side
    center_x, center_y = (value * viewport.world_size for value in viewport.world_center)
    return [
        Tile(
            url=url_template.format(z=zoom, x=column % tiles_per_side, y=row),
            x=column * size - center_x,
            y=row * size - center_y,
            size=size,
        )
        for row in get_index_range(center_y, height, size)
        if 0 <= row < tiles_per_side
        for column in get_index_range(center_x, width, size)
    ]


def get_index_range(center: float, extent: float, tile_size: float) -> range:
    return range(
        math.floor((center - extent / 2) / tile_size), math.ceil((center + extent / 2) / tile_size)
    )
