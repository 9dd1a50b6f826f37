"""Schemathesis sends valid and invalid requests to every operation. Set FUZZ_OPTIONS for a longer run."""

import asyncio
import os
import sys

import pytest

from fillgate.access.models import Role
from tests.support.live_server import start_live_server

OPTIONS = os.environ.get("FUZZ_OPTIONS", "--phases=fuzzing --max-examples=5").split()
CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"


async def create_path_parameters(factory):
    """Return ids of existing rows. With random ids, most requests would end at a 404."""
    account = await factory.create_account(balance_minor=10_000_000)
    fill = await factory.create_fill(account=account)
    arm = await factory.create_arm()
    return {
        "user_id": (await factory.create_user()).id,
        "location_id": fill.location_id,
        "dispenser_id": arm.dispenser_id,
        "arm_id": arm.id,
        "vehicle_id": (await factory.create_vehicle(status="pending")).id,
        "gate_entry_id": (await factory.create_gate_entry()).id,
        "fill_id": fill.id,
        "account_id": account.id,
    }


async def run_schemathesis(base_url, token, path_parameters, directory):
    """Return the exit code and the output."""
    lines = [f'"path.{name}" = "{value}"' for name, value in path_parameters.items()]
    lines.append(f'"query.locationId" = "{path_parameters["location_id"]}"')
    (directory / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        f"{sys.prefix}/bin/schemathesis",
        "run",
        f"{base_url}/openapi.json",
        f"--header=Authorization: Bearer {token}",
        f"--checks={CHECKS}",
        *OPTIONS,
        "--seed=1",
        "--suppress-health-check=all",
        # Signing out would revoke the token for the remaining operations.
        "--exclude-path=/auth/logout",
        cwd=directory,
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


@pytest.mark.parametrize("role", [role.value for role in Role])
async def test_generated_requests_get_documented_responses(factory, settings, tmp_path, role):
    path_parameters = await create_path_parameters(factory)
    token = await factory.create_token(await factory.get_default_user(role))

    async with start_live_server(settings, log_level="WARNING") as client:
        exit_code, output = await run_schemathesis(client.base_url, token, path_parameters, tmp_path)

    assert exit_code == 0, output
