from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from aisleworth.accounts import service
from aisleworth.accounts.schemas import Account, AccountDeletionQuery, AccountDeletionStatus
from aisleworth.auth.dependencies import CurrentUser
from aisleworth.auth.providers import OidcClients
from aisleworth.core.context import Context

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(context: Context, user: CurrentUser) -> Account:
    """Return the signed-in user and their seller link."""
    return await service.get_account(context, user=user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    context: Context, clients: OidcClients, user: CurrentUser, background_tasks: BackgroundTasks
) -> None:
    """Delete the signed-in user and all of their data."""
    await service.delete_account(context, user=user)
    # After the response, so that an Apple outage cannot make a finished deletion time out.
    background_tasks.add_task(service.revoke_apple_token, context, clients, user=user)


@router.post("/deletion-status")
async def get_account_deletion_status(
    context: Context, request: AccountDeletionQuery
) -> AccountDeletionStatus:
    """Return whether `userId` deleted their account. An unknown user is not a deleted one.

    It needs no token, because a phone asks after its sign-in was rejected.
    """
    is_deleted = await service.is_account_deleted(context, user_id=request.user_id)
    return AccountDeletionStatus(is_deleted=is_deleted)
