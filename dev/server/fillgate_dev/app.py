"""The development server: `uvicorn --factory fillgate_dev.app:create_app`."""

from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from fillgate import main
from fillgate.access.dependencies import ACCESS_VERSION_HEADER

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60


def create_app() -> ASGIApp:
    """Return the API with CORS for the browser preview. Wrapping the whole app adds the headers to a 500 too."""
    return CORSMiddleware(
        main.create_app(),
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[ACCESS_VERSION_HEADER, "Content-Disposition"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
