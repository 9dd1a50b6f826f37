"""The background worker: `arq fillgate.worker.WorkerSettings`. Importing this module reads the environment."""

import asyncio
import sys
from dataclasses import replace

from arq import cron, func
from arq.connections import RedisSettings
from pydantic_core import from_json, to_json
from redis import ConnectionError as RedisConnectionError
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

from fillgate.auth.jobs import JobContext, enqueue_due_mails, prune_expired_rows, send_mail
from fillgate.core.database import create_engine, create_session_factory
from fillgate.core.logs import configure_logging
from fillgate.core.settings import Settings
from fillgate.mail.outbox import SEND_MAIL_JOB

UNLIMITED_RETRIES = -1
CLOSE_TIMEOUT_SECONDS = 2

settings = Settings.read_environment()


def limit_close_time(_main_task: object) -> None:
    """Exit if closing stalls. arq deletes a Redis key at shutdown, which is retried forever while Redis is down."""
    asyncio.get_running_loop().call_later(CLOSE_TIMEOUT_SECONDS, sys.exit)


async def create_job_context(ctx: JobContext) -> None:
    # The arq command configures logging after it imports this module.
    configure_logging(settings.log_level)
    engine = create_engine(settings)
    ctx.update(settings=settings, engine=engine, session_factory=create_session_factory(engine))
    if main_task := asyncio.current_task():
        main_task.add_done_callback(limit_close_time)


async def close_job_context(ctx: JobContext) -> None:
    await ctx["engine"].dispose()


class WorkerSettings:
    functions = (func(send_mail, name=SEND_MAIL_JOB),)
    cron_jobs = (
        cron(enqueue_due_mails, second={0, 20, 40}, run_at_startup=True),
        cron(prune_expired_rows, minute=0),
    )
    on_startup = create_job_context
    on_shutdown = close_job_context
    # Without a retry policy, arq exits when Redis restarts.
    redis_settings = replace(
        RedisSettings.from_dsn(str(settings.redis_url)),
        retry=Retry(ConstantBackoff(1), UNLIMITED_RETRIES),
        retry_on_error=[RedisConnectionError, OSError],
    )
    job_serializer = to_json
    job_deserializer = from_json
    job_timeout = 60
    # Seconds that a running job has to finish after SIGTERM. The outbox retries a cancelled one.
    job_completion_wait = 5
    keep_result = 0
