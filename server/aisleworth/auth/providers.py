from collections.abc import Mapping
from typing import Annotated

from fastapi import Depends, Request

from aisleworth.auth.models import IdentityProvider
from aisleworth.core.settings import Settings
from aisleworth.integrations.oidc import OidcClient, create_apple_client, create_google_client

OidcClientsByProvider = Mapping[IdentityProvider, OidcClient]


def create_oidc_clients(settings: Settings) -> OidcClientsByProvider:
    clients = {IdentityProvider.GOOGLE: create_google_client(settings)}
    if apple_client := create_apple_client(settings):
        clients[IdentityProvider.APPLE] = apple_client
    return clients


async def get_oidc_clients(request: Request) -> OidcClientsByProvider:
    clients: OidcClientsByProvider = request.app.state.oidc_clients
    return clients


OidcClients = Annotated[OidcClientsByProvider, Depends(get_oidc_clients)]
