"""A creation route answers 201, or 200 if it returns what an earlier, identical request created."""

from typing import Any

from fastapi import Response

from fillgate.core.schemas import ResponseSchema


def describe_replay(schema: type[ResponseSchema]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a creation route that returns `schema`."""
    return {200: {"model": schema, "description": "Replay of an earlier request"}}


def set_creation_status(response: Response, *, is_replay: bool) -> None:
    response.status_code = 200 if is_replay else 201
