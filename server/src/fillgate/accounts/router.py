from fastapi import APIRouter

from fillgate.accounts import models  # noqa: F401

router = APIRouter(tags=["accounts"])
