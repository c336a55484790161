"""The cover motifs. Each draws below y = 28, which leaves the top of the cover for text."""

import math
from collections.abc import Callable
from itertools import cycle, product
from random import Random

from dev.fake_discogs.covers.canvas import Canvas, Palette, offset_point

Motif = Callable[[Canvas, Palette, Random], None]


def draw_bars(canvas: Canvas, palette: Palette, random: Random) -> None:
    bar_count = random.choice([6, 7, 7, 9])
    pitch = 87 / bar_count
    accent_index = random.randrange(1, bar_count - 1)
    for index, top in enumerate(random.sample(range(33, 62, 3), bar_count)):
        color = palette.accent if index == accent_index else palette.primary
        canvas.fill_rectangle(8 + index * pitch, top, pitch - 3, 100, color)


def draw_sunrise(canvas: Canvas, palette: Palette, random: Random) -> None:
    center = (50, 70)
    radius = random.randint(22, 26)
    canvas.fill_circle(center, radius, palette.primary)
    for degrees in range(15, 180, 15):
        ray = [offset_point(center, distance, degrees) for distance in (radius + 5, 40)]
        canvas.draw_line(ray, 1.8, palette.primary)
    canvas.fill_rectangle(0, 70, 100, 30, palette.accent)
    for index in range(4):
        canvas.fill_rectangle(0, 74.5 + index * 6.3, 100, 1.4 + index * 0.5, palette.primary)


def draw_waves(canvas: Canvas, palette: Palette, random: Random) -> None:
    phase, wavelength = random.uniform(0, math.tau), random.uniform(10, 16)
    colors = cycle([palette.accent, palette.background, palette.primary, palette.background])
    for index in range(18):
        crest = [
            (x, 38 + index * 4.4 + 5 * math.sin(x / wavelength + phase + index * 0.14))
            for x in range(101)
        ]
        canvas.fill_polygon([*crest, (100, 130), (0, 130)], next(colors))


def draw_mountains(canvas: Canvas, palette: Palette, random: Random) -> None:
    canvas.fill_circle((random.randint(66, 74), 45), 13, palette.accent)
    high_peak = (random.randint(26, 34), random.randint(43, 49))
    low_peak = (random.randint(70, 78), 64)
    ridge = [(0, 78), high_peak, (56, 75), low_peak, (100, 83)]
    canvas.fill_polygon([*ridge, (100, 100), (0, 100)], palette.primary)


def draw_dots(canvas: Canvas, palette: Palette, random: Random) -> None:
    accent_cell = (random.randint(2, 7), random.randint(1, 5))
    for column, row in product(range(9), range(7)):
        center = (12 + column * 9.5, 35 + row * 9.3)
        if (column, row) == accent_cell:
            canvas.fill_circle(center, 3.8, palette.accent)
        else:
            canvas.fill_circle(center, random.choice([0.8, 1.3, 2.2, 3, 3.6]), palette.primary)


def draw_rainbow(canvas: Canvas, palette: Palette, random: Random) -> None:
    center_x, band_width = random.choice([50, 50, 0, 100]), random.choice([7, 9])
    colors = cycle([palette.primary, palette.accent, palette.background])
    for radius in range(68, 3, -band_width):
        canvas.fill_circle((center_x, 100), radius, next(colors))


def draw_leaves(canvas: Canvas, palette: Palette, random: Random) -> None:
    colors = cycle([palette.accent, palette.primary])
    spread = random.choice([18, 20])
    for step in range(4, -1, -1):
        color, length = next(colors), 62 - step * 4
        for degrees in (90 - step * spread, 90 + step * spread):
            outline = [
                offset_point(
                    offset_point((50, 96), length * index / 30, degrees),
                    side * 6.5 * math.sin(math.pi * (index / 30) ** 1.4),
                    degrees + 90,
                )
                for side in (1, -1)
                for index in range(31)[::side]
            ]
            canvas.fill_polygon(outline, color)


def draw_eclipse(canvas: Canvas, palette: Palette, random: Random) -> None:
    canvas.fill_circle((41, 64), 28, palette.primary)
    center = (random.randint(60, 67), random.randint(55, 60))
    canvas.fill_circle(center, 25, palette.background)
    canvas.fill_circle(center, 23, palette.accent)


def draw_road(canvas: Canvas, palette: Palette, random: Random) -> None:
    apex_x = random.choice([50, 50, 36, 64])
    for side in (-1, 1):
        far_edge = [(apex_x + side * 1.5, 33), (apex_x + side * 5, 33)]
        near_edge = [(50 + side * 42, 100), (50 + side * 11, 100)]
        canvas.fill_polygon([*far_edge, *near_edge], palette.primary)
    canvas.fill_rectangle(0, random.randint(54, 64), 100, 6, palette.accent)


def draw_tiles(canvas: Canvas, palette: Palette, random: Random) -> None:
    accent_cell = (random.randrange(3), random.randrange(3))
    for column, row in product(range(3), range(3)):
        x, y = 8 + column * 28.6, 32 + row * 21
        color = palette.accent if (column, row) == accent_cell else palette.primary
        canvas.fill_rectangle(x, y, 26.8, 19.2, color)
        if color == palette.primary and random.random() < 0.5:
            for index in range(1, 6):
                canvas.fill_rectangle(x, y + index * 3.3 - 0.9, 26.8, 1.2, palette.background)


def draw_ripples(canvas: Canvas, palette: Palette, random: Random) -> None:
    center = (random.choice([32, 68]), 82)
    colors = cycle([palette.primary, palette.background, palette.accent, palette.background])
    for index in range(17):
        canvas.fill_circle(center, 52 - index * 3.1, next(colors))


def draw_slashes(canvas: Canvas, palette: Palette, random: Random) -> None:
    rise = random.randint(24, 34)
    for top, height, color in [(62, 20, palette.primary), (87, 8, palette.accent)]:
        right_edge = [(100, top - rise), (100, top - rise + height)]
        canvas.fill_polygon([(0, top), *right_edge, (0, top + height)], color)


def draw_quarter_circles(canvas: Canvas, palette: Palette, random: Random) -> None:
    size = 100 / 3
    corners = [(0, 1, 0), (1, 1, 90), (1, 0, 180), (0, 0, 270)]
    for column, row in product(range(3), (1, 2)):
        tile_color, sector_color = random.sample(
            [palette.primary, palette.accent, palette.background], 2
        )
        corner_x, corner_y, start = random.choice(corners)
        center = ((column + corner_x) * size, (row + corner_y) * size)
        canvas.fill_rectangle(column * size, row * size, size, size, tile_color)
        canvas.fill_sector(center, size, start, start + 90, sector_color)


def draw_arches(canvas: Canvas, palette: Palette, random: Random) -> None:
    accent_index = random.randrange(3)
    for index, top in enumerate(random.sample([46, 56, 66], 3)):
        center_x = 21 + index * 29
        outer_color = palette.accent if index == accent_index else palette.primary
        for radius, color in [(13, outer_color), (8.5, palette.background), (4.5, outer_color)]:
            canvas.fill_circle((center_x, top), radius, color)
            canvas.fill_rectangle(center_x - radius, top, radius * 2, 100, color)


def draw_contours(canvas: Canvas, palette: Palette, random: Random) -> None:
    accent_index = random.randint(3, 8)
    for index in range(11):
        peak_x, height = random.uniform(32, 68), random.uniform(5, 13)
        contour = [
            (x, 43 + index * 5 - height * math.exp(-(((x - peak_x) / 9) ** 2)))
            for x in range(8, 93)
        ]
        canvas.fill_polygon([*contour, (92, 100), (8, 100)], palette.background)
        canvas.draw_line(contour, 1.3, palette.accent if index == accent_index else palette.primary)


def draw_sunset(canvas: Canvas, palette: Palette, random: Random) -> None:
    center = (random.choice([50, 50, 62]), 63)
    canvas.fill_sector(center, 31, 0, 180, palette.accent)
    canvas.fill_sector(center, 31, 180, 360, palette.primary)
    for index in range(6):
        canvas.fill_rectangle(0, 62.5 + index * 5.4, 100, 1 + index * 0.45, palette.background)


def draw_stairs(canvas: Canvas, palette: Palette, random: Random) -> None:
    step_count = random.randint(5, 7)
    canvas.fill_circle((25, 50), 14, palette.accent)
    for index in range(step_count):
        top = 92 - index * 58 / (step_count - 1)
        canvas.fill_rectangle(index * 100 / step_count, top, 100, 100, palette.primary)


def draw_triangles(canvas: Canvas, palette: Palette, random: Random) -> None:
    for column, row in product(range(4), range(3)):
        x, y = column * 25, 32.5 + row * 22.5
        color = random.choice([palette.primary, palette.primary, palette.accent])
        apex_x = x + random.choice([0, 25])
        canvas.fill_polygon([(apex_x, y), (x + 25, y + 22.5), (x, y + 22.5)], color)


def draw_capsules(canvas: Canvas, palette: Palette, random: Random) -> None:
    for row in range(5):
        x = -random.uniform(4, 16)
        while x < 100:
            length, y = random.choice([0, 10, 18, 30]), 38 + row * 13
            color = palette.accent if random.random() < 0.25 else palette.primary
            canvas.fill_rectangle(x, y - 5, length, 10, color)
            canvas.fill_circle((x, y), 5, color)
            canvas.fill_circle((x + length, y), 5, color)
            x += length + 13


def draw_beams(canvas: Canvas, palette: Palette, random: Random) -> None:
    center = (random.choice([30, 50, 70]), 100)
    for start in range(5, 180, 20):
        canvas.fill_sector(center, 130, start, start + 10, palette.primary)
    canvas.fill_circle(center, 24, palette.background)
    canvas.fill_circle(center, 20, palette.accent)
    canvas.fill_rectangle(0, 0, 100, 31, palette.background)
