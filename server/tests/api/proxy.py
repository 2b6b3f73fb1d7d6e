"""A loopback TCP proxy that makes a service look restarted, without touching the service."""

import socket
import threading
from contextlib import contextmanager, suppress

from dev.processes import LOOPBACK_HOST


class OutageProxy:
    """`upstream` is a (host, port) pair or the path of a Unix socket."""

    def __init__(self, upstream):
        self._upstream = upstream
        self._listener = socket.create_server((LOOPBACK_HOST, 0))
        self._client_sockets = []
        self._is_down = False
        self.refused_count = 0
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_clients, daemon=True).start()

    @contextmanager
    def simulate_outage(self):
        """Break the open connections, and refuse new ones until the block ends."""
        self._is_down, self.refused_count = True, 0
        self._break_connections()
        try:
            yield
        finally:
            self._is_down = False

    def close(self):
        self._break_connections()
        _shut_down(self._listener)
        self._listener.close()

    def _break_connections(self):
        while self._client_sockets:
            _shut_down(self._client_sockets.pop())

    def _accept_clients(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                threading.Thread(target=self._serve_client, args=[client], daemon=True).start()

    def _serve_client(self, client):
        with client, self._connect_upstream() as upstream:
            self._client_sockets.append(client)
            if self._is_down:
                self.refused_count += 1
            else:
                threading.Thread(target=_forward, args=[upstream, client], daemon=True).start()
                _forward(client, upstream)

    def _connect_upstream(self):
        if isinstance(self._upstream, tuple):
            return socket.create_connection(self._upstream)
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self._upstream)
        return upstream


def _forward(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    _shut_down(destination)


def _shut_down(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
