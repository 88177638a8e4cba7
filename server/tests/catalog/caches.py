from datetime import timedelta

from sqlalchemy import update

from aisleworth.catalog.products.models import CachedResponseRecord, CodeMatchRecord, ProductRecord

CACHE_MODELS = (CodeMatchRecord, ProductRecord, CachedResponseRecord)


async def age_caches(context, **duration):
    async with context.database.begin() as session:
        for model in CACHE_MODELS:
            fetched_at = model.fetched_at - timedelta(**duration)
            await session.execute(update(model).values(fetched_at=fetched_at))
