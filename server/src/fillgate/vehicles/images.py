"""Validates an uploaded image and re-encodes it. These functions block, so call them in a worker thread."""

import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from fillgate.vehicles.errors import InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 25
PIXEL_LIMIT_MESSAGE = f"image exceeds the limit of {MAX_MEGAPIXELS} megapixels"
# Keeps the shorter side of a thumbnail above zero pixels.
MAX_ASPECT_RATIO = 100
MAX_IMAGE_SIZE = (1600, 1600)
MAX_THUMBNAIL_SIZE = (320, 320)
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes


def validate_size(image: Image.Image) -> None:
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidImageError(PIXEL_LIMIT_MESSAGE)
    if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        raise InvalidImageError(f"image exceeds the aspect ratio limit of {MAX_ASPECT_RATIO}:1")


def copy_scaled_pixels(source: Image.Image) -> Image.Image:
    """Return `source` within `MAX_IMAGE_SIZE` on a new white RGB image, which has no metadata."""
    if source.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256).convert("L")
    # A JPEG is decoded at the smallest scale that still covers the target, which saves most of its memory.
    source.thumbnail(MAX_IMAGE_SIZE, reducing_gap=1)
    pixels = source.convert("RGBA")
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    return image


def decode_image(content: bytes) -> Image.Image:
    """Return `content` as an upright RGB image within `MAX_IMAGE_SIZE`."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            # `Image.open` reads only the header, so no pixel is decoded before this check.
            validate_size(source)
            image = copy_scaled_pixels(source)
            # `exif_transpose` re-encodes every EXIF tag and fails on a malformed one, so it gets only this tag.
            image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(PIXEL_LIMIT_MESSAGE) from error
    except (OSError, SyntaxError, ValueError, IndexError, struct.error) as error:
        raise InvalidImageError("file is not a valid JPEG, PNG or WebP image") from error
    return ImageOps.exif_transpose(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def encode_photo(content: bytes) -> EncodedPhoto:
    image = decode_image(content)
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    return EncodedPhoto(image=encode_jpeg(image), thumbnail=encode_jpeg(thumbnail))
