from unittest.mock import AsyncMock

from sqlmodel.ext.asyncio.session import AsyncSession

from fillgate.core.dispatcher import Dispatcher, publish_after_commit


async def dispatch_messages(dispatcher, *messages):
    """Dispatch each of `messages` as the commit of its own request."""
    for message in messages:
        session = AsyncSession()
        publish_after_commit(session, "channel", message)
        dispatcher.dispatch_commands(session)
    await dispatcher.wait_until_idle()


async def test_equal_pending_messages_are_published_once():
    redis = AsyncMock()

    await dispatch_messages(Dispatcher(redis), "fill", "vehicle", "fill")

    assert [call.args[1] for call in redis.publish.await_args_list] == ["fill", "vehicle"]


async def test_publishing_resumes_after_a_failure():
    redis = AsyncMock()
    redis.publish.side_effect = [ConnectionRefusedError, 1]
    dispatcher = Dispatcher(redis)
    await dispatch_messages(dispatcher, "fill")

    await dispatch_messages(dispatcher, "fill")

    assert redis.publish.await_count == 2
