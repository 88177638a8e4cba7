from fastapi import APIRouter

from aisleworth.catalog.rank_history import service
from aisleworth.catalog.rank_history.schemas import RankHistory
from aisleworth.core.context import Context
from aisleworth.core.schemas import Asin
from aisleworth.seller_links.dependencies import CallerDep

router = APIRouter(tags=["rank history"])


@router.get("/products/{asin}/rank-history")
async def get_rank_history(context: Context, caller: CallerDep, asin: Asin) -> RankHistory:
    """Get the product's daily rank and buy box price for the last 90 days."""
    return await service.get_rank_history(context, marketplace_id=caller.marketplace_id, asin=asin)
