from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.context import AppContext
from aisleworth.core.database.notifications import Topic
from aisleworth.parameters.models import ParametersRecord
from aisleworth.parameters.schemas import Parameters, ParametersUpdate
from aisleworth.sync.service import begin_write


async def get_parameters(context: AppContext, *, user_id: UUID) -> Parameters:
    async with context.autocommit_database() as session:
        return Parameters.model_validate(await _load_row(session, user_id))


async def update_parameters(
    context: AppContext, *, user_id: UUID, request: ParametersUpdate
) -> Parameters:
    async with begin_write(context, user_id, request, Topic.PARAMETERS) as transaction:
        row = await _load_row(transaction.session, user_id)
        transaction.merge_values(row, request.get_values(exclude_unset=True))
    return Parameters.model_validate(row)


async def _load_row(session: AsyncSession, user_id: UUID) -> ParametersRecord:
    return await session.get(ParametersRecord, user_id) or ParametersRecord(
        user_id=user_id,
        inbound_shipping_per_lb=Decimal("0.50"),
        prep_cost_per_unit=Decimal("0.00"),
        misc_cost_per_unit=Decimal("0.00"),
        storage_months=0,
        pays_placement_fee=False,
        postage_first_lb=None,
        postage_per_additional_lb=None,
        max_rank=250_000,
        min_roi_percent=Decimal(30),
        min_profit=Decimal("3.00"),
        default_supplier=None,
        sales_tax_percent=Decimal(0),
        max_rank_by_category={},
    )
