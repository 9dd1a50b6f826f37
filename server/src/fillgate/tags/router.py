from fastapi import APIRouter

from fillgate.tags import models  # noqa: F401

router = APIRouter(tags=["tags"])
