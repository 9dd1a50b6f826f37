from fastapi import APIRouter

from fillgate.vehicles import models  # noqa: F401

router = APIRouter(tags=["vehicles"])
