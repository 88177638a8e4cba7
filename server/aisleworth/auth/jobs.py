from datetime import UTC, datetime

from sqlalchemy import delete

from aisleworth.auth.models import AuthorizationCodeRecord, AuthorizationRequestRecord, SignInRecord
from aisleworth.core.context import AppContext
from aisleworth.core.jobs.scheduler import JobScheduler


def schedule_jobs(scheduler: JobScheduler, context: AppContext) -> None:
    scheduler.add_job(purge_expired_sign_ins, "cron", minute=0, args=[context])


async def purge_expired_sign_ins(context: AppContext) -> None:
    now = datetime.now(UTC)
    async with context.database.begin() as session:
        for model in (AuthorizationRequestRecord, AuthorizationCodeRecord, SignInRecord):
            await session.execute(delete(model).where(model.expires_at <= now))
