"""Generated image files and their upload."""

from io import BytesIO

from PIL import Image


def build_image(color="red", *, size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))


async def upload_photo(client, vehicle, content):
    return await client.post(f"/vehicles/{vehicle.id}/photos", files={"file": ("photo.jpg", content, "image/jpeg")})
