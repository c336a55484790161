"""Renders an album's cover as a JPEG."""

import re
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from random import Random

from PIL import ImageFont

from dev.fake_discogs.catalog.albums import get_album
from dev.fake_discogs.covers.canvas import CANVAS_PIXELS, PIXELS_PER_UNIT, Canvas, scale_coordinates
from dev.fake_discogs.covers.designs import Design, choose_design

FONT_DIRECTORY = Path(__file__).parents[4] / "node_modules" / "@expo-google-fonts"
TITLE_FONT_PATH = FONT_DIRECTORY / "bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf"
ARTIST_FONT_PATH = (
    FONT_DIRECTORY / "atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf"
)
# Both fonts cover Latin-1; neither has Cyrillic or Japanese.
DRAWABLE_TEXT_PATTERN = re.compile(r"[\x20-\xff]+")
TEXT_MARGIN = 8


def draw_text_line(
    canvas: Canvas, design: Design, text: str, font_path: Path, size: float, baseline: float
) -> None:
    """Draw text at size, or smaller if it would cross the margins."""
    if not DRAWABLE_TEXT_PATTERN.fullmatch(text):
        return
    font = ImageFont.truetype(font_path, size * PIXELS_PER_UNIT)
    available_width = (100 - 2 * TEXT_MARGIN) * PIXELS_PER_UNIT
    font = font.font_variant(size=font.size * min(1, available_width / font.getlength(text)))
    x, y = scale_coordinates(50 if design.is_centered else TEXT_MARGIN, baseline)
    anchor = "ms" if design.is_centered else "ls"
    canvas.draw.text((x, y), text, fill=design.palette.ink, font=font, anchor=anchor)


@lru_cache(maxsize=2000)
def render_cover_jpeg(master_id: int, size: int) -> bytes:
    """Return the cover with sides of size pixels; size must divide CANVAS_PIXELS."""
    album = get_album(master_id)
    design = choose_design(master_id)
    canvas = Canvas(design.palette.background)
    design.motif(canvas, design.palette, Random(f"cover {master_id}"))
    draw_text_line(canvas, design, album.artist.upper(), ARTIST_FONT_PATH, size=5.8, baseline=12)
    draw_text_line(canvas, design, album.title, TITLE_FONT_PATH, size=11.5, baseline=23.5)
    output = BytesIO()
    canvas.image.reduce(CANVAS_PIXELS // size).save(output, "JPEG", quality=90, subsampling=0)
    return output.getvalue()
