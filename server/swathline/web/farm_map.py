"""The values that the farm map template draws."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal, NamedTuple

from swathline.listings.catalog import FarmField
from swathline.listings.fields import JobShape
from swathline.listings.restrictions import Restriction
from swathline.maps.shapes import MapShape, fit_shapes, project_shape_center
from swathline.maps.tiles import Tile, list_tiles
from swathline.maps.viewport import Viewport

MAP_WIDTH = 720
MAP_HEIGHT = 340
# The map's box is taller than its view box on a phone, and wider on paper.
IMAGERY_WIDTH = 1100
IMAGERY_HEIGHT = 620
FILL_RATIO = 0.86
# A shape smaller than this gets a dot, so that it can be seen and tapped.
MINIMUM_SHAPE_SIZE = 8
MAXIMUM_LABEL_LENGTH = 18
MAXIMUM_LABEL_COUNT = 40
# The room that a label takes on a phone, where it is largest against the map.
LABEL_CHARACTER_WIDTH = 12
LABEL_HEIGHT = 26

FeatureKind = Literal["field", "job", "restricted"]


class MapFeature(NamedTuple):
    name: str
    url: str
    kind: FeatureKind
    shape: MapShape


class PositionedFeature(NamedTuple):
    feature: MapFeature
    x: float
    y: float
    scale: float
    size: float

    @property
    def is_below_minimum_size(self) -> bool:
        return self.size < MINIMUM_SHAPE_SIZE


@dataclass(frozen=True)
class MapLabel:
    text: str
    x: float
    y: float

    def intersects(self, other: "MapLabel") -> bool:
        minimum_distance = LABEL_CHARACTER_WIDTH * (len(self.text) + len(other.text)) / 2
        return abs(self.y - other.y) < LABEL_HEIGHT and abs(self.x - other.x) < minimum_distance


@dataclass(frozen=True)
class FarmMap:
    tiles: list[Tile]
    features: list[PositionedFeature]
    labels: list[MapLabel]
    kinds: set[FeatureKind]
    view_box: str = f"{-MAP_WIDTH / 2} {-MAP_HEIGHT / 2} {MAP_WIDTH} {MAP_HEIGHT}"


def list_map_features(
    fields: Iterable[FarmField], jobs: Iterable[JobShape], restrictions: Iterable[Restriction]
) -> list[MapFeature]:
    restricted_ids = {item.job.field_id or item.job.id for item in restrictions}
    return [
        MapFeature(
            job.name,
            f"/backups/{job.id}",
            "restricted" if job.id in restricted_ids else "job",
            job.shape,
        )
        for job in jobs
    ] + [
        MapFeature(
            field.name,
            f"/fields/{field.id}",
            "restricted" if field.id in restricted_ids else "field",
            field.shape,
        )
        for field in fields
        if field.shape
    ]


def build_farm_map(features: list[MapFeature], tile_url: str) -> FarmMap | None:
    if not features:
        return None
    shapes = [feature.shape for feature in features]
    viewport = fit_shapes(shapes, MAP_WIDTH * FILL_RATIO, MAP_HEIGHT * FILL_RATIO)
    # In drawing order: restricted ground lies on top, and a small shape on a large one.
    positioned_features = sorted(
        (position_feature(viewport, feature) for feature in features),
        key=lambda item: (item.feature.kind == "restricted", -item.size),
    )
    return FarmMap(
        tiles=list_tiles(viewport, IMAGERY_WIDTH, IMAGERY_HEIGHT, tile_url),
        features=positioned_features,
        labels=select_labels(positioned_features),
        kinds={feature.kind for feature in features},
    )


def position_feature(viewport: Viewport, feature: MapFeature) -> PositionedFeature:
    shape = feature.shape
    x, y = project_shape_center(viewport, shape)
    size = max(shape["width"], shape["height"]) * viewport.world_size
    scale = shape["scale"] * viewport.world_size
    return PositionedFeature(feature, round(x, 1), round(y, 1), round(scale, 5), size)


def select_labels(features: list[PositionedFeature]) -> list[MapLabel]:
    """Label restricted ground first, then the largest shapes, skipping labels that would touch."""
    by_priority = sorted(features, key=lambda item: (item.feature.kind != "restricted", -item.size))
    if len(features) > MAXIMUM_LABEL_COUNT:
        # Among many shapes, a label above a small one would seem to name its neighbor.
        by_priority = [item for item in by_priority if item.size >= LABEL_HEIGHT]
    labels: list[MapLabel] = []
    for item in by_priority[:MAXIMUM_LABEL_COUNT]:
        label = build_label(item)
        if not any(label.intersects(other) for other in labels):
            labels.append(label)
    return labels


def build_label(item: PositionedFeature) -> MapLabel:
    text = item.feature.name
    if len(text) > MAXIMUM_LABEL_LENGTH:
        text = text[: MAXIMUM_LABEL_LENGTH - 1].rstrip() + "…"
    maximum_x = (MAP_WIDTH - LABEL_CHARACTER_WIDTH * len(text)) / 2
    # A label would hide a shape that is no larger than it, so it goes above.
    y = item.y - (item.size + LABEL_HEIGHT) / 2 if item.size < LABEL_HEIGHT else item.y
    return MapLabel(text, min(max(item.x, -maximum_x), maximum_x), round(y, 1))
