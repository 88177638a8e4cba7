"""Emails the CSV files that the app built to their owner."""

from http import HTTPStatus

from aisleworth.auth.models import UserRecord
from aisleworth.core.context import AppContext
from aisleworth.core.database.rate_limiter import TokenBucket
from aisleworth.core.errors import ApiError, ErrorCode, PayloadTooLargeError, UpstreamRateLimitError
from aisleworth.core.http.body_limit import BYTES_PER_MB
from aisleworth.core.mail import CsvAttachment, Mail
from aisleworth.exports.schemas import ExportEmail
from aisleworth.integrations.mail.rendering import render_template

MAX_EXPORT_MB = 10
MAX_EMAILS_PER_HOUR = 20


class MailUnavailableError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.MAIL_UNAVAILABLE


async def email_export(context: AppContext, *, user: UserRecord, export: ExportEmail) -> None:
    """Send `export.files` to `user.email` as attachments, within the size and hourly limits."""
    if context.mail_sender is None:
        raise MailUnavailableError("The server has no SMTP settings")
    if not user.is_email_verified:
        raise MailUnavailableError("The account's email address is not verified")
    if sum(len(file.content.encode()) for file in export.files) > MAX_EXPORT_MB * BYTES_PER_MB:
        raise PayloadTooLargeError(f"files: must be at most {MAX_EXPORT_MB} MB in total")

    email_bucket = TokenBucket(
        context.database,
        key=f"export-email:{user.id}",
        rate_per_second=MAX_EMAILS_PER_HOUR / 3600,
        burst=MAX_EMAILS_PER_HOUR,
    )
    if not await email_bucket.try_acquire():
        raise UpstreamRateLimitError(f"An account can send {MAX_EMAILS_PER_HOUR} emails an hour")

    await context.mail_sender.send_mail(
        Mail(
            recipient=user.email,
            subject=f"Aisleworth export: {export.title}",
            body=await render_template("export", title=export.title),
            attachments=[CsvAttachment(file.name, file.content) for file in export.files],
        )
    )
