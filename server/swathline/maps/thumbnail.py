import heapq

from swathline.jobs.track_schemas import MultiPolygon
from swathline.maps.viewport import build_ring_path, fit_viewport

THUMBNAIL_SIZE = 100
MAXIMUM_RING_COUNT = 40
MAXIMUM_VERTEX_COUNT = 400


def build_thumbnail_path(polygons: MultiPolygon) -> str:
    """Return a short SVG path of the outer rings, in a square of side 100 around the origin."""
    if not polygons:
        return ""
    viewport = fit_viewport(polygons, THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    rings = heapq.nlargest(MAXIMUM_RING_COUNT, (polygon[0] for polygon in polygons), key=len)
    stride = sum(map(len, rings)) // MAXIMUM_VERTEX_COUNT + 1
    return "".join(build_ring_path(viewport, [*ring[:-1:stride], ring[0]]) for ring in rings)
