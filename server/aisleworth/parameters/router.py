from fastapi import APIRouter

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.parameters import service
from aisleworth.parameters.schemas import Parameters, ParametersUpdate
from aisleworth.sync.restores import RESTORE_ID_CHECK
from aisleworth.sync.service import begin_write

router = APIRouter(prefix="/parameters", tags=["parameters"])


@router.get("", dependencies=[RESTORE_ID_CHECK])
async def get_parameters(context: Context, user: CurrentUser) -> Parameters:
    """Get the user's sourcing parameters, with the default of each that they have not set."""
    return await service.get_parameters(context, user_id=user.id)


@router.put("")
async def update_parameters(
    context: Context, user: CurrentUser, request: ParametersUpdate
) -> Parameters:
    """Update the given fields of the user's sourcing parameters."""
    async with begin_write(context, user.id) as transaction:
        return Parameters.model_validate(await service.update_parameters(transaction, request))
