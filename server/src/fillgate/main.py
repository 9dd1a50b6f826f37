"""The application factory: `uvicorn --factory fillgate.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from arq import ArqRedis
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from pydantic_core import from_json, to_json
from redis.asyncio import ConnectionPool
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from fillgate.accounts.router import router as accounts_router
from fillgate.auth.router import router as auth_router
from fillgate.core.database import create_engine, create_read_engine, create_session_factory
from fillgate.core.dispatcher import Dispatcher
from fillgate.core.error_responses import ERROR_RESPONSES, BodyLimitResponseMiddleware, register_error_handlers
from fillgate.core.logs import RequestLogMiddleware, configure_logging
from fillgate.core.settings import Settings
from fillgate.events.router import router as events_router
from fillgate.fills.router import router as fills_router
from fillgate.gate.router import router as gate_router
from fillgate.handovers.router import router as handovers_router
from fillgate.health.router import router as health_router
from fillgate.locations.router import router as locations_router
from fillgate.reports.router import router as reports_router
from fillgate.scans.router import router as scans_router
from fillgate.statements.router import router as statements_router
from fillgate.tags.router import router as tags_router
from fillgate.users.router import router as users_router
from fillgate.vehicles.router import router as vehicles_router

MAX_JSON_BODY_BYTES = 64 * 1024

ROUTERS = (
    auth_router,
    users_router,
    locations_router,
    tags_router,
    vehicles_router,
    scans_router,
    gate_router,
    fills_router,
    accounts_router,
    statements_router,
    handovers_router,
    reports_router,
    events_router,
    health_router,
)


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    """Create the PostgreSQL and Redis pools, which connect on first use, and close them at shutdown."""
    settings: Settings = app.state.settings
    engine, read_engine = create_engine(settings), create_read_engine(settings)
    redis_pool = ConnectionPool.from_url(str(settings.redis_url))
    app.state.session_factory = create_session_factory(engine)
    app.state.read_session_factory = create_session_factory(read_engine)
    app.state.redis = ArqRedis(redis_pool, job_serializer=to_json, job_deserializer=from_json)
    app.state.dispatcher = Dispatcher(app.state.redis)
    yield
    await app.state.dispatcher.wait_until_idle()
    await redis_pool.aclose()
    await engine.dispose()
    await read_engine.dispose()


def build_api() -> FastAPI:
    """Return the application without settings, which is sufficient for generating the OpenAPI document."""
    app = FastAPI(
        title="Fillgate",
        version=version("fillgate"),
        lifespan=manage_connections,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings.read_environment()
    configure_logging(settings.log_level)
    app = build_api()
    app.state.settings = settings
    # Otherwise each full garbage collection traverses every imported module and pauses all requests.
    gc.freeze()
    return app
