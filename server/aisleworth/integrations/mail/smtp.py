"""MailSender over SMTP."""

import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

from pydantic import SecretStr

from aisleworth.core.mail import Mail, MailDeliveryError, MailSender
from aisleworth.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True, kw_only=True)
class SmtpMailSender:
    host: str
    port: int
    security: Literal["starttls", "tls", "none"]
    from_address: str
    username: str | None
    password: SecretStr | None

    async def send_mail(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._deliver_mail, mail)
        except OSError as error:
            # The error's text can hold the recipient's address, so only its type is reported.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error

    def _deliver_mail(self, mail: Mail) -> None:
        with self._open_connection() as connection:
            if self.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.username and self.password:
                connection.login(self.username, self.password.get_secret_value())
            connection.send_message(self._build_message(mail))

    def _open_connection(self) -> smtplib.SMTP:
        if self.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.from_address
        message["To"] = mail.recipient
        message["Subject"] = _sanitize_header_text(mail.subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.host)
        message.set_content(mail.body)
        for attachment in mail.attachments:
            # Bytes are sent as base64, which keeps the CSV's line endings unchanged.
            message.add_attachment(
                attachment.content.encode(),
                maintype="text",
                subtype="csv",
                filename=_sanitize_header_text(attachment.file_name),
                params={"charset": "utf-8"},
            )
        return message


def create_smtp_sender(settings: Settings) -> MailSender | None:
    """Create the sender from the SMTP settings, or return None if SMTP_HOST is not set."""
    if not settings.smtp_host or not settings.smtp_from_address:
        return None
    return SmtpMailSender(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        from_address=settings.smtp_from_address,
        username=settings.smtp_username,
        password=settings.smtp_password,
    )


def _sanitize_header_text(text: str) -> str:
    """Remove line breaks. EmailMessage would also decode them from "=?", an RFC 2047 word."""
    return " ".join(text.split()).replace("=?", "= ?")
