from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.core.context import AppContext
from aisleworth.core.errors import InvalidInputError
from aisleworth.parameters.models import CATEGORY_FIELD_PREFIX, ParametersRecord
from aisleworth.parameters.schemas import MAX_CATEGORY_COUNT, Parameters, ParametersUpdate
from aisleworth.sync.service import WriteTransaction


async def get_parameters(context: AppContext, *, user_id: UUID) -> Parameters:
    async with context.autocommit_database() as session:
        return Parameters.model_validate(await load_parameters_record(session, user_id))


async def update_parameters(
    transaction: WriteTransaction, request: ParametersUpdate
) -> ParametersRecord:
    parameters = await load_parameters_record(transaction.session, transaction.user.id)
    values = request.get_values(exclude_unset=True)
    values.pop("category_rank_changes", None)
    for category, rank in request.category_rank_changes.items():
        values[CATEGORY_FIELD_PREFIX + category] = rank
    transaction.merge_values(parameters, values, await transaction.create_stamp(request))
    if len(parameters.max_rank_by_category) > MAX_CATEGORY_COUNT:
        raise InvalidInputError(
            f"categoryRankChanges: At most {MAX_CATEGORY_COUNT} categories can have a limit"
        )
    return parameters


async def load_parameters_record(session: AsyncSession, user_id: UUID) -> ParametersRecord:
    """Return the user's stored parameters, or an unsaved record with the defaults."""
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
