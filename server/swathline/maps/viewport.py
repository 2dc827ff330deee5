"""Web Mercator projection of an outline into SVG coordinates."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from swathline.jobs.track_schemas import MultiPolygon, Ring

MAXIMUM_MERCATOR_LATITUDE = 85.0511
EQUATOR_LENGTH_M = 40_075_016.686
# About 120 m at the equator; it bounds the magnification of a tiny or degenerate outline.
MINIMUM_EXTENT = 3e-6

Vertex = tuple[float, float]
# The left, top, right and bottom in a world of side 1.
WorldBox = tuple[float, float, float, float]


def project_to_world(lon: float, lat: float, reference_lon: float) -> tuple[float, float]:
    """Project into a world of side 1, on the same side of the antimeridian as `reference_lon`."""
    unwrapped_lon = reference_lon + math.remainder(lon - reference_lon, 360)
    bounded_lat = min(max(lat, -MAXIMUM_MERCATOR_LATITUDE), MAXIMUM_MERCATOR_LATITUDE)
    mercator_y = math.asinh(math.tan(math.radians(bounded_lat)))
    return unwrapped_lon / 360 + 0.5, 0.5 - mercator_y / math.tau


def unproject_from_world(x: float, y: float) -> tuple[float, float]:
    lat = math.degrees(math.atan(math.sinh((0.5 - y) * math.tau)))
    return math.remainder((x - 0.5) * 360, 360), lat


@dataclass(frozen=True)
class Viewport:
    """A view whose center is the origin of the SVG coordinates."""

    center_lon: float
    center_lat: float
    world_size: float

    @cached_property
    def world_center(self) -> tuple[float, float]:
        return project_to_world(self.center_lon, self.center_lat, self.center_lon)

    def project_position(self, lon: float, lat: float) -> tuple[float, float]:
        center_x, center_y = self.world_center
        x, y = project_to_world(lon, lat, self.center_lon)
        return (x - center_x) * self.world_size, (y - center_y) * self.world_size

    def get_meters_per_unit(self) -> float:
        return EQUATOR_LENGTH_M * math.cos(math.radians(self.center_lat)) / self.world_size


def get_world_box(polygons: MultiPolygon) -> WorldBox:
    reference_lon = polygons[0][0][0][0]
    lons = [math.remainder(lon - reference_lon, 360) for rings in polygons for lon, _ in rings[0]]
    lats = [lat for rings in polygons for _, lat in rings[0]]
    left, top = project_to_world(reference_lon + min(lons), max(lats), reference_lon)
    right, bottom = project_to_world(reference_lon + max(lons), min(lats), reference_lon)
    return left, top, right, bottom


def fit_world_box(box: WorldBox, width: float, height: float) -> Viewport:
    left, top, right, bottom = box
    return Viewport(
        *unproject_from_world((left + right) / 2, (top + bottom) / 2),
        world_size=min(
            width / max(right - left, MINIMUM_EXTENT), height / max(bottom - top, MINIMUM_EXTENT)
        ),
    )


def fit_viewport(polygons: MultiPolygon, width: float, height: float) -> Viewport:
    """Return the viewport in which `polygons`, which is not empty, fills `width` or `height`."""
    return fit_world_box(get_world_box(polygons), width, height)


def build_ring_path(viewport: Viewport, ring: Ring) -> str:
    return build_polygon_path(viewport.project_position(lon, lat) for lon, lat in ring[:-1])


def build_polygon_path(vertices: Iterable[Vertex]) -> str:
    return "M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in vertices) + "Z"
