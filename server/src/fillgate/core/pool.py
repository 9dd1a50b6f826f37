"""The connection pool's waiting order and liveness check."""

import asyncio
from functools import cached_property
from selectors import EVENT_READ, DefaultSelector

from sqlalchemy import AdaptedConnection, AsyncAdaptedQueuePool, PoolProxiedConnection, exc
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Serves callers in arrival order. In the base class, new callers can overtake a waiting one until its timeout."""

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.checkout_lock.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"no connection became free within {self.timeout()} seconds") from error

    def connect(self) -> PoolProxiedConnection:
        if self.checkedout() < self.size() and not self.checkout_lock.locked():
            return super().connect()
        await_(self.acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, without the round trip of `pool_pre_ping`.

    The socket of an idle connection becomes readable when the server closes it.
    """
    with DefaultSelector() as selector:
        selector.register(connection.driver_connection, EVENT_READ)
        if selector.select(timeout=0):
            raise exc.DisconnectionError("PostgreSQL closed the idle connection")
