from fastapi import APIRouter

from fillgate.handovers import models  # noqa: F401

router = APIRouter(tags=["handovers"])
