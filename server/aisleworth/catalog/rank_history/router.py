from fastapi import APIRouter

from aisleworth.catalog.rank_history import service
from aisleworth.catalog.rank_history.schemas import RankHistory
from aisleworth.core.schemas import Asin
from aisleworth.seller_links.dependencies import AmazonAccessDep

router = APIRouter(tags=["rank history"])


@router.get("/products/{asin}/rank-history")
async def get_rank_history(access: AmazonAccessDep, asin: Asin) -> RankHistory:
    return await service.get_rank_history(access, asin=asin)
