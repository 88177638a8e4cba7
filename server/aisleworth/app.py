"""Assembles the server from its domains."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import structlog
from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from aisleworth.accounts.router import router as accounts_router
from aisleworth.auth import jobs as auth_jobs
from aisleworth.auth.bearer import has_valid_access_token
from aisleworth.auth.providers import create_oidc_clients
from aisleworth.auth.router import router as auth_router
from aisleworth.buy_lists.router import router as buy_lists_router
from aisleworth.catalog.ebay.router import router as ebay_listings_router
from aisleworth.catalog.lookups.router import router as lookups_router
from aisleworth.catalog.products import jobs as product_jobs
from aisleworth.catalog.products.router import router as products_router
from aisleworth.catalog.rank_history import jobs as rank_history_jobs
from aisleworth.catalog.rank_history.router import router as rank_history_router
from aisleworth.catalog.restrictions.router import router as restrictions_router
from aisleworth.catalog.short_links.router import router as short_links_router
from aisleworth.core.concurrency import cancel_background_tasks
from aisleworth.core.context import AppContext
from aisleworth.core.database.timeouts import set_request_statement_timeout
from aisleworth.core.errors import ErrorResponse
from aisleworth.core.http.body_limit import BodyLimit, BodyLimitMiddleware
from aisleworth.core.http.cache_control import NoStoreMiddleware
from aisleworth.core.http.deadline import UPSTREAM_DEADLINE
from aisleworth.core.http.error_handlers import register_error_handlers
from aisleworth.core.http.health import router as health_router
from aisleworth.core.http.request_logging import RequestLoggingMiddleware
from aisleworth.core.jobs import cleanup as core_jobs
from aisleworth.core.jobs.scheduler import JobScheduler
from aisleworth.core.mail import MailSender
from aisleworth.core.settings import Settings
from aisleworth.exports.router import router as exports_router
from aisleworth.exports.service import MAX_EXPORT_MB
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.ebay.client import EbayClient
from aisleworth.live_updates.listener import ChangeListener
from aisleworth.live_updates.router import router as live_updates_router
from aisleworth.parameters.router import router as parameters_router
from aisleworth.price_sheets import jobs as price_sheet_jobs
from aisleworth.price_sheets.router import router as price_sheets_router
from aisleworth.price_sheets.uploads import MAX_UPLOAD_MB
from aisleworth.replication.router import router as replication_router
from aisleworth.sales import jobs as sales_jobs
from aisleworth.sales.router import router as sales_router
from aisleworth.seller_links import jobs as seller_link_jobs
from aisleworth.seller_links.router import router as seller_links_router

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    parameters_router,
    buy_lists_router,
    replication_router,
    live_updates_router,
    rank_history_router,
    price_sheets_router,
    sales_router,
    exports_router,
]
UPSTREAM_ROUTERS = [
    seller_links_router,
    # Before lookups_router, whose /products/{asin} would match /products/search.
    products_router,
    lookups_router,
    restrictions_router,
    short_links_router,
    ebay_listings_router,
]
BODY_LIMITS_BY_PATH = {
    "/price-sheets": BodyLimit(MAX_UPLOAD_MB, encoding_overhead_mb=1),
    "/exports/email": BodyLimit(MAX_EXPORT_MB, encoding_overhead_mb=2),
}
# Pages of items and of price sheet rows are compressed; a product is not.
MIN_COMPRESSED_RESPONSE_BYTES = 10_000

logger = structlog.get_logger()


def create_app(settings: Settings, mail_sender: MailSender | None) -> FastAPI:
    """Create the server. With a `mail_sender` of None it sends no email."""
    app = create_api()
    context = AppContext(settings, mail_sender)
    app.state.context = context
    app.state.oidc_clients = create_oidc_clients(settings)
    app.state.amazon_client = AmazonClient(context)
    app.state.ebay_client = EbayClient(context)
    app.state.change_listener = ChangeListener(settings.database_url)
    return app


def create_api() -> FastAPI:
    """Create the HTTP layer alone, which is enough to produce the OpenAPI document."""
    app = FastAPI(
        title="Aisleworth",
        version="2.1.0",
        dependencies=[Depends(set_request_statement_timeout)],
        lifespan=_run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        docs_url=None,
        redoc_url=None,
        # FastAPI's traces and logs record URLs, which hold barcodes and prices.
        telemetry={"tracing": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    for router in UPSTREAM_ROUTERS:
        app.include_router(router, dependencies=[UPSTREAM_DEADLINE])
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_RESPONSE_BYTES, compresslevel=3)
    app.add_middleware(BodyLimitMiddleware, BODY_LIMITS_BY_PATH, has_valid_access_token)
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_scheduler(app: FastAPI) -> JobScheduler:
    scheduler = JobScheduler()
    core_jobs.schedule_jobs(scheduler, app.state.context)
    auth_jobs.schedule_jobs(scheduler, app.state.context)
    seller_link_jobs.schedule_jobs(scheduler, app.state.context)
    product_jobs.schedule_jobs(scheduler, app.state.context)
    rank_history_jobs.schedule_jobs(scheduler, app.state.amazon_client)
    price_sheet_jobs.schedule_jobs(scheduler, app.state.amazon_client)
    sales_jobs.schedule_jobs(scheduler, app.state.amazon_client)
    return scheduler


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.close)
        stack.push_async_callback(cancel_background_tasks)
        await stack.enter_async_context(app.state.change_listener.run_in_background())
        if context.settings.scheduler_enabled:
            await stack.enter_async_context(create_scheduler(app).run_in_background())
        logger.info("server_started")
        yield
