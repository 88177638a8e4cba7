from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from aisleworth.catalog.products.models import (
    CachedResponseRecord,
    CodeMatchRecord,
    ProductRecord,
    get_cache_cutoff,
)
from aisleworth.core.context import AppContext
from aisleworth.core.jobs.scheduler import JobScheduler

# A lookup reads a code's match and then its products, which must not be purged in between.
PRODUCT_GRACE_PERIOD = timedelta(minutes=15)
# A stale match still tells a rescan which ASIN to prefetch.
CODE_MATCH_RETENTION = timedelta(days=180)


def schedule_jobs(scheduler: JobScheduler, context: AppContext) -> None:
    scheduler.add_job(purge_stale_caches, "cron", minute=0, args=[context])


async def purge_stale_caches(context: AppContext) -> None:
    """Delete the cached rows that no lookup can use any more."""
    now = datetime.now(UTC)
    response_expires_at = CachedResponseRecord.fetched_at + CachedResponseRecord.retention
    product_cutoff = get_cache_cutoff() - PRODUCT_GRACE_PERIOD
    async with context.autocommit_database() as session:
        for statement in (
            delete(CachedResponseRecord).where(response_expires_at <= now),
            delete(CodeMatchRecord).where(CodeMatchRecord.fetched_at <= now - CODE_MATCH_RETENTION),
            delete(ProductRecord).where(ProductRecord.fetched_at <= product_cutoff),
        ):
            await session.execute(statement)
