from datetime import timedelta

import pytest

from fillgate.access.models import SignInMethod, UserSession
from fillgate.core.clock import get_current_time


@pytest.fixture
async def lekki(factory):
    return await factory.create_location(name="Lekki")


@pytest.fixture
async def staff(factory, location, lekki):
    await factory.create_user(name="Zainab", email="z_100@example.com", last_sign_in_at=get_current_time())
    await factory.create_user(name="Émeka", email="emeka@example.com", role="entry", locations=[lekki, location])
    await factory.create_user(name="bola", email="bola@example.com", status="disabled")


def get_names(page):
    return [item["name"] for item in page["items"]]


@pytest.mark.usefixtures("staff")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"q": " éME "}, ["Émeka"]),
        ({"q": "BOLA@"}, ["bola"]),
        ({"q": "_"}, ["Zainab"]),
        ({"q": "%"}, []),
        ({"role": "filler"}, ["bola", "Zainab"]),
        ({"status": "invited"}, ["Émeka"]),
        ({"status": "disabled"}, ["bola"]),
        ({"status": "active", "role": "filler"}, ["Zainab"]),
    ],
)
async def test_list_is_filtered(admin_client, query, expected_names):
    page = (await admin_client.get("/users", params=query)).json()

    assert (get_names(page), page["totalCount"]) == (expected_names, len(expected_names))


@pytest.mark.usefixtures("staff")
async def test_location_filter_keeps_all_location_names_of_a_row(admin_client, lekki):
    [item] = (await admin_client.get("/users", params={"locationId": str(lekki.id)})).json()["items"]

    assert [location["name"] for location in item["locations"]] == ["Ikeja Station", "Lekki"]


@pytest.mark.usefixtures("staff")
async def test_later_page_continues_by_name_and_carries_the_total(admin_client):
    cursor = (await admin_client.get("/users", params={"limit": 2})).json()["nextCursor"]

    page = (await admin_client.get("/users", params={"limit": 2, "cursor": cursor})).json()

    assert (get_names(page), page["totalCount"], page["nextCursor"]) == (["Émeka", "Zainab"], 4, None)


async def test_detail_lists_only_unexpired_sessions(admin_client, factory, user):
    await factory.create_token(user, SignInMethod.CODE)
    last_used_at = get_current_time() - timedelta(days=15)
    await factory.save_row(UserSession(user_id=user.id, method=SignInMethod.PASSWORD, last_used_at=last_used_at))

    detail = (await admin_client.get(f"/users/{user.id}")).json()

    [user_session] = detail["activeSessions"]
    assert (user_session["method"], user_session["createdAt"]) == ("code", detail["lastSignInAt"])
