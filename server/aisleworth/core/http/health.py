from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from aisleworth.core.context import Context
from aisleworth.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Check that the database answers a query. The response is 503 while it does not."""
    async with context.database() as session:
        await session.execute(select(1))
    return Health(status="ok")
