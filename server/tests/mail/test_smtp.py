import asyncio
import email.policy
from dataclasses import replace

import pytest

from aisleworth.core.mail import CsvAttachment, Mail, MailDeliveryError
from aisleworth.integrations.mail.smtp import SmtpMailSender, create_smtp_sender

MAIL = Mail(recipient="reseller@example.com", subject="Export", body="Attached.")


@pytest.fixture
def received_messages():
    return []


@pytest.fixture
async def smtp_sender(received_messages):
    """A sender for a minimal SMTP server on loopback, which offers no STARTTLS."""

    async def handle_connection(reader, writer):
        writer.write(b"220 Ready\r\n")
        while (command := (await reader.readline()).strip().upper()) not in (b"QUIT", b""):
            if command == b"DATA":
                writer.write(b"354 Continue\r\n")
                data = await reader.readuntil(b"\r\n.\r\n")
                received_messages.append(email.message_from_bytes(data, policy=email.policy.SMTP))
            writer.write(b"250 OK\r\n")
        writer.write(b"221 Closing\r\n")
        writer.close()

    async with await asyncio.start_server(handle_connection, "127.0.0.1") as server:
        yield SmtpMailSender(
            host="127.0.0.1",
            port=server.sockets[0].getsockname()[1],
            security="none",
            from_address="mail@aisleworth.test",
            username=None,
            password=None,
        )


async def test_attachment_arrives_byte_for_byte(smtp_sender, received_messages):
    await smtp_sender.send_mail(replace(MAIL, attachments=[CsvAttachment("é.csv", "A\r\nü\n.")]))

    [attachment] = received_messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("é.csv", "A\r\nü\n.")


async def test_line_break_in_the_subject_adds_no_header(smtp_sender, received_messages):
    await smtp_sender.send_mail(replace(MAIL, subject="Export\r\nBcc: other@example.com"))

    assert received_messages[0]["Subject"] == "Export Bcc: other@example.com"


async def test_encoded_word_in_the_subject_stays_text(smtp_sender, received_messages):
    await smtp_sender.send_mail(replace(MAIL, subject="=?utf-8?q?a=0D=0Ab?="))

    assert received_messages[0]["Subject"] == "= ?utf-8?q?a=0D=0Ab?="


async def test_encoded_word_in_a_file_name_stays_text(smtp_sender, received_messages):
    attachments = [CsvAttachment("=?utf-8?q?a=0D=0Ab?=.csv", "A")]

    await smtp_sender.send_mail(replace(MAIL, attachments=attachments))

    [attachment] = received_messages[0].iter_attachments()
    assert attachment.get_filename() == "= ?utf-8?q?a=0D=0Ab?=.csv"


async def test_starttls_is_not_downgraded_to_cleartext(smtp_sender, received_messages):
    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        await replace(smtp_sender, security="starttls").send_mail(MAIL)

    assert received_messages == []


def test_no_sender_is_created_without_smtp_host(settings):
    assert create_smtp_sender(settings) is None
