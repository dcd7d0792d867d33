"""A loopback proxy to the test database that can refuse connections or stall them."""

import contextlib
import select
import socket
import socketserver
import threading

from sqlalchemy import Engine

POLL_SECONDS = 0.02


class RelayHandler(socketserver.BaseRequestHandler):
    server: "DatabaseProxy"

    def handle(self) -> None:
        with contextlib.suppress(OSError), self.server.connect_to_database() as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while not self.server.is_down:
                readable_sockets, _, _ = select.select(list(peers), [], [], POLL_SECONDS)
                self.server.is_forwarding.wait()
                for source in readable_sockets:
                    data = source.recv(65536)
                    if not data or self.server.is_down:
                        return
                    peers[source].sendall(data)


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, engine: Engine) -> None:
        super().__init__(("127.0.0.1", 0), RelayHandler)
        with engine.connect() as connection:
            info = connection.connection.driver_connection.info
            self._database_host, self._database_port = info.host, info.port
            self.url = engine.url.set(host="127.0.0.1", port=self.server_address[1], query={})
        self.is_down = False
        self.is_forwarding = threading.Event()
        self.is_forwarding.set()

    def connect_to_database(self) -> socket.socket:
        if not self._database_host.startswith("/"):
            return socket.create_connection((self._database_host, self._database_port))
        unix_socket = socket.socket(socket.AF_UNIX)
        unix_socket.connect(f"{self._database_host}/.s.PGSQL.{self._database_port}")
        return unix_socket

    def drop_connections(self) -> None:
        self.is_down = True

    def stall_connections(self) -> None:
        self.is_forwarding.clear()

    def restore_service(self) -> None:
        self.is_down = False
        self.is_forwarding.set()
