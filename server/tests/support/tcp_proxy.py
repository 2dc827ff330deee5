import select
import socket
import socketserver
import threading
from contextlib import suppress

POLL_INTERVAL_S = 0.02


class RelayHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.target) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                readable_sockets, _, _ = select.select(peers, [], [], POLL_INTERVAL_S)
                for source in readable_sockets:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    if not self.server.is_stalled:
                        peers[source].sendall(data)


class TcpProxy(socketserver.ThreadingTCPServer):
    """Relays to `target`.

    It closes every connection while `is_available` is false, and keeps connections open but
    discards their data while `is_stalled` is true.
    """

    daemon_threads = True

    def __init__(self, target):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.target = target
        self.port = self.server_address[1]
        self.is_available = True
        self.is_stalled = False
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_S], daemon=True).start()

    def __exit__(self, *exception):
        self.shutdown()
        self.server_close()
