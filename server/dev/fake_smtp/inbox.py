"""The aiosmtpd handler that prints and stores each message."""

from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

MAX_MESSAGE_COUNT = 1000


@dataclass(frozen=True)
class Message:
    recipients: list[str]
    subject: str
    body: str
    received_at: datetime


def parse_message(envelope: Envelope) -> Message:
    email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    body_part = email.get_body(preferencelist=("plain", "html"))
    return Message(
        recipients=[address.lower() for address in envelope.rcpt_tos],
        subject=str(email.get("Subject", "")),
        body=body_part.get_content().replace("\r\n", "\n") if body_part else "",
        received_at=datetime.now(UTC),
    )


class Inbox:
    def __init__(self) -> None:
        self._messages: deque[Message] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = parse_message(envelope)
        self._messages.appendleft(message)
        recipients = ", ".join(message.recipients)
        print(f"Mail to {recipients}: {message.subject}\n{message.body}", flush=True)
        return "250 OK"

    def list_messages(self) -> list[Message]:
        """Return the stored messages, newest first."""
        return list(self._messages)

    def find_latest_message(self, address: str) -> Message | None:
        recipient = address.strip().lower()
        return next(
            (message for message in self.list_messages() if recipient in message.recipients), None
        )
