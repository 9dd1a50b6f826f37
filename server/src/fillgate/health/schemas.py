from enum import StrEnum, auto

from fillgate.core.schemas import ResponseSchema


class ServiceStatus(StrEnum):
    OK = auto()
    UNAVAILABLE = auto()


class Health(ResponseSchema):
    database: ServiceStatus
    redis: ServiceStatus
