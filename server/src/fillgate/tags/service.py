from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from fillgate.access.actor import Actor
from fillgate.access.models import User
from fillgate.audit.models import AuditAction
from fillgate.audit.service import record_audit
from fillgate.core.clock import get_current_time
from fillgate.core.database import lock_row
from fillgate.core.errors import NotFoundError
from fillgate.core.pagination import Page, PageQuery, fetch_page
from fillgate.core.scan_codes import CodeKind, UnrecognisedCodeError, parse_scanned_code
from fillgate.tags.errors import TagAlreadyLinkedError, TagRevokedError
from fillgate.tags.models import QrTag, TagBatch
from fillgate.tags.schemas import TagBatchCreate, TagBatchDetail, TagBatchSummary, TagSummary


def select_batches() -> Select[TagBatch, int, str]:
    """Select the arguments of `build_batch_summary`."""
    used_count = select(func.count(col(QrTag.vehicle_id))).where(QrTag.batch_id == TagBatch.id)
    return select(TagBatch, used_count.scalar_subquery(), User.name).join_from(TagBatch, User)


def build_batch_summary(batch: TagBatch, used_count: int, created_by_name: str) -> TagBatchSummary:
    return TagBatchSummary(**batch.model_dump(), used_count=used_count, created_by_name=created_by_name)


async def list_tag_batches(session: AsyncSession, query: PageQuery) -> Page[TagBatchSummary]:
    return await fetch_page(
        session,
        select_batches(),
        query,
        table=TagBatch,
        sort_field="created_at",
        descending=True,
        build_item=build_batch_summary,
    )


async def get_tag_batch(session: AsyncSession, batch_id: UUID) -> TagBatchDetail:
    row = (await session.exec(select_batches().where(TagBatch.id == batch_id))).first()
    if row is None:
        raise NotFoundError(f"TagBatch id={batch_id} does not exist")
    tags = await session.exec(select(QrTag).where(QrTag.batch_id == batch_id).order_by(QrTag.short_code))
    summary = build_batch_summary(*row)
    return TagBatchDetail(**summary.model_dump(), tags=[TagSummary.model_validate(tag) for tag in tags])


async def insert_tags(session: AsyncSession, tags: Sequence[QrTag]) -> int:
    """Insert the `tags` whose id and short code are not taken, and return their count."""
    statement = insert(QrTag).values([tag.model_dump() for tag in tags]).on_conflict_do_nothing()
    return len((await session.exec(statement.returning(col(QrTag.id)))).all())


async def create_tag_batch(session: AsyncSession, actor: Actor, body: TagBatchCreate) -> TagBatchDetail:
    batch = TagBatch(tag_count=body.tag_count, created_by=actor.id)
    session.add(batch)
    await session.flush()
    missing_count = batch.tag_count
    while missing_count:
        missing_count -= await insert_tags(session, [QrTag(batch_id=batch.id) for _ in range(missing_count)])
    await record_audit(
        session, AuditAction.TAG_BATCH_CREATED, user_id=actor.id, entity_id=batch.id, subject=str(batch.tag_count)
    )
    return await get_tag_batch(session, batch.id)


async def lock_tag(session: AsyncSession, tag_code: str) -> QrTag:
    """Lock the tag of `tag_code` until commit. An unseen payload is pre-printed stock, so its row is created."""
    code = parse_scanned_code(tag_code, CodeKind.VEHICLE)
    condition = QrTag.short_code == code.short_code if code.id is None else QrTag.id == code.id
    statement = select(QrTag).where(condition).with_for_update(key_share=True)
    while (tag := (await session.exec(statement)).first()) is None:
        if code.id is None:
            raise UnrecognisedCodeError(f"no tag has short_code={code.short_code}")
        await insert_tags(session, [QrTag(id=code.id)])
    return tag


async def claim_tag(session: AsyncSession, tag_code: str, vehicle_id: UUID) -> QrTag:
    """Link the unused tag of `tag_code`, a payload or a short code, to `vehicle_id`."""
    tag = await lock_tag(session, tag_code)
    if tag.revoked_at is not None:
        raise TagRevokedError(f"tag_id={tag.id} was replaced")
    if tag.vehicle_id is not None:
        raise TagAlreadyLinkedError(f"tag_id={tag.id} is already linked to a vehicle")
    tag.vehicle_id = vehicle_id
    return tag


async def revoke_tag(session: AsyncSession, tag_id: UUID) -> QrTag:
    tag = await lock_row(session, QrTag, tag_id)
    tag.revoked_at = get_current_time()
    return tag
