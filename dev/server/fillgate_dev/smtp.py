"""`python -m fillgate_dev.smtp`"""

import asyncio
import json
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from typing import Annotated

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session
from uuid_utils import uuid7

HOST = "127.0.0.1"


def get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body((subtype,))
    return "" if body is None else str(body.get_content())


class MailHandler:
    def __init__(self, output_directory: Path | None) -> None:
        self._output_directory = output_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802  (aiosmtpd hook)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {
            "to": ", ".join(envelope.rcpt_tos),
            "subject": str(message["Subject"]),
            "text": get_body_text(message, "plain"),
            "html": get_body_text(message, "html"),
        }
        print(f"To: {mail['to']}\nSubject: {mail['subject']}\n\n{mail['text']}", flush=True)
        if self._output_directory is not None:
            write_mail_file(self._output_directory, mail)
        return "250 OK"


def write_mail_file(output_directory: Path, mail: dict[str, str]) -> None:
    """File names sort by arrival. The rename is atomic, so a reader never sees a partial file."""
    output_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = output_directory / f"{uuid7()}.tmp"
    temporary_path.write_text(json.dumps(mail), encoding="utf-8")
    temporary_path.rename(temporary_path.with_suffix(".json"))


async def start_smtp_server(port: int, output_directory: Path | None) -> asyncio.Server:
    handler = MailHandler(output_directory)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), HOST, port
    )


def run_smtp_server(
    port: Annotated[int, typer.Option(envvar="SMTP_PORT")],
    output_directory: Annotated[Path | None, typer.Option(help="Also write each mail here as JSON.")] = None,
) -> None:
    """Accept mail on the loopback interface and print it instead of delivering it."""

    async def serve_connections() -> None:
        server = await start_smtp_server(port, output_directory)
        print(f"Accepting mail on {HOST}:{port}.", flush=True)
        await server.serve_forever()

    asyncio.run(serve_connections())


if __name__ == "__main__":
    typer.run(run_smtp_server)
