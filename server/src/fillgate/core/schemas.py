"""Base classes of request and response schemas. Attributes are snake_case; JSON is camelCase."""

from datetime import date
from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

MAX_RANGE_DAYS = 366

CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]


class RequestSchema(BaseModel):
    """A JSON body, or a query string when annotated with `Query()`. Unknown fields are refused."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        # Looking up an alias on a row raises an AttributeError for each field, which is slow.
        validate_by_alias=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class DateRangeQuery(RequestSchema):
    """Business dates, both inclusive."""

    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        validate_date_range(self.start_date, self.end_date)
        return self


def validate_date_range(start_date: date, end_date: date) -> None:
    day_count = (end_date - start_date).days + 1
    if day_count < 1:
        raise ValueError(f"startDate={start_date} is after endDate={end_date}")
    if day_count > MAX_RANGE_DAYS:
        raise ValueError(f"range of {day_count} days exceeds the limit of {MAX_RANGE_DAYS} days")
