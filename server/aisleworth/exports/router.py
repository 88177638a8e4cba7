from http import HTTPStatus

from fastapi import APIRouter

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.exports import service
from aisleworth.exports.schemas import ExportEmail

router = APIRouter(prefix="/exports", tags=["exports"])


@router.post("/email", status_code=HTTPStatus.NO_CONTENT)
async def email_export(context: Context, user: CurrentUser, export: ExportEmail) -> None:
    """Email the given CSV files to the signed-in user's verified address."""
    await service.email_export(context, user=user, export=export)
