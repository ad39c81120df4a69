"""An SMTP server that prints and keeps each message instead of delivering it."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.network import LOOPBACK
from kitroll.schemas.base import Schema


class ReceivedMail(Schema):
    to: str
    subject: str
    body: str


class MailSink:
    def __init__(self, port: int) -> None:
        self.port = port
        self._messages: list[ReceivedMail] = []

    @contextmanager
    def run_server(self) -> Iterator[None]:
        controller = Controller(self, LOOPBACK, self.port, server_hostname="localhost")
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    def list_messages(self, to: str) -> list[ReceivedMail]:
        """Return the messages for the address `to`, oldest first."""
        return [message for message in self._messages if message.to == to.lower()]

    async def handle_DATA(  # noqa: N802 (aiosmtpd finds its hooks by name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(
            to=envelope.rcpt_tos[0], subject=message["Subject"], body=message.get_content()
        )
        self._messages.append(mail)
        print(f"\nMail to {mail.to}: {mail.subject}\n\n{mail.body}", flush=True)
        return "250 OK"
