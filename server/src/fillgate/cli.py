"""The `fillgate` command."""

import asyncio
import json
import sys
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from fillgate.core.database import create_engine, create_session_factory
from fillgate.core.errors import ApiError
from fillgate.core.settings import DatabaseSettings
from fillgate.main import build_api
from fillgate.users import service as users_service
from fillgate.users.schemas import AdminCreate

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_command() -> None:
    """Administer a Fillgate server."""


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_api().openapi(), indent=2) + "\n", encoding="utf-8")


@app.command()
def create_admin(
    name: Annotated[str, typer.Option(help="The Admin's full name.")],
    email: Annotated[str, typer.Option(help="The address that the Admin signs in with.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input instead of prompting.")
    ] = False,
) -> None:
    """Create an Admin in the database that DATABASE_URL names."""
    settings = DatabaseSettings.read_environment()
    try:
        body = AdminCreate(name=name, email=email, password=read_password(password_stdin))
        asyncio.run(save_admin(settings, body))
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except ApiError as error:
        exit_with_error(error.message)
    except DBAPIError as error:
        cause = "run `alembic upgrade head` first" if isinstance(error.orig, UndefinedTable) else error.orig
        exit_with_error(f"the database at DATABASE_URL is not usable: {cause}")
    typer.echo(f"Created the Admin {body.email}")


def read_password(password_stdin: bool) -> str:
    if password_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


async def save_admin(settings: DatabaseSettings, body: AdminCreate) -> None:
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine).begin() as session:
            await users_service.create_admin(session, body)
    finally:
        await engine.dispose()


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)
