from datetime import timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from aisleworth.catalog.products.models import (
    CachedResponseRecord,
    CodeMatchRecord,
    ProductRecord,
    get_cache_cutoff,
)
from aisleworth.core.context import AppContext

# A lookup that found a fresh code match must still find its products when it gets to them.
PURGE_GRACE_PERIOD = timedelta(minutes=15)


def schedule_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(purge_stale_caches, "cron", minute=0, args=[context])


async def purge_stale_caches(context: AppContext) -> None:
    cutoff = get_cache_cutoff() - PURGE_GRACE_PERIOD
    async with context.autocommit_database() as session:
        for model in (CachedResponseRecord, CodeMatchRecord, ProductRecord):
            await session.execute(delete(model).where(model.fetched_at <= cutoff))
