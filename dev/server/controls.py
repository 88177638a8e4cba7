"""The routes under /dev for the /dev page, the preview, tests and benchmarks."""

from typing import Annotated

from fastapi import APIRouter, Path, Response
from pydantic import Field

from aisleworth.auth.schemas import SessionTokens
from aisleworth.auth.sign_ins import create_sign_in
from aisleworth.core.context import Context
from aisleworth.core.schemas import ApiModel, Text
from aisleworth.marketplaces import MarketplaceId
from dev.server.samples.images import render_product_png
from dev.server.samples.product import ImageShape
from dev.server.samples.scans import SAMPLE_SCANS, SampleScan
from dev.server.state import DevStateDep, Switches
from dev.server.users import link_new_seller, upsert_dev_user

router = APIRouter()


class DevSessionRequest(ApiModel):
    email: Annotated[Text, Field(min_length=1, max_length=254)]
    linked_marketplace_id: MarketplaceId | None = None
    """Links the user to a new seller, which has its own rate limits and cache entries."""


class SentAttachment(ApiModel):
    file_name: str
    content: str


class SentMail(ApiModel):
    recipient: str
    subject: str
    body: str
    attachments: list[SentAttachment]


@router.post("/sessions")
async def create_dev_session(request: DevSessionRequest, context: Context) -> SessionTokens:
    """Sign in as the user whom the fake Google signs in with the same address."""
    issuer = context.settings.google_issuer_url
    user_id = await upsert_dev_user(context, issuer=issuer, email=request.email)
    if marketplace_id := request.linked_marketplace_id:
        await link_new_seller(context, user_id=user_id, marketplace_id=marketplace_id)
    return await create_sign_in(context, user_id=user_id)


@router.get("/switches")
async def get_switches(state: DevStateDep) -> Switches:
    return state.switches


@router.patch("/switches")
async def update_switches(changes: Switches, state: DevStateDep) -> Switches:
    state.switches = state.switches.model_copy(update=changes.model_dump(exclude_unset=True))
    return state.switches


@router.delete("/switches")
async def reset_switches(state: DevStateDep) -> Switches:
    state.switches = Switches()
    return state.switches


@router.get("/calls")
async def get_call_counts(state: DevStateDep) -> dict[str, int]:
    """Return the calls by operation; "throttled" counts those that a real rate limit refused."""
    return state.call_counts


@router.delete("/calls", status_code=204)
async def reset_call_counts(state: DevStateDep) -> None:
    state.call_counts.clear()


@router.get("/mail")
async def list_sent_mail(state: DevStateDep) -> list[SentMail]:
    return [SentMail.model_validate(mail) for mail in state.mail_sender.sent_mail]


@router.get("/samples")
async def list_sample_scans() -> list[SampleScan]:
    return SAMPLE_SCANS


@router.get("/images/{shape}/{color}.png")
def get_product_image(
    shape: ImageShape, color: Annotated[str, Path(pattern=r"^[0-9A-F]{6}$")]
) -> Response:
    return Response(
        render_product_png(shape, color),
        media_type="image/png",
        headers={"Cache-Control": "max-age=86400"},
    )
