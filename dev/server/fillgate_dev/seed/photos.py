from functools import cache
from hashlib import sha256
from uuid import UUID

from fillgate.vehicles.images import encode_photo
from fillgate.vehicles.models import VehiclePhoto
from fillgate_dev.paths import SAMPLE_PHOTO_DIRECTORY

encode_cached_photo = cache(encode_photo)


def build_sample_photo(vehicle_id: UUID, photo_name: str) -> VehiclePhoto:
    content = (SAMPLE_PHOTO_DIRECTORY / f"{photo_name}.jpg").read_bytes()
    photo = encode_cached_photo(content)
    return VehiclePhoto(
        vehicle_id=vehicle_id, upload_sha256=sha256(content).hexdigest(), image=photo.image, thumbnail=photo.thumbnail
    )
