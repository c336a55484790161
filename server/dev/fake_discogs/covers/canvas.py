"""A square drawing surface whose coordinates run from 0 to 100."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from PIL import Image, ImageDraw

# Twice the largest served size; downscaling antialiases the shapes.
CANVAS_PIXELS = 1200
PIXELS_PER_UNIT = CANVAS_PIXELS / 100

Point = tuple[float, float]


class Palette(NamedTuple):
    background: str
    # Contrasts with background; also the text color.
    ink: str
    primary: str
    accent: str


def offset_point(origin: Point, distance: float, degrees: float) -> Point:
    """Return the point at distance from origin; 0 degrees is right and 90 is up."""
    radians = math.radians(degrees)
    return origin[0] + distance * math.cos(radians), origin[1] - distance * math.sin(radians)


def scale_coordinates(*coordinates: float) -> list[float]:
    return [coordinate * PIXELS_PER_UNIT for coordinate in coordinates]


class Canvas:
    def __init__(self, background: str) -> None:
        self.image = Image.new("RGB", (CANVAS_PIXELS, CANVAS_PIXELS), background)
        self.draw = ImageDraw.Draw(self.image)

    def fill_rectangle(self, x: float, y: float, width: float, height: float, color: str) -> None:
        self.draw.rectangle(scale_coordinates(x, y, x + width, y + height), fill=color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self.draw.circle(scale_coordinates(*center), radius * PIXELS_PER_UNIT, fill=color)

    def fill_polygon(self, points: Iterable[Point], color: str) -> None:
        self.draw.polygon([tuple(scale_coordinates(*point)) for point in points], fill=color)

    def fill_sector(self, center: Point, radius: float, start: int, end: int, color: str) -> None:
        """Fill the sector from start counterclockwise to end, both in degrees."""
        arc = [offset_point(center, radius, degrees) for degrees in range(start, end + 1)]
        self.fill_polygon([center, *arc], color)

    def draw_line(self, points: Iterable[Point], width: float, color: str) -> None:
        self.draw.line(
            [tuple(scale_coordinates(*point)) for point in points],
            fill=color,
            width=round(width * PIXELS_PER_UNIT),
            joint="curve",
        )
