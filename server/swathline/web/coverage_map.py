"""The values that the coverage map template draws."""

import math
from dataclasses import dataclass

from swathline.jobs.job_schemas import Job
from swathline.jobs.track_schemas import MultiPolygon, Outline
from swathline.maps.tiles import Tile, list_tiles
from swathline.maps.viewport import Vertex, Viewport, build_ring_path, fit_viewport
from swathline.web.units import Quantity, UnitSystem

MAP_WIDTH = 1000
MAP_HEIGHT = 880
# Beside a long list of details the map grows taller than its view box.
IMAGERY_HEIGHT = 1200
COVERAGE_FILL_RATIO = 0.82
MAXIMUM_SCALE_WIDTH = MAP_WIDTH / 4
SCALE_STEPS = (1, 2, 5)
CIRCLE_EDGE_COUNT = 180


@dataclass(frozen=True)
class ScaleBar:
    length: Quantity
    width_percent: float


@dataclass(frozen=True)
class LineShape:
    kind: str
    positions: list[tuple[float, float]]


@dataclass(frozen=True)
class GuidanceLayer:
    path: str
    label: str


@dataclass(frozen=True)
class CoverageMap:
    viewport: Viewport
    tiles: list[Tile]
    paths_by_layer: dict[str, str]
    guidance: GuidanceLayer | None
    scale_bar: ScaleBar
    view_box: str = f"{-MAP_WIDTH / 2} {-MAP_HEIGHT / 2} {MAP_WIDTH} {MAP_HEIGHT}"


def build_coverage_map(
    outline: Outline, line: LineShape | None, units: UnitSystem, tile_url: str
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
        guidance=build_guidance_layer(viewport, line) if line else None,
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


def find_line_shape(job: Job) -> LineShape | None:
    """Return the job's line without its shift. Boundary laps have no shape of their own."""
    if job.guidance and job.guidance.line.positions:
        return LineShape(job.guidance.line.kind, job.guidance.line.positions)
    if job.guidance_line:
        ends = (job.guidance_line.a, job.guidance_line.b)
        return LineShape("straight", [(end.lon, end.lat) for end in ends])
    return None


def build_guidance_layer(viewport: Viewport, line: LineShape) -> GuidanceLayer:
    vertices = [viewport.project_position(lon, lat) for lon, lat in line.positions]
    if line.kind == "circle":
        vertices = list_circle_vertices(vertices[0], math.dist(*vertices))
    return GuidanceLayer(
        path="M" + " ".join(f"{x:.1f},{y:.1f}" for x, y in vertices),
        label="A-B line" if line.kind == "straight" else "Guidance line",
    )


def list_circle_vertices(center: Vertex, radius: float) -> list[Vertex]:
    angles = (math.tau * index / CIRCLE_EDGE_COUNT for index in range(CIRCLE_EDGE_COUNT + 1))
    x, y = center
    return [(x + radius * math.cos(angle), y + radius * math.sin(angle)) for angle in angles]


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
