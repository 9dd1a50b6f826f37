"""Validates an uploaded image and re-encodes it. These functions block, so call them in a worker thread."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from fillgate.vehicles.errors import InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 25
PIXEL_LIMIT_MESSAGE = f"image exceeds the limit of {MAX_MEGAPIXELS} megapixels"
MAX_IMAGE_SIZE = (1600, 1600)
MAX_THUMBNAIL_SIZE = (320, 320)
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes


def decode_image(content: bytes) -> Image.Image:
    """Return `content` as an upright RGBA image of at most `MAX_IMAGE_SIZE`."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # `Image.open` reads only the header, so no pixel is decoded before this check.
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise InvalidImageError(PIXEL_LIMIT_MESSAGE)
            image.thumbnail(MAX_IMAGE_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidImageError(PIXEL_LIMIT_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("file is not a valid JPEG, PNG or WebP image") from error


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def encode_photo(content: bytes) -> EncodedPhoto:
    source = decode_image(content)
    # A new image has none of the source's metadata, and makes transparent areas white.
    image = Image.new("RGB", source.size, "white")
    image.paste(source, mask=source)
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    return EncodedPhoto(image=encode_jpeg(image), thumbnail=encode_jpeg(thumbnail))
