import pytest
from sqlmodel import select

from fillgate.access.models import User
from fillgate.core.errors import ValidationFailedError
from fillgate.core.pagination import PageQuery, fetch_page


async def fetch_names(factory, *, sort_field="name", descending=False, **query):
    async with factory.session_factory() as session:
        return await fetch_page(
            session,
            select(User),
            PageQuery(**query),
            table=User,
            sort_field=sort_field,
            descending=descending,
            build_item=lambda user: user.name,
        )


@pytest.mark.parametrize(
    ("order", "expected_names"),
    [
        ({"sort_field": "name"}, ["ada", "Bola", "Bola", "Chidi"]),
        ({"sort_field": "created_at", "descending": True}, ["Bola", "ada", "Chidi", "Bola"]),
    ],
)
async def test_consecutive_pages_return_each_row_once(factory, order, expected_names):
    for name in ["Bola", "Chidi", "ada", "Bola"]:
        await factory.create_user(role="admin", name=name)

    first_page = await fetch_names(factory, limit=2, **order)
    second_page = await fetch_names(factory, limit=2, cursor=first_page.next_cursor, **order)

    assert [*first_page.items, *second_page.items] == expected_names


async def test_last_page_has_no_cursor(factory):
    await factory.create_user(role="admin")

    page = await fetch_names(factory, limit=1)

    assert page.next_cursor is None


@pytest.mark.parametrize("cursor", ["", "not base64", "WzFd", "é"])
async def test_malformed_cursor_fails_validation(factory, cursor):
    with pytest.raises(ValidationFailedError):
        await fetch_names(factory, cursor=cursor)
