from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import Uuid, column, table
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.access.actor import Actor
from fillgate.access.models import Role, User
from fillgate.accounts.attention import build_low_funds_filter
from fillgate.accounts.entries import create_entry
from fillgate.accounts.models import AccountKind, CustomerAccount
from fillgate.accounts.schemas import (
    AccountCreate,
    AccountDetail,
    AccountEntryCreate,
    AccountOption,
    AccountPage,
    AccountQuery,
    AccountSummary,
    AccountUpdate,
)
from fillgate.audit.models import AuditAction
from fillgate.audit.schemas import AuditDetails
from fillgate.audit.service import apply_changes, record_audit
from fillgate.core.database import flush_changes, lock_row
from fillgate.core.errors import ClientKeyReusedError, ForbiddenError, NotFoundError, ValidationFailedError
from fillgate.core.pagination import fetch_page

# The vehicles package imports this one, so its model cannot be imported here.
VEHICLES_TABLE = table("vehicles", column("account_id", Uuid))


async def list_accounts(session: AsyncSession, actor: Actor, query: AccountQuery) -> AccountPage:
    is_admin = actor.role is Role.ADMIN
    statement = select(CustomerAccount, build_low_funds_filter())
    if query.q:
        statement = statement.where(col(CustomerAccount.name).icontains(query.q, autoescape=True))
    if query.kind is not None:
        statement = statement.where(CustomerAccount.kind == query.kind)
    if query.needs_attention:
        if not is_admin:
            raise ForbiddenError(f"needsAttention reveals balances, which role={actor.role} may not read")
        statement = statement.where(build_low_funds_filter())

    def build_item(account: CustomerAccount, needs_attention: bool) -> AccountSummary | AccountOption:
        return build_summary(account, needs_attention) if is_admin else AccountOption.model_validate(account)

    page = await fetch_page(session, statement, query, table=CustomerAccount, sort_field="name", build_item=build_item)
    return AccountPage(items=page.items, next_cursor=page.next_cursor)


def build_summary(account: CustomerAccount, needs_attention: bool) -> AccountSummary:
    return AccountSummary(
        **account.model_dump(), available_minor=account.available_minor, needs_attention=needs_attention
    )


async def get_account(session: AsyncSession, account_id: UUID) -> AccountDetail:
    count_subquery = select(func.count()).where(VEHICLES_TABLE.c.account_id == account_id).scalar_subquery()
    statement = select(CustomerAccount, build_low_funds_filter(), count_subquery)
    row = (await session.exec(statement.where(CustomerAccount.id == account_id))).first()
    if row is None:
        raise NotFoundError(f"CustomerAccount id={account_id} does not exist")
    account, needs_attention, vehicle_count = row
    return AccountDetail(**dict(build_summary(account, needs_attention)), vehicle_count=vehicle_count)


async def create_account(session: AsyncSession, actor: Actor, body: AccountCreate) -> tuple[AccountDetail, bool]:
    """Return the account and whether the request is a replay. The actor's lock serialises concurrent retries."""
    request_sha256 = sha256(f"{actor.id}{body.model_dump_json()}".encode()).hexdigest()
    reuse_error = ClientKeyReusedError(f"client_key={body.client_key} was used by another user or with other values")
    if body.client_key is not None:
        await lock_row(session, User, actor.id)
        statement = select(CustomerAccount).where(CustomerAccount.client_key == body.client_key)
        if account := (await session.exec(statement)).first():
            if account.request_sha256 != request_sha256:
                raise reuse_error
            return await get_account(session, account.id), True

    validate_credit_limit(body.kind, body.credit_limit_minor)
    if body.opening_balance_minor != 0 and body.opening_balance_note is None:
        message = "openingBalanceNote is required if openingBalanceMinor is not 0"
        raise ValidationFailedError(message, field_errors={"openingBalanceNote": message})

    account = CustomerAccount(
        client_key=body.client_key,
        request_sha256=request_sha256,
        name=body.name,
        kind=body.kind,
        credit_limit_minor=body.credit_limit_minor,
    )
    session.add(account)
    await flush_changes(session, {"uq_customer_accounts_client_key": reuse_error})
    await record_audit(
        session, AuditAction.ACCOUNT_CREATED, user_id=actor.id, entity_id=account.id, subject=account.name
    )
    if body.opening_balance_minor != 0:
        opening_entry = AccountEntryCreate(
            client_key=uuid4(),
            kind="adjustment",
            amount_minor=body.opening_balance_minor,
            note=body.opening_balance_note,
        )
        await create_entry(session, actor, account.id, opening_entry)
    return await get_account(session, account.id), False


async def update_account(session: AsyncSession, actor: Actor, account_id: UUID, body: AccountUpdate) -> AccountDetail:
    """Apply `body`. A credit limit below the amount owed is valid: it blocks further credit fills."""
    account = await lock_row(session, CustomerAccount, account_id)
    new_values = body.model_dump()
    validate_credit_limit(account.kind, new_values.get("credit_limit_minor"))
    if changes := apply_changes(account, new_values):
        await record_audit(
            session,
            AuditAction.ACCOUNT_UPDATED,
            user_id=actor.id,
            entity_id=account.id,
            subject=account.name,
            details=AuditDetails(changes=changes),
        )
    return await get_account(session, account.id)


def validate_credit_limit(kind: AccountKind, credit_limit_minor: int | None) -> None:
    if kind == AccountKind.ADVANCE and credit_limit_minor:
        message = "creditLimitMinor must be 0 for kind=advance"
        raise ValidationFailedError(message, field_errors={"creditLimitMinor": message})
