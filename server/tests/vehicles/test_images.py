import pytest
from PIL import ExifTags, Image

from fillgate.vehicles.errors import InvalidImageError
from fillgate.vehicles.images import encode_photo
from tests.support.images import build_image, open_image

JPEG_FRAME_MARKER = b"\xff\xc0"


def build_jpeg_with_declared_size(width, height):
    """Return a small JPEG whose frame header declares `width` and `height`."""
    content = build_image()
    size_offset = content.index(JPEG_FRAME_MARKER) + 5
    return content[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + content[size_offset + 4 :]


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "RGBA"), ("WEBP", "RGB")],
)
def test_accepted_format_becomes_jpeg(image_format, mode):
    photo = encode_photo(build_image(image_format=image_format, mode=mode))

    assert open_image(photo.image).format == "JPEG"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(("size", "expected_size"), [((40, 20), (20, 40)), ((3200, 200), (100, 1600))])
def test_exif_orientation_is_applied(image_format, size, expected_size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = encode_photo(build_image(size=size, image_format=image_format, exif=exif))

    assert open_image(photo.image).size == expected_size


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    photo = encode_photo(build_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private"))

    assert b"private" not in photo.image + photo.thumbnail


def test_image_at_pixel_limit_is_scaled_down():
    photo = encode_photo(build_image(size=(6250, 4000)))

    assert (open_image(photo.image).size, open_image(photo.thumbnail).size) == ((1600, 1024), (320, 205))


def test_transparent_pixels_become_white():
    photo = encode_photo(build_image((0, 0, 0, 0), image_format="PNG", mode="RGBA"))

    assert open_image(photo.image).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("size", [(5000, 5001), (60_000, 60_000)])
def test_image_beyond_pixel_limit_is_refused(size):
    with pytest.raises(InvalidImageError, match="limit of 25 megapixels"):
        encode_photo(build_jpeg_with_declared_size(*size))


@pytest.mark.parametrize("size", [(101, 1), (1, 5000)])
def test_image_beyond_aspect_ratio_limit_is_refused(size):
    with pytest.raises(InvalidImageError, match="limit of 100:1"):
        encode_photo(build_image(size=size))


def test_16_bit_greyscale_keeps_its_brightness():
    photo = encode_photo(build_image(128 * 256, image_format="PNG", mode="I;16"))

    assert open_image(photo.image).getpixel((0, 0)) == (128, 128, 128)


def test_malformed_exif_tag_does_not_prevent_rotation():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "not a number"})
    malformed_exif = exif.tobytes().replace(ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2))

    photo = encode_photo(build_image(exif=malformed_exif))

    assert open_image(photo.image).size == (20, 40)
