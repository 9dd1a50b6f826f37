"""The production worker command, with a Redis server of its own that a test can stop."""

import asyncio
import logging
import os
import secrets
import sys
from asyncio.subprocess import PIPE, STDOUT
from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

from fillgate.main import create_app
from tests.support.mail import extract_code, find_free_port

TIMEOUT_SECONDS = 60


async def stop_process(process):
    """Kill `process` and return its unread output."""
    if process.returncode is None:
        process.kill()
    return (await process.communicate())[0].decode()


async def read_output_until(process, text):
    return (await asyncio.wait_for(process.stdout.readuntil(text.encode()), TIMEOUT_SECONDS)).decode()


async def wait_for_message(mail_server):
    await asyncio.wait_for(mail_server.message_received.wait(), TIMEOUT_SECONDS)
    return mail_server.messages[0]


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def worker_settings(mail_server, redis_port):
    return mail_server.settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}/0"})


@pytest.fixture
async def start_process():
    async with AsyncExitStack() as stack:

        async def start_command(*command, ready_text, **options):
            process = await asyncio.create_subprocess_exec(*command, stdout=PIPE, stderr=STDOUT, **options)
            stack.push_async_callback(stop_process, process)
            await read_output_until(process, ready_text)
            return process

        yield start_command


@pytest.fixture
def start_redis(start_process, redis_port, tmp_path):
    """The append-only file in `tmp_path` records every write command."""
    arguments = ["--bind", "127.0.0.1", "--port", str(redis_port), "--appendonly", "yes"]
    return lambda: start_process("redis-server", *arguments, ready_text="Ready to accept", cwd=tmp_path)


@pytest.fixture
def start_worker(start_process, worker_settings):
    environment = os.environ | {name.upper(): str(value) for name, value in worker_settings if value is not None}
    environment["SECRET_KEY"] = worker_settings.secret_key.get_secret_value()
    command = [sys.executable, "-m", "arq", "fillgate.worker.WorkerSettings"]
    return lambda: start_process(*command, ready_text="cron:enqueue_due_mails ●", env=environment)


@pytest.fixture
async def api(worker_settings):
    app = create_app(worker_settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def admin_client(api, factory):
    headers = {"Authorization": f"Bearer {await factory.create_token(await factory.get_default_user('admin'))}"}
    async with AsyncClient(transport=ASGITransport(api), base_url="http://fillgate", headers=headers) as client:
        yield client


async def test_invitation_saved_without_redis_is_sent_later(api, invite_user, start_redis, start_worker, mail_server):
    await invite_user()
    await api.state.dispatcher.wait_until_idle()

    await start_redis()
    await start_worker()

    assert (await wait_for_message(mail_server))["To"] == "ada@example.com"


async def test_worker_survives_a_redis_restart(invite_user, start_redis, start_worker, mail_server):
    redis_process = await start_redis()
    await start_worker()

    await stop_process(redis_process)
    await start_redis()
    await invite_user()

    assert (await wait_for_message(mail_server))["To"] == "ada@example.com"


async def test_worker_exits_on_sigterm_without_redis(start_redis, start_worker):
    redis_process = await start_redis()
    worker_process = await start_worker()
    await stop_process(redis_process)

    worker_process.terminate()

    # arq exits with status 1 if it cancels a job that is still recording its completion in Redis.
    assert await asyncio.wait_for(worker_process.wait(), TIMEOUT_SECONDS) in {0, 1}


async def test_no_secret_reaches_a_log_or_redis(
    admin_client, factory, start_redis, start_worker, mail_server, tmp_path, caplog
):
    caplog.set_level(logging.DEBUG, "fillgate")
    await start_redis()
    worker_process = await start_worker()
    email, password = (await factory.create_user()).email, secrets.token_urlsafe()

    await admin_client.post("/auth/code/request", json={"email": email})
    code = extract_code(await wait_for_message(mail_server))
    token = (await admin_client.post("/auth/code/verify", json={"email": email, "code": code})).json()["token"]
    await admin_client.put("/me/password", json={"newPassword": password}, headers={"Authorization": f"Bearer {token}"})

    redis_writes = "".join(path.read_text() for path in tmp_path.rglob("*.aof"))
    output = caplog.text + redis_writes + await read_output_until(worker_process, "send_mail ●")
    assert "send_mail" in redis_writes
    assert [secret for secret in (code, token, password) if secret in output] == []
