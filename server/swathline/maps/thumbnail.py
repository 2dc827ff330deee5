from swathline.jobs.track_schemas import MultiPolygon, Ring
from swathline.maps.viewport import Vertex, build_polygon_path, fit_viewport

THUMBNAIL_SIZE = 100
MAXIMUM_VERTEX_COUNT = 480
# A longer ring is sampled first, which bounds the time that an upload spends here.
MAXIMUM_RING_LENGTH = 5000
# In square units of the thumbnail; a smaller triangle is invisible at the size of a list row.
MINIMUM_TRIANGLE_AREA = 0.25


def build_thumbnail_path(polygons: MultiPolygon) -> str:
    """Return a short SVG path for the even-odd rule, in a square of side 100 around the origin."""
    if not polygons:
        return ""
    viewport = fit_viewport(polygons, THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    rings = [
        [viewport.project_position(lon, lat) for lon, lat in sample_ring(ring)]
        for polygon in polygons
        for ring in polygon
    ]
    minimum_area = MINIMUM_TRIANGLE_AREA
    while sum(map(len, rings)) > MAXIMUM_VERTEX_COUNT:
        simplified_rings = (simplify_ring(ring, minimum_area) for ring in rings)
        rings = [ring for ring in simplified_rings if len(ring) >= 3]
        minimum_area *= 2
    return "".join(map(build_polygon_path, rings))


def sample_ring(ring: Ring) -> Ring:
    return ring[: -1 : len(ring) // MAXIMUM_RING_LENGTH + 1]


def simplify_ring(ring: list[Vertex], minimum_area: float) -> list[Vertex]:
    """Drop each vertex whose triangle with its neighbors is smaller than `minimum_area`."""
    kept_vertices = ring[:1]
    for (x, y), (next_x, next_y) in zip(ring[1:], [*ring[2:], ring[0]], strict=True):
        last_x, last_y = kept_vertices[-1]
        area = abs((x - last_x) * (next_y - last_y) - (y - last_y) * (next_x - last_x)) / 2
        if area >= minimum_area:
            kept_vertices.append((x, y))
    return kept_vertices
