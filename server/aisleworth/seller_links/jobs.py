from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import delete, select, update

from aisleworth.auth.models import UserRecord
from aisleworth.core.context import AppContext
from aisleworth.core.jobs.claims import claim_due_records
from aisleworth.core.jobs.scheduler import JobScheduler
from aisleworth.core.mail import Mail, MailDeliveryError
from aisleworth.integrations.mail.rendering import render_template
from aisleworth.seller_links.models import (
    ConsentGrantRecord,
    ConsentRequestRecord,
    SellerLinkRecord,
)

NOTICE_RETRY_DELAY = timedelta(minutes=15)

logger = structlog.get_logger()


def schedule_jobs(scheduler: JobScheduler, context: AppContext) -> None:
    scheduler.add_job(send_expiry_notices, "interval", seconds=5, args=[context])
    scheduler.add_job(purge_expired_consents, "cron", minute=0, args=[context])


async def send_expiry_notices(context: AppContext) -> None:
    """Email each user whose seller link expired. A failure is retried after NOTICE_RETRY_DELAY."""
    while claim := await _claim_expiry_notice(context):
        link, user = claim
        try:
            await _send_expiry_notice(context, user)
        except MailDeliveryError as error:
            logger.warning("expiry_notice_failed", exc_info=error)
            continue
        async with context.database.begin() as session:
            await session.execute(
                update(SellerLinkRecord).filter_by(id=link.id).values(expiry_notice_due_at=None)
            )


async def purge_expired_consents(context: AppContext) -> None:
    """Delete the consent requests and grants that were never completed."""
    now = datetime.now(UTC)
    async with context.database.begin() as session:
        await session.execute(
            delete(ConsentRequestRecord).where(ConsentRequestRecord.expires_at <= now)
        )
        await session.execute(
            delete(ConsentGrantRecord).where(ConsentGrantRecord.expires_at <= now)
        )


async def _claim_expiry_notice(context: AppContext) -> tuple[SellerLinkRecord, UserRecord] | None:
    """Claim one link whose notice is due, and return it with its user."""
    async with context.database.begin() as session:
        links = await claim_due_records(
            session,
            select(SellerLinkRecord),
            due_at_column=SellerLinkRecord.expiry_notice_due_at,
            claim_duration=NOTICE_RETRY_DELAY,
        )
        if not links:
            return None
        [link] = links
        return link, await session.get_one(UserRecord, link.user_id)


async def _send_expiry_notice(context: AppContext, user: UserRecord) -> None:
    if context.mail_sender is None or not user.is_email_verified:
        return
    body = await render_template("seller_link_expired")
    await context.mail_sender.send_mail(
        Mail(recipient=user.email, subject="Relink your Amazon account", body=body)
    )
