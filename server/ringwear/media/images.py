from io import BytesIO
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from PIL import Image, ImageOps

from ringwear.media.errors import ImageTooLargeError, InvalidImageError

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_IMAGE_SIDE = 2048
MAX_THUMBNAIL_SIDE = 480


def decode_upload(file: UploadedFile[Any]) -> Image.Image:
    """Return file as upright RGB pixels that fit MAX_IMAGE_SIDE, without its metadata."""
    if (file.size or 0) > MAX_FILE_BYTES:
        raise ImageTooLargeError
    try:
        source = Image.open(file, formats=["JPEG", "PNG", "WEBP"])
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        source.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_side, max_side))
    output = BytesIO()
    resized.save(output, "JPEG", quality=85)
    return output.getvalue()
