"""The interface through which the server sends mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from aisleworth.core.errors import ErrorCode, UpstreamUnavailableError


class MailDeliveryError(UpstreamUnavailableError):
    """The mail server was unreachable or refused the message."""

    code = ErrorCode.MAIL_UNAVAILABLE


@dataclass(frozen=True)
class CsvAttachment:
    file_name: str
    content: str


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    attachments: Sequence[CsvAttachment] = ()


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""
