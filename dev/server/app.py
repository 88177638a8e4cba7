"""Assembles the real server and the fake services into one ASGI app."""

from pathlib import Path

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from fastapi.staticfiles import StaticFiles

from aisleworth.app import create_app
from aisleworth.core.settings import Settings
from dev.server import backups, controls, fake_ebay, fake_short_links, index_page
from dev.server.api_faults import ApiFaultMiddleware
from dev.server.fake_amazon.router import router as fake_amazon_router
from dev.server.fake_oidc import FakeOidcProvider
from dev.server.sellers import controls as seller_controls
from dev.server.sellers.dependencies import SellerAccounts
from dev.server.settings import DevAddresses
from dev.server.state import DevState
from dev.server.upstream import FakeServiceError

CANCELLATION_ERRORS_BY_PROVIDER = {"Google": "access_denied", "Apple": "user_cancelled_authorize"}


def create_dev_app(settings: Settings, addresses: DevAddresses) -> FastAPI:
    state = DevState(public_url=settings.public_url)
    app = create_app(settings, state.mail_sender)
    app.state.dev = state
    for router in (index_page.router, controls.router, backups.router, seller_controls.router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.mount("/dev/static", StaticFiles(directory=Path(__file__).with_name("static")))
    fake_services = create_fake_services(state, addresses)
    app.state.seller_accounts = fake_services.state.seller_accounts = SellerAccounts()
    app.mount("/dev", fake_services)
    app.add_middleware(ApiFaultMiddleware, state=state)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=addresses.preview_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def create_fake_services(state: DevState, addresses: DevAddresses) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.dev = state
    app.include_router(fake_amazon_router)
    app.include_router(fake_ebay.router)
    app.include_router(fake_short_links.router)
    for name, cancellation_error in CANCELLATION_ERRORS_BY_PROVIDER.items():
        provider = FakeOidcProvider(
            name=name, cancellation_error=cancellation_error, internal_url=addresses.internal_url
        )
        app.include_router(provider.create_router())

    @app.exception_handler(FakeServiceError)
    async def render_error(_request: Request, error: FakeServiceError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code)

    return app
