"""A loopback TCP proxy that injects connection faults."""

import asyncio
import random
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

CHUNK_BYTES = 65536


class FaultProxy:
    """Forwards to one upstream address.

    With `response_drop_rate`, that share of upstream chunks is discarded and the connection
    reset, so the upstream has acted on a request whose outcome the client never learns.
    With `is_unresponsive`, connections stay open and nothing is forwarded.
    """

    def __init__(self, upstream_host, upstream_port, *, seed):
        self.port = None
        self.response_drop_rate = 0.0
        self.is_refusing = False
        self.is_unresponsive = False
        self.dropped_response_count = 0
        self.cut_connection_count = 0
        self._upstream_address = (upstream_host, upstream_port)
        self._random = random.Random(seed)
        self._client_writers = set()
        self._handlers = set()

    @asynccontextmanager
    async def serve(self) -> AsyncIterator["FaultProxy"]:
        server = await asyncio.start_server(self._handle_client, "127.0.0.1", 0)
        self.port = server.sockets[0].getsockname()[1]
        try:
            yield self
        finally:
            server.close()
            for writer in self._client_writers:
                writer.transport.abort()
            await asyncio.gather(*self._handlers)

    def cut_connections(self):
        self.cut_connection_count += len(self._client_writers)
        for writer in self._client_writers:
            writer.transport.abort()

    async def _handle_client(self, client_reader, client_writer):
        self._handlers.add(asyncio.current_task())
        self._client_writers.add(client_writer)
        try:
            if not self.is_refusing:
                with suppress(OSError):
                    await self._relay(client_reader, client_writer)
        finally:
            client_writer.transport.abort()
            self._client_writers.discard(client_writer)
            self._handlers.discard(asyncio.current_task())

    async def _relay(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await asyncio.open_connection(*self._upstream_address)
        await asyncio.gather(
            self._copy_stream(client_reader, upstream_writer, is_response=False),
            self._copy_stream(upstream_reader, client_writer, is_response=True),
        )

    async def _copy_stream(self, reader, writer, *, is_response):
        with suppress(OSError):
            while (chunk := await reader.read(CHUNK_BYTES)) and not writer.is_closing():
                if is_response and self._random.random() < self.response_drop_rate:
                    self.dropped_response_count += 1
                    break
                if not self.is_unresponsive:
                    writer.write(chunk)
                    await writer.drain()
        writer.close()
