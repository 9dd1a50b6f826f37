from fastapi import APIRouter

from fillgate.gate import models  # noqa: F401

router = APIRouter(tags=["gate"])
