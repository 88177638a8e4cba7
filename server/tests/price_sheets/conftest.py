import pytest
from sqlalchemy import func, update

from aisleworth.price_sheets.jobs import process_due_price_sheets
from aisleworth.price_sheets.models import PriceSheetRecord


@pytest.fixture
def run_job(context, amazon_client):
    """Runs the job as if every claim and retry delay had expired."""

    async def run():
        async with context.database.begin() as session:
            await session.execute(
                update(PriceSheetRecord)
                .where(PriceSheetRecord.due_at > func.now())
                .values(due_at=func.now())
            )
        await process_due_price_sheets(amazon_client)

    return run
