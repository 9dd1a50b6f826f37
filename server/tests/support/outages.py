"""Loopback endpoints that simulate an unavailable service."""

import asyncio
import socket
from contextlib import closing, contextmanager, suppress

from httpx import URL


@contextmanager
def reserve_unavailable_port(failure):
    """Yield a port whose connections are `refused`, or `stalled`: established and never answered."""
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if failure == "stalled":
            listener.listen()
        yield listener.getsockname()[1]


class RedisProxy:
    """Forwards a loopback port to Redis, so a test can interrupt one client without stopping the server."""

    def __init__(self, redis_url):
        self._redis_url = redis_url
        self._writers = []
        self._is_forwarding = True

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", 0)
        self.url = URL(str(self._redis_url), host="127.0.0.1", port=self._server.sockets[0].getsockname()[1])
        return self

    async def __aexit__(self, *_):
        self.stop_forwarding()
        self._server.close()

    def start_forwarding(self):
        self._is_forwarding = True

    def stop_forwarding(self):
        self._is_forwarding = False
        for writer in self._writers:
            writer.close()

    async def _forward_connection(self, client_reader, client_writer):
        if not self._is_forwarding:
            client_writer.close()
            return
        self._writers.append(client_writer)
        redis_reader, redis_writer = await asyncio.open_connection(self._redis_url.host, self._redis_url.port)
        await asyncio.gather(copy_stream(client_reader, redis_writer), copy_stream(redis_reader, client_writer))


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
