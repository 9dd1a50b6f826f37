"""Field types that normalise a location's code and time zone."""

from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints

from fillgate.core.fields import Name, NormalizedText

# `localtime` and `Factory` are files of the time zone database that name no region.
TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def normalize_time_zone(name: str) -> str:
    time_zone = TIME_ZONES_BY_LOWERCASE_NAME.get(name.lower().replace(" ", "_"))
    if time_zone is None:
        raise ValueError("must be an IANA time zone name such as Africa/Lagos")
    return time_zone


LocationCode = Annotated[
    str, StringConstraints(pattern="^[A-Za-z0-9]{1,8}$"), NormalizedText, AfterValidator(str.upper)
]
TimeZoneName = Annotated[Name, AfterValidator(normalize_time_zone)]
