import asyncio
import secrets

import pytest
from typer.testing import CliRunner

from fillgate import cli
from fillgate.access.models import User
from fillgate.audit.models import AuditLog
from tests.support.mail import find_free_port

PASSWORD = secrets.token_urlsafe()


@pytest.fixture
def create_admin(app, settings):
    def run_command(stdin=f"{PASSWORD}\n", options=("--password-stdin",), email=" Ada@Example.com", **environment):
        arguments = ["create-admin", "--name", "Ada Obi", "--email", email, *options]
        environment.setdefault("DATABASE_URL", str(settings.database_url))
        # The command starts its own event loop.
        return asyncio.to_thread(CliRunner().invoke, cli.app, arguments, input=stdin, env=environment)

    return run_command


@pytest.mark.parametrize("options", [["--password-stdin"], []])
async def test_created_admin_can_sign_in(create_admin, anonymous_client, options):
    result = await create_admin(f"{PASSWORD}\n{PASSWORD}\n", options)

    response = await anonymous_client.post("/auth/login", json={"email": "ada@example.com", "password": PASSWORD})

    assert (result.exit_code, response.json()["user"]["role"]) == (0, "admin")
    assert PASSWORD not in result.output


async def test_creation_is_audited(create_admin, factory):
    await create_admin()

    [row] = await factory.list_rows(AuditLog)
    assert (row.action, row.subject) == ("user.created", "Ada Obi")


async def test_created_admin_cannot_be_deleted(create_admin, admin_client, factory):
    await create_admin()
    [admin] = await factory.list_rows(User, email="ada@example.com")

    assert (await admin_client.delete(f"/users/{admin.id}")).status_code == 409


async def test_duplicate_email_is_refused(create_admin):
    await create_admin()

    result = await create_admin()

    assert (result.exit_code, result.stderr) == (1, "Error: email=ada@example.com belongs to another user\n")


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"stdin": ""}, "at least 10"),
        ({"stdin": "password123\n"}, "too common"),
        ({"email": "ada"}, "email: "),
        ({"DATABASE_URL": None}, "Invalid setting DATABASE_URL"),
    ],
)
async def test_invalid_input_names_the_cause(create_admin, factory, arguments, expected_message):
    result = await create_admin(**arguments)

    assert (result.exit_code, await factory.list_rows(User)) == (1, [])
    assert expected_message in result.stderr


async def test_unreachable_database_names_the_setting(create_admin):
    result = await create_admin(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/fillgate")

    assert "the database at DATABASE_URL is not usable" in result.stderr
