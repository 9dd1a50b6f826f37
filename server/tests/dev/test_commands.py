import json
from email.message import EmailMessage

import aiosmtplib
import pytest
from httpx import ASGITransport, AsyncClient

from fillgate_dev.app import create_app
from fillgate_dev.prepare import prepare_database
from fillgate_dev.smtp import start_smtp_server
from fillgate_dev.worker import run_worker
from tests.support.outages import reserve_unavailable_port

pytestmark = pytest.mark.usefixtures("set_valid_environment")


@pytest.fixture
def closed_port():
    with reserve_unavailable_port("refused") as port:
        yield port


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("http://localhost:8081", 200), ("http://127.0.0.1:19006", 200), ("http://localhost.example.com", 400)],
)
async def test_preflight_allows_only_loopback_origins(origin, expected_status):
    async with AsyncClient(transport=ASGITransport(create_app()), base_url="http://fillgate") as client:
        response = await client.options("/me", headers={"Origin": origin, "Access-Control-Request-Method": "GET"})

    assert response.status_code == expected_status


def test_prepare_without_postgresql_exits_with_one_line(monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/fillgate")

    with pytest.raises(SystemExit, match=r"\A.*DATABASE_URL.*\Z"):
        prepare_database()


def test_worker_without_redis_returns_with_one_line(monkeypatch, capsys, closed_port):
    monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{closed_port}")

    run_worker()

    assert capsys.readouterr().out == "Cannot use Redis at REDIS_URL: running without mail and live updates.\n"


async def test_smtp_server_writes_each_mail_as_json(tmp_path):
    message = EmailMessage()
    message["From"], message["To"], message["Subject"] = "sender@example.com", "filler@example.com", "Ẹ káàbọ̀"
    message.set_content("Text")
    message.add_alternative("<p>Text</p>", subtype="html")

    async with await start_smtp_server(0, tmp_path) as server:
        hostname, port = server.sockets[0].getsockname()
        await aiosmtplib.send(message, hostname=hostname, port=port)

    [path] = tmp_path.iterdir()
    mail = {key: value.strip() for key, value in json.loads(path.read_bytes()).items()}
    assert mail == {"to": "filler@example.com", "subject": "Ẹ káàbọ̀", "text": "Text", "html": "<p>Text</p>"}
