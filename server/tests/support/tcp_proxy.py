"""A loopback proxy that simulates an outage of the service behind it."""

import asyncio
from contextlib import asynccontextmanager, closing, suppress

CHUNK_BYTES = 65536


class TcpProxy:
    def __init__(self, upstream_address):
        self.port = None
        self._upstream_address = upstream_address
        self._is_disconnected = False
        self._is_dropping_data = False
        self._writers = []

    def disconnect_clients(self):
        """Close current and future connections, as a stopped service does."""
        self._is_disconnected = True
        for writer in self._writers:
            writer.close()

    def drop_data(self):
        """Keep connections open and forward nothing, as a network partition does."""
        self._is_dropping_data = True

    def restore_service(self):
        self._is_disconnected = False
        self._is_dropping_data = False

    async def handle_connection(self, client_reader, client_writer):
        if self._is_disconnected:
            client_writer.close()
            return
        upstream_reader, upstream_writer = await self._connect_upstream()
        self._writers += [client_writer, upstream_writer]
        await asyncio.gather(
            self._forward_data(client_reader, upstream_writer),
            self._forward_data(upstream_reader, client_writer),
        )

    async def _connect_upstream(self):
        if isinstance(self._upstream_address, str):
            return await asyncio.open_unix_connection(self._upstream_address)
        return await asyncio.open_connection(*self._upstream_address)

    async def _forward_data(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while data := await reader.read(CHUNK_BYTES):
                if not self._is_dropping_data:
                    writer.write(data)


@asynccontextmanager
async def run_tcp_proxy(upstream_address):
    proxy = TcpProxy(upstream_address)
    with closing(await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0)) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.disconnect_clients()
