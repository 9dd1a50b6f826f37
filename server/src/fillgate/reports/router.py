from fastapi import APIRouter

from fillgate.audit import models  # noqa: F401

router = APIRouter(tags=["reports"])
