import email
import email.policy
import queue
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.processes import TIMEOUT_S


class Inbox:
    def __init__(self):
        self._messages = queue.Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self._messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def wait_for_message(self):
        return self._messages.get(timeout=TIMEOUT_S)


@contextmanager
def run_smtp_server(port):
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=port, ready_timeout=TIMEOUT_S)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
