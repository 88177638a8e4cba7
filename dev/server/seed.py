"""Fills the database with sample data. Safe to repeat."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from aisleworth.buy_lists.list_service import get_lists
from aisleworth.catalog.rank_history.models import RankSnapshotRecord
from aisleworth.catalog.rank_history.recording import get_utc_today
from aisleworth.core.context import AppContext
from aisleworth.core.settings import Settings
from aisleworth.marketplaces import MarketplaceId
from aisleworth.parameters.schemas import ParametersUpdate
from aisleworth.parameters.service import get_parameters, update_parameters
from aisleworth.sync.service import begin_write
from dev.server.credentials import LINKED_USER_EMAIL
from dev.server.samples.buy_lists import load_sample_buy_lists
from dev.server.samples.catalog import SAMPLE_PRODUCTS
from dev.server.samples.history import build_snapshots
from dev.server.seed_buy_lists import seed_buy_list
from dev.server.sellers.sample_year import MONTHLY_LIST_PREFIX, build_monthly_lists, build_seller_id
from dev.server.users import link_new_seller, upsert_dev_user

LINKED_USER_PARAMETERS = ParametersUpdate(
    prep_cost_per_unit="1.00",
    max_rank=100_000,
    max_rank_by_category={"Books": 1_500_000, "Grocery & Gourmet Food": 60_000},
    default_supplier="Northgate Mart",
)


async def seed_database(settings: Settings) -> None:
    context = AppContext(settings, mail_sender=None)
    try:
        await replace_snapshots(context)
        # A user is identified by issuer and subject, so each provider has its own linked user.
        for issuer in (settings.google_issuer_url, settings.apple_issuer_url):
            await seed_linked_user(context, issuer)
    finally:
        await context.close()


async def replace_snapshots(context: AppContext) -> None:
    """Rewrite the samples' US snapshots, so that each history has its stated length today."""
    today = get_utc_today()
    rows = [
        {
            "marketplace_id": MarketplaceId.US,
            "asin": product.asin,
            "date": today - timedelta(days=snapshot.age_days),
            "rank": snapshot.rank,
            "price": snapshot.price,
        }
        for product in SAMPLE_PRODUCTS.values()
        for snapshot in build_snapshots(product)
    ]
    async with context.database.begin() as session:
        await session.execute(
            delete(RankSnapshotRecord)
            .filter_by(marketplace_id=MarketplaceId.US)
            .where(RankSnapshotRecord.asin.in_(SAMPLE_PRODUCTS))
        )
        await session.execute(insert(RankSnapshotRecord).on_conflict_do_nothing(), rows)


async def seed_linked_user(context: AppContext, issuer: str) -> None:
    """Add only the samples that the user has never had, so that a restart keeps their changes."""
    user_id = await upsert_dev_user(context, issuer=issuer, email=LINKED_USER_EMAIL)
    # Includes deleted lists.
    buy_lists = (await get_lists(context, user_id=user_id, after=0)).lists
    if any(buy_list.name.startswith(MONTHLY_LIST_PREFIX) for buy_list in buy_lists):
        return
    today = datetime.now().astimezone().date()
    await link_new_seller(
        context, user_id=user_id, marketplace_id=MarketplaceId.US, seller_id=build_seller_id(today)
    )
    samples = build_monthly_lists(today)
    if not buy_lists:
        samples = load_sample_buy_lists() + samples
        async with begin_write(context, user_id) as transaction:
            await update_parameters(transaction, LINKED_USER_PARAMETERS)
    parameters = await get_parameters(context, user_id=user_id)
    for sample in samples:
        await seed_buy_list(context, user_id=user_id, sample=sample, parameters=parameters)
