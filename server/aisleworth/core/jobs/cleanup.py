from aisleworth.core.context import AppContext
from aisleworth.core.database.rate_limiter import purge_full_buckets
from aisleworth.core.jobs.scheduler import JobScheduler


def schedule_jobs(scheduler: JobScheduler, context: AppContext) -> None:
    scheduler.add_job(purge_full_buckets, "cron", minute=0, args=[context.database])
