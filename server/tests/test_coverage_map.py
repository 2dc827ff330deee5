import random

import pytest

from dev.sample_jobs import generate_strip
from swathline.jobs.track_schemas import Outline
from swathline.maps.thumbnail import build_thumbnail_path
from swathline.web.coverage_map import MAP_HEIGHT, MAP_WIDTH, build_coverage_map
from swathline.web.units import UNIT_SYSTEMS


def build_rectangle(west, south, east, north):
    return [[(west, south), (east, south), (east, north), (west, north), (west, south)]]


def build_map(*polygons):
    outline = Outline(covered=polygons, overlap=[], missed=[])
    return build_coverage_map(outline, None, UNIT_SYSTEMS["hectares"], "{z}/{y}/{x}")


def test_center_tile_has_the_standard_web_mercator_index():
    # By the slippy map formulas, 42.03 N 93.617 W lies at x 15725.55, y 24320.73 of zoom 16.
    tiles = build_map(build_rectangle(-93.618, 42.029, -93.616, 42.031)).tiles
    center_tile = next(t for t in tiles if -t.size < t.x <= 0 and -t.size < t.y <= 0)
    assert center_tile.url == "16/24320/15725"


@pytest.mark.parametrize("size_deg", [0, 0.001, 0.02, 1])
def test_tiles_fill_the_view(size_deg):
    tiles = build_map(build_rectangle(10, 50, 10 + size_deg, 50 + size_deg)).tiles
    first_tile, last_tile = tiles[0], tiles[-1]
    assert first_tile.x <= -MAP_WIDTH / 2 < MAP_WIDTH / 2 <= last_tile.x + last_tile.size
    assert first_tile.y <= -MAP_HEIGHT / 2 < MAP_HEIGHT / 2 <= last_tile.y + last_tile.size


def test_scale_bar_matches_the_ground_distance():
    # 0.02 degrees of longitude at 60 N are 1,116 m on WGS 84.
    coverage_map = build_map(build_rectangle(10, 59.999, 10.02, 60.001))
    field_width = 2 * coverage_map.viewport.project_position(10.02, 60)[0]
    bar_width = coverage_map.scale_bar.width_percent / 100 * MAP_WIDTH
    assert (coverage_map.scale_bar.length.value, coverage_map.scale_bar.length.unit) == ("200", "m")
    assert 1116 * bar_width / field_width == pytest.approx(200, rel=0.005)


def test_field_on_the_antimeridian_is_drawn_in_one_piece():
    coverage_map = build_map(build_rectangle(179.995, -17, -179.995, -16.999))
    assert coverage_map.paths_by_layer["covered"].startswith("M-410.0,")


@pytest.mark.parametrize("bounds", [(0, 90, 0, 90), (-90, -90, 89, 90), (360, -90, 360, -89)])
def test_extreme_outline_needs_few_tiles(bounds):
    assert 0 < len(build_map(build_rectangle(*bounds)).tiles) <= 56


def test_thumbnail_of_a_large_outline_is_short():
    ring = [(index * 1e-6, index % 2 * 1e-3) for index in range(50_000)]
    assert 0 < len(build_thumbnail_path([[ring]] * 3)) < 6000


def test_thumbnail_keeps_the_unsprayed_strips_of_a_noisy_field():
    rng = random.Random(1)
    [boundary] = generate_strip(0, 800, 2000, rng)
    holes = [generate_strip(20 + index * 40, 20, 400, rng)[0] for index in range(19)]
    assert build_thumbnail_path([[boundary, *holes]]).count("M") == 20
