"""The three steps that link a seller account.

Amazon's callback links nothing, because a consent URL can be forwarded to another seller. It hands
a completion code to the consenting browser, and only the user who started can redeem that code.
"""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from fastapi.responses import RedirectResponse

from aisleworth.core.context import AppContext
from aisleworth.core.encryption import generate_token, hash_token
from aisleworth.core.errors import InvalidInputError, NotFoundError, UnknownStateError
from aisleworth.core.http.redirects import build_app_redirect, check_redirect_uri
from aisleworth.core.single_use_tokens import consume_token
from aisleworth.integrations.amazon.authorization import build_consent_url
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.seller_identity import fetch_seller_id
from aisleworth.seller_links.models import ConsentGrantRecord, ConsentRequestRecord
from aisleworth.seller_links.schemas import (
    ConsentCallback,
    SellerLink,
    SellerLinkAuthorization,
    SellerLinkStart,
)
from aisleworth.seller_links.service import save_seller_link

CALLBACK_PATH = "/seller-link/callback"
CONSENT_REQUEST_LIFETIME = timedelta(minutes=30)
# The lifetime of Amazon's authorization code.
CONSENT_GRANT_LIFETIME = timedelta(minutes=5)


async def request_consent(
    context: AppContext, *, user_id: UUID, request: SellerLinkStart
) -> SellerLinkAuthorization:
    """Store a consent request for `user_id`, and return the URL of Amazon's consent page."""
    settings = context.settings
    redirect_uri = request.redirect_uri or settings.redirect_uris[0]
    check_redirect_uri(settings, redirect_uri)
    state = generate_token()
    async with context.database.begin() as session:
        session.add(
            ConsentRequestRecord(
                state_hash=hash_token(state),
                user_id=user_id,
                marketplace_id=request.marketplace_id,
                app_redirect_uri=redirect_uri,
                expires_at=datetime.now(UTC) + CONSENT_REQUEST_LIFETIME,
            )
        )
    consent_url = build_consent_url(
        settings,
        marketplace_id=request.marketplace_id,
        state=state,
        callback_url=settings.public_url + CALLBACK_PATH,
    )
    return SellerLinkAuthorization(authorization_url=consent_url)


async def record_consent(context: AppContext, *, callback: ConsentCallback) -> RedirectResponse:
    """Store the seller's consent, and redirect the browser to the app with a completion code."""
    now = datetime.now(UTC)
    async with context.database.begin() as session:
        request = await consume_token(session, ConsentRequestRecord, callback.state)
        if request is None:
            raise UnknownStateError
        if callback.error == "access_denied":
            return build_app_redirect(request.app_redirect_uri, error="access_denied")
        if request.expires_at <= now or not (
            callback.selling_partner_id and callback.spapi_oauth_code
        ):
            return build_app_redirect(request.app_redirect_uri, error="link_failed")

        completion_code = generate_token()
        session.add(
            ConsentGrantRecord(
                completion_code_hash=hash_token(completion_code),
                user_id=request.user_id,
                marketplace_id=request.marketplace_id,
                seller_id=callback.selling_partner_id,
                encrypted_authorization_code=context.cipher.encrypt(callback.spapi_oauth_code),
                expires_at=now + CONSENT_GRANT_LIFETIME,
            )
        )
    return build_app_redirect(request.app_redirect_uri, code=completion_code)


async def redeem_consent(
    amazon_client: AmazonClient, *, user_id: UUID, completion_code: str
) -> SellerLink:
    """Link `user_id` to the seller whose consent `completion_code` stands for."""
    context = amazon_client.context
    # The code is consumed even if the wrong user presents it.
    async with context.database.begin() as session:
        grant = await consume_token(session, ConsentGrantRecord, completion_code)
    if grant is None or grant.user_id != user_id or grant.expires_at <= datetime.now(UTC):
        raise NotFoundError("The completion code is unknown, expired or another user's")

    refresh_token = await amazon_client.tokens.exchange_code(
        context.cipher.decrypt(grant.encrypted_authorization_code),
        callback_url=context.settings.public_url + CALLBACK_PATH,
    )
    # grant.seller_id came through the browser, where the user could have changed it.
    token_seller_id = await fetch_seller_id(
        amazon_client, refresh_token=refresh_token, marketplace_id=grant.marketplace_id
    )
    if token_seller_id != grant.seller_id:
        raise InvalidInputError("selling_partner_id: Value is not the seller who consented")
    async with context.database.begin() as session:
        return await save_seller_link(
            session,
            context.cipher,
            user_id=user_id,
            seller_id=grant.seller_id,
            marketplace_id=grant.marketplace_id,
            refresh_token=refresh_token,
        )
