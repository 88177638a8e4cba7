from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from aisleworth.accounts import service
from aisleworth.accounts.schemas import Account
from aisleworth.auth.dependencies import CurrentUser
from aisleworth.auth.providers import OidcClients
from aisleworth.core.context import Context

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(context: Context, user: CurrentUser) -> Account:
    return await service.get_account(context, user=user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    context: Context, clients: OidcClients, user: CurrentUser, background_tasks: BackgroundTasks
) -> None:
    await service.delete_account(context, user=user)
    # After the response, so that an Apple outage cannot make a finished deletion time out.
    background_tasks.add_task(service.revoke_apple_token, context, clients, user=user)
