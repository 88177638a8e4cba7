"""Assembles the server from its domains."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from aisleworth.core.context import AppContext, MailSender
from aisleworth.core.error_handlers import register_error_handlers
from aisleworth.core.errors import ErrorResponse
from aisleworth.core.health import router as health_router
from aisleworth.core.settings import Settings

ROUTERS = [
    health_router,
]


def create_app(settings: Settings, mail_sender: MailSender | None) -> FastAPI:
    """Create the server. With a `mail_sender` of None it sends no email."""
    app = create_api()
    context = AppContext(settings, mail_sender)
    app.state.context = context
    return app


def create_api() -> FastAPI:
    """Create the HTTP layer alone, which is enough to produce the OpenAPI document."""
    app = FastAPI(
        title="Aisleworth",
        version="1.0.0",
        lifespan=_run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def _create_scheduler(app: FastAPI) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    return scheduler


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.close)
        if context.settings.scheduler_enabled:
            scheduler = _create_scheduler(app)
            scheduler.start()
            stack.callback(scheduler.shutdown)
        yield
