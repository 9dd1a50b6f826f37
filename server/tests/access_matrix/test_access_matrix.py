import re

import pytest

from fillgate.access.models import Role
from tests.access_matrix.routes import PUBLIC, ROLES, ROUTES, Scope
from tests.support.images import build_image

# An author is assigned to the location of the records and created them.
ALLOWED_CONDITIONS = {
    Scope.ALL: {"author", "assigned location", "other location"},
    Scope.ASSIGNED: {"author", "assigned location"},
    Scope.OWN: {"author"},
    None: set(),
}


def get_expected_outcome(route, role, condition):
    if route.scopes is PUBLIC or condition in ALLOWED_CONDITIONS[route.scopes.get(role)]:
        return "allowed"
    return {"disabled": "403 account_disabled", "no token": "401 unauthenticated"}.get(condition, "refused")


def get_outcome(response, marker):
    if response.is_success:
        return "allowed" if marker in response.text else "refused"
    outcome = f"{response.status_code} {response.json()['code']}"
    return "refused" if outcome == "403 forbidden" else outcome


def build_request_arguments(route, placeholders):
    method, url = route.request_line.format_map(placeholders).split()
    body = route.body and {
        name: value.format_map(placeholders) if isinstance(value, str) else value for name, value in route.body.items()
    }
    files = {"file": build_image()} if route.has_upload else None
    return {"method": method, "url": url, "json": body, "files": files}


def remove_parameters(request_line):
    return re.sub(r"\{\w+\}", "{}", request_line.partition("?")[0])


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.request_line)
async def test_route_admits_only_permitted_callers(route, client, connection, headers_by_caller, placeholders):
    request_arguments = build_request_arguments(route, placeholders)

    outcomes = {}
    for caller, headers in headers_by_caller.items():
        async with connection.begin_nested() as savepoint:
            response = await client.request(**request_arguments, headers=headers)
            await savepoint.rollback()
        outcomes[caller] = get_outcome(response, route.marker.format_map(placeholders))

    assert outcomes == {caller: get_expected_outcome(route, *caller) for caller in headers_by_caller}


def test_every_route_has_a_row(running_app):
    paths = running_app.openapi()["paths"]
    documented_routes = {remove_parameters(f"{method.upper()} {path}") for path in paths for method in paths[path]}

    assert {remove_parameters(route.request_line) for route in ROUTES} == documented_routes


def test_every_role_is_a_caller():
    assert set(ROLES) == set(Role)
