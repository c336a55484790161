"""Draws a seller's photos: a sleeve and its disc on a wooden table, in window light."""

from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFilter, ImageOps

from dev.fake_discogs.covers.rendering import render_cover_jpeg

PHOTO_SIZE = 900
SLEEVE_SIZE = 600
# The darkest and the lightest grain of each table.
TABLE_COLORS = [
    ("#5A3A22", "#8A6240"),
    ("#B08A5B", "#D9BC90"),
    ("#2E2622", "#4B3F37"),
    ("#CFC8BC", "#E9E4DA"),
]
# The opacity of the ring that a disc wears into a sleeve of each grade.
RING_WEAR_OPACITIES = {"M": 0, "NM": 0, "VG+": 26, "VG": 54}
MAX_RING_WEAR_OPACITY = 80


def draw_noise(size: tuple[int, int], random: Random) -> Image.Image:
    return Image.frombytes("L", size, random.randbytes(size[0] * size[1]))


@cache
def draw_table(colors: tuple[str, str]) -> Image.Image:
    random = Random(colors[0])
    broad_grain, fine_grain = (
        draw_noise(size, random).resize((PHOTO_SIZE, PHOTO_SIZE), Image.Resampling.BICUBIC)
        for size in [(3, 30), (10, 420)]
    )
    return ImageOps.colorize(Image.blend(broad_grain, fine_grain, 0.5), *colors)


@cache
def draw_light() -> Image.Image:
    """Return the brightness of the scene, which falls away from the upper left."""
    brightness = Image.frombytes("L", (2, 2), bytes([255, 240, 235, 195]))
    return brightness.resize((PHOTO_SIZE, PHOTO_SIZE), Image.Resampling.BILINEAR).convert("RGB")


def draw_sleeve(cover: Image.Image, grade: str) -> Image.Image:
    wear = Image.new("L", cover.size)
    opacity = RING_WEAR_OPACITIES.get(grade, MAX_RING_WEAR_OPACITY)
    ImageDraw.Draw(wear).circle((SLEEVE_SIZE / 2,) * 2, SLEEVE_SIZE * 0.47, None, opacity, 14)
    ImageDraw.Draw(wear).rectangle((0, 0, *cover.size), None, opacity * 2, 5)
    sleeve = cover.copy()
    sleeve.paste("white", mask=wear.filter(ImageFilter.BoxBlur(5)))
    return sleeve.convert("RGBA")


@cache
def draw_vinyl(color: tuple[int, ...]) -> Image.Image:
    """Return a disc without its label: grooves, track gaps and two reflections."""
    size, center = PHOTO_SIZE, PHOTO_SIZE / 2
    vinyl = Image.new("RGB", (size, size), color)
    reflection = Image.new("L", vinyl.size)
    for start_angle in (215, 35):
        ImageDraw.Draw(reflection).pieslice((0, 0, size, size), start_angle, start_angle + 24, 80)
    vinyl.paste("white", mask=reflection.filter(ImageFilter.GaussianBlur(22)))
    draw = ImageDraw.Draw(vinyl, "RGBA")
    for index, radius in enumerate(range(round(size * 0.2), size // 2 - 10, 4)):
        is_track_gap = index % 13 == 0
        draw.circle((center, center), radius, None, (0, 0, 0, 110), 4 if is_track_gap else 1)
    outline = Image.new("L", vinyl.size)
    ImageDraw.Draw(outline).circle((center, center), center - 2, 255)
    vinyl.putalpha(outline)
    return vinyl


def draw_disc(cover: Image.Image, variant: str) -> Image.Image:
    color_names = [word for word in variant.lower().split() if word in ImageColor.colormap]
    # Named colors are far more saturated than vinyl.
    color = ImageColor.getrgb(color_names[0] if color_names else "black")
    disc = draw_vinyl(tuple(channel // 2 + 28 for channel in color)).copy()
    label_size = PHOTO_SIZE // 3
    mask = Image.new("L", (label_size, label_size))
    ImageDraw.Draw(mask).circle((label_size / 2,) * 2, label_size / 2 - 1, 255)
    label = cover.crop((0, SLEEVE_SIZE // 3, SLEEVE_SIZE, SLEEVE_SIZE)).resize(mask.size)
    disc.paste(label, (label_size, label_size), mask)
    ImageDraw.Draw(disc).circle((PHOTO_SIZE / 2,) * 2, 11, "black")
    return disc


def paste_with_shadow(
    scene: Image.Image, item: Image.Image, *, size: int, center: tuple[int, int], angle: float
) -> None:
    item = ImageOps.expand(item.resize((size, size)), 30).rotate(
        angle, Image.Resampling.BILINEAR, expand=True
    )
    left, top = center[0] - item.width // 2, center[1] - item.height // 2
    shadow = item.getchannel("A").filter(ImageFilter.BoxBlur(10)).point(lambda alpha: alpha // 2)
    scene.paste("black", (left + 7, top + 11), shadow)
    scene.paste(item, (left, top), item)


def draw_listing_photos(
    *, master_id: int, variant: str, sleeve_grade: str, table_seed: str, random: Random
) -> list[Image.Image]:
    """Return an overview, the disc, and a corner of the sleeve. table_seed chooses the table."""
    cover = Image.open(BytesIO(render_cover_jpeg(master_id, SLEEVE_SIZE)))
    sleeve, disc = draw_sleeve(cover, sleeve_grade), draw_disc(cover, variant)
    table = draw_table(Random(table_seed).choice(TABLE_COLORS))
    overview, disc_view = table.copy(), table.copy()
    angle = random.uniform(-5, 5)
    paste_with_shadow(overview, disc, size=560, center=(580, 450), angle=0)
    paste_with_shadow(overview, sleeve, size=580, center=(360, 450), angle=angle)
    paste_with_shadow(disc_view, disc, size=800, center=(450, 450), angle=0)
    corner_view = overview.resize(overview.size, box=(20, 330, 480, 790))
    return [ImageChops.multiply(view, draw_light()) for view in (overview, disc_view, corner_view)]
