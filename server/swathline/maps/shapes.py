"""Outlines that are projected once, when stored, and that a map then only moves and scales."""

import math
from typing import TypedDict

from swathline.jobs.track_schemas import MultiPolygon
from swathline.maps.thumbnail import THUMBNAIL_SIZE, build_thumbnail_path
from swathline.maps.viewport import (
    Viewport,
    fit_world_box,
    get_world_box,
    unproject_from_world,
)


class MapShape(TypedDict):
    """A thumbnail's `path`, with its center and extent in a Web Mercator world of side 1."""

    path: str
    x: float
    y: float
    width: float
    height: float
    # The length in that world of one unit of `path`.
    scale: float


def build_map_shape(polygons: MultiPolygon) -> MapShape:
    """`polygons` is not empty."""
    left, top, right, bottom = box = get_world_box(polygons)
    return MapShape(
        path=build_thumbnail_path(polygons),
        x=(left + right) / 2,
        y=(top + bottom) / 2,
        width=right - left,
        height=bottom - top,
        scale=1 / fit_world_box(box, THUMBNAIL_SIZE, THUMBNAIL_SIZE).world_size,
    )


def get_shape_center(shape: MapShape) -> tuple[float, float]:
    """Return the longitude and latitude."""
    return unproject_from_world(shape["x"], shape["y"])


def fit_shapes(shapes: list[MapShape], width: float, height: float) -> Viewport:
    """Return the viewport in which `shapes`, which is not empty, fills `width` or `height`."""
    reference_x = shapes[0]["x"]
    xs = [reference_x + math.remainder(shape["x"] - reference_x, 1) for shape in shapes]
    box = (
        min(x - shape["width"] / 2 for x, shape in zip(xs, shapes, strict=True)),
        min(shape["y"] - shape["height"] / 2 for shape in shapes),
        max(x + shape["width"] / 2 for x, shape in zip(xs, shapes, strict=True)),
        max(shape["y"] + shape["height"] / 2 for shape in shapes),
    )
    return fit_world_box(box, width, height)


def project_shape_center(viewport: Viewport, shape: MapShape) -> tuple[float, float]:
    center_x, center_y = viewport.world_center
    return (
        math.remainder(shape["x"] - center_x, 1) * viewport.world_size,
        (shape["y"] - center_y) * viewport.world_size,
    )
