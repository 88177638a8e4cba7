from apscheduler.schedulers.asyncio import AsyncIOScheduler

from aisleworth.core.context import AppContext
from aisleworth.core.database.rate_limiter import purge_full_buckets


def schedule_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(purge_full_buckets, "cron", minute=0, args=[context.database])
