from fastapi import APIRouter

from fillgate.fills import models  # noqa: F401

router = APIRouter(tags=["fills"])
