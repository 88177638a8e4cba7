from fastapi import APIRouter

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.parameters import service
from aisleworth.parameters.schemas import Parameters, ParametersUpdate

router = APIRouter(prefix="/parameters", tags=["parameters"])


@router.get("")
async def get_parameters(context: Context, user: CurrentUser) -> Parameters:
    return await service.get_parameters(context, user_id=user.id)


@router.put("")
async def update_parameters(
    context: Context, user: CurrentUser, request: ParametersUpdate
) -> Parameters:
    """Writes only the fields that the request holds."""
    return await service.update_parameters(context, user_id=user.id, request=request)
