"""The values that the coverage map template draws."""

import math
from dataclasses import dataclass

from swathline.jobs.job_schemas import GuidanceLine
from swathline.jobs.track_schemas import MultiPolygon, Outline
from swathline.maps.tiles import Tile, list_tiles
from swathline.maps.viewport import Viewport, build_ring_path, fit_viewport
from swathline.web.units import Quantity, UnitSystem

MAP_WIDTH = 1000
MAP_HEIGHT = 880
# Beside a long list of details the map grows taller than its view box.
IMAGERY_HEIGHT = 1200
COVERAGE_FILL_RATIO = 0.82
MAXIMUM_SCALE_WIDTH = MAP_WIDTH / 4
SCALE_STEPS = (1, 2, 5)


@dataclass(frozen=True)
class ScaleBar:
    length: Quantity
    width_percent: float


@dataclass(frozen=True)
class CoverageMap:
    viewport: Viewport
    tiles: list[Tile]
    paths_by_layer: dict[str, str]
    guidance_path: str | None
    scale_bar: ScaleBar
    view_box: str = f"{-MAP_WIDTH / 2} {-MAP_HEIGHT / 2} {MAP_WIDTH} {MAP_HEIGHT}"


def build_coverage_map(
    outline: Outline, guidance_line: GuidanceLine | None, units: UnitSystem, tile_url: str
) -> CoverageMap | None:
    # A trip far from the field would shrink it, so the ground outside does not widen the view.
    framed_polygons = (outline.covered or outline.outside or []) + (outline.boundary or [])
    if not framed_polygons:
        return None
    viewport = fit_viewport(
        framed_polygons, MAP_WIDTH * COVERAGE_FILL_RATIO, MAP_HEIGHT * COVERAGE_FILL_RATIO
    )
    return CoverageMap(
        viewport=viewport,
        tiles=list_tiles(viewport, MAP_WIDTH, IMAGERY_HEIGHT, tile_url),
        paths_by_layer=build_layer_paths(viewport, outline),
        guidance_path=build_guidance_path(viewport, guidance_line) if guidance_line else None,
        scale_bar=build_scale_bar(viewport, units),
    )


def build_layer_paths(viewport: Viewport, outline: Outline) -> dict[str, str]:
    """Return the path of each layer, bottom first; that of an empty layer is empty."""
    paths = {layer: build_layer_path(viewport, polygons or []) for layer, polygons in outline}
    # Under the even-odd rule, the covered ground is a hole in the field.
    remaining_path = paths["boundary"] and paths["boundary"] + paths["covered"]
    return {"remaining": remaining_path, **paths}


def build_layer_path(viewport: Viewport, polygons: MultiPolygon) -> str:
    return "".join(build_ring_path(viewport, ring) for rings in polygons for ring in rings)


def build_guidance_path(viewport: Viewport, line: GuidanceLine) -> str:
    """Draw the line from A to B as it was set, without its drift shift."""
    ends = (viewport.project_position(end.lon, end.lat) for end in (line.a, line.b))
    return "M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in ends)


def build_scale_bar(viewport: Viewport, units: UnitSystem) -> ScaleBar:
    """Choose the longest bar of 1, 2 or 5 times a power of ten that fits."""
    maximum_length_m = MAXIMUM_SCALE_WIDTH * viewport.get_meters_per_unit()
    is_long = units.distance.convert_from_base(maximum_length_m) >= 1
    unit = units.distance if is_long else units.length
    maximum_length = unit.convert_from_base(maximum_length_m)
    magnitude = 10 ** math.floor(math.log10(maximum_length))
    length = magnitude * max(step for step in SCALE_STEPS if step * magnitude <= maximum_length)
    return ScaleBar(
        length=unit.format_value(length * unit.base_units_per_unit),
        width_percent=100 * length / maximum_length * MAXIMUM_SCALE_WIDTH / MAP_WIDTH,
    )
