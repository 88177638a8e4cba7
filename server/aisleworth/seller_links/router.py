from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Query
from fastapi.responses import HTMLResponse, RedirectResponse

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.core.http.pages import render_page
from aisleworth.seller_links import consent, service
from aisleworth.seller_links.dependencies import AmazonClientDep
from aisleworth.seller_links.schemas import (
    ConsentCallback,
    SellerLink,
    SellerLinkAuthorization,
    SellerLinkCompletion,
    SellerLinkStart,
)

LOGIN_PAGE = render_page(
    title="Link your seller account",
    message="Linking starts in the app, so your Amazon account connects to your own lists.",
    app_url="aisleworth://seller-link",
    footnote="On a computer? Open Aisleworth on your phone, go to Settings and link Amazon there.",
)

router = APIRouter(tags=["seller link"])


@router.get("/seller-link/login", response_class=HTMLResponse)
async def get_seller_login_page() -> str:
    """Serve Amazon's Login URI: a page that opens the app at its own link flow.

    Amazon sends a seller here from its Appstore and from Re-Authorize in Seller Central. The query
    parameters are ignored, because only the app knows which user the seller is.
    """
    return LOGIN_PAGE


@router.post("/seller-link/start")
async def start_seller_link(
    context: Context,
    user: CurrentUser,
    request: Annotated[SellerLinkStart, Body(default_factory=SellerLinkStart)],
) -> SellerLinkAuthorization:
    """Start linking a seller account, and return the URL of Amazon's consent page."""
    return await consent.request_consent(context, user_id=user.id, request=request)


@router.get(
    consent.CALLBACK_PATH, status_code=HTTPStatus.SEE_OTHER, response_class=RedirectResponse
)
async def handle_consent_callback(
    context: Context, callback: Annotated[ConsentCallback, Query()]
) -> RedirectResponse:
    """Receive Amazon's redirect after consent, and redirect the browser to the app."""
    return await consent.record_consent(context, callback=callback)


@router.post("/seller-link/complete")
async def complete_seller_link(
    amazon_client: AmazonClientDep, user: CurrentUser, request: SellerLinkCompletion
) -> SellerLink:
    """Link the consenting seller to the signed-in user, replacing any earlier link."""
    return await consent.redeem_consent(
        amazon_client, user_id=user.id, completion_code=request.code
    )


@router.delete("/seller-link")
async def delete_seller_link(context: Context, user: CurrentUser) -> SellerLink:
    """Unlink the signed-in user's seller account."""
    async with context.database.begin() as session:
        await service.delete_seller_link(session, user_id=user.id)
    return service.NO_SELLER_LINK
