from io import BytesIO

from PIL import Image, ImageOps

from dozemark.media.download import UnusableCoverError

MAX_SIDE_PIXELS = 600
MAX_SOURCE_PIXEL_COUNT = 40_000_000
SOURCE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
JPEG_QUALITY = 85


def resize_cover(source: bytes) -> bytes:
    """Return `source` as a JPEG that fits in `MAX_SIDE_PIXELS`. A smaller image keeps its size."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(source), formats=SOURCE_FORMATS) as image:
            if image.width * image.height > MAX_SOURCE_PIXEL_COUNT:
                raise UnusableCoverError(f"it exceeds {MAX_SOURCE_PIXEL_COUNT} pixels")
            image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            ImageOps.exif_transpose(image).convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    # Pillow reports some corrupt files as SyntaxError.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise UnusableCoverError("it is not a readable image") from error
    return output.getvalue()
