"""Draws the sample books' covers."""

import textwrap
from importlib.resources import files
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFont, ImageOps

from dev.samples.books import SampleBook
from dev.samples.cover_scenes import PIXELS_PER_PERCENT, SCENES, Canvas, Palette, convert_to_pixels

FONT_PATH = str(files("font_source_serif_pro") / "files/SourceSerifPro-Semibold.ttf")

SIDE_PIXELS = 100 * PIXELS_PER_PERCENT
MAX_TITLE_WIDTH_PIXELS = 82 * PIXELS_PER_PERCENT
MAX_TITLE_HEIGHT_PIXELS = 30 * PIXELS_PER_PERCENT
MAX_TITLE_FONT_PIXELS = 13 * PIXELS_PER_PERCENT
AUTHOR_FONT_PIXELS = 4.6 * PIXELS_PER_PERCENT
MIN_TITLE_LINE_LENGTH = 13
TITLE_FRACTION_PER_LINE = 0.6
TEXT_COLOR = "#F0E8D8"


def draw_cover(book: SampleBook) -> bytes:
    """Return a JPEG of the book's title above its scene. A book always gets the same image."""
    palette = _build_palette(book.cover_hue)
    gradient = ImageOps.colorize(Image.linear_gradient("L"), palette.sky, palette.horizon)
    image = gradient.resize((SIDE_PIXELS, SIDE_PIXELS), Image.Resampling.NEAREST)
    canvas = Canvas(ImageDraw.Draw(image), Random(book.id))  # noqa: S311 (only varies a drawing)
    SCENES[book.cover_scene](canvas, palette)
    canvas.draw_wave(84, amplitude=1.5, wavelength=110, color=palette.foreground)
    _draw_title(canvas.drawing, book.title)
    author_font = ImageFont.truetype(FONT_PATH, AUTHOR_FONT_PIXELS)
    canvas.drawing.text(convert_to_pixels((9, 89)), book.author.upper(), TEXT_COLOR, author_font)
    output = BytesIO()
    image.save(output, "JPEG", quality=92)
    return output.getvalue()


def _build_palette(hue: int) -> Palette:
    return Palette(
        sky=f"hsl({hue}, 36%, 18%)",
        horizon=f"hsl({hue}, 34%, 32%)",
        background=f"hsl({hue}, 28%, 38%)",
        midground=f"hsl({hue}, 33%, 20%)",
        foreground=f"hsl({hue}, 36%, 12%)",
    )


def _draw_title(drawing: ImageDraw.ImageDraw, title: str) -> None:
    """Use the largest font size at which the wrapped title fits above the scene."""
    line_length = max(MIN_TITLE_LINE_LENGTH, round(len(title) * TITLE_FRACTION_PER_LINE))
    lines = textwrap.wrap(title, line_length)
    font = ImageFont.truetype(FONT_PATH, MAX_TITLE_FONT_PIXELS)
    font_pixels = min(
        MAX_TITLE_FONT_PIXELS,
        MAX_TITLE_FONT_PIXELS * MAX_TITLE_WIDTH_PIXELS / max(map(font.getlength, lines)),
        MAX_TITLE_HEIGHT_PIXELS / len(lines),
    )
    fitted_font = font.font_variant(size=font_pixels)
    drawing.text(convert_to_pixels((9, 5)), "\n".join(lines), TEXT_COLOR, fitted_font, spacing=0)
