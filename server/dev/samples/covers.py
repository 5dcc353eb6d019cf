import math
import textwrap
from io import BytesIO

from anyascii import anyascii
from PIL import Image, ImageDraw, ImageFont

from dev.samples.books import SampleBook

SIZE_PIXELS = 900
MARGIN_PIXELS = 80
# The golden angle keeps the hues of neighboring books far apart.
HUE_STEP_DEGREES = 137.5


def draw_cover(book: SampleBook) -> bytes:
    """Return a JPEG of the book's title above a moon and two hills."""
    hue = round(book.id * HUE_STEP_DEGREES) % 360
    image = Image.new("RGB", (SIZE_PIXELS, SIZE_PIXELS), f"hsl({hue}, 34%, 22%)")
    canvas = ImageDraw.Draw(image)
    canvas.circle((280 + hue, 580), 110, fill="#D9B77E")
    canvas.polygon(_trace_hill(660, phase=book.id), fill=f"hsl({hue}, 32%, 32%)")
    canvas.polygon(_trace_hill(720, phase=book.id + 2), fill=f"hsl({hue}, 34%, 13%)")
    title = textwrap.fill(anyascii(book.title), width=16)
    canvas.text(
        (MARGIN_PIXELS, MARGIN_PIXELS), title, "#ECE6DA", ImageFont.load_default(92), spacing=20
    )
    canvas.text(
        (MARGIN_PIXELS, 800), anyascii(book.author).upper(), "#ECE6DA", ImageFont.load_default(40)
    )
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()


def _trace_hill(top_y: int, phase: float) -> list[tuple[float, float]]:
    outline = [(x, top_y + 40 * math.sin(x / 150 + phase)) for x in range(0, SIZE_PIXELS + 1, 5)]
    return [*outline, (SIZE_PIXELS, SIZE_PIXELS), (0, SIZE_PIXELS)]
