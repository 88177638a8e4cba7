from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Query
from fastapi.responses import RedirectResponse

from aisleworth.auth.dependencies import CurrentUser
from aisleworth.core.context import Context
from aisleworth.seller_links import consent, service
from aisleworth.seller_links.dependencies import AmazonClientDep
from aisleworth.seller_links.schemas import (
    ConsentCallback,
    SellerLink,
    SellerLinkAuthorization,
    SellerLinkCompletion,
    SellerLinkStart,
)

router = APIRouter(tags=["seller link"])


@router.post("/seller-link/start")
async def start_seller_link(
    context: Context,
    user: CurrentUser,
    request: Annotated[SellerLinkStart, Body(default_factory=SellerLinkStart)],
) -> SellerLinkAuthorization:
    return await consent.request_consent(context, user_id=user.id, request=request)


@router.get(
    consent.CALLBACK_PATH, status_code=HTTPStatus.SEE_OTHER, response_class=RedirectResponse
)
async def handle_consent_callback(
    context: Context, callback: Annotated[ConsentCallback, Query()]
) -> RedirectResponse:
    return await consent.record_consent(context, callback=callback)


@router.post("/seller-link/complete")
async def complete_seller_link(
    amazon_client: AmazonClientDep, user: CurrentUser, request: SellerLinkCompletion
) -> SellerLink:
    return await consent.redeem_consent(
        amazon_client, user_id=user.id, completion_code=request.code
    )


@router.delete("/seller-link")
async def delete_seller_link(context: Context, user: CurrentUser) -> SellerLink:
    async with context.database.begin() as session:
        await service.delete_seller_link(session, user_id=user.id)
    return service.NO_SELLER_LINK
