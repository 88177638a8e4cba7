"""The resources that one server process shares between requests and jobs."""

from typing import Annotated

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection

from aisleworth.core.database.engine import Database, create_database_engine
from aisleworth.core.encryption import Cipher
from aisleworth.core.mail import MailSender
from aisleworth.core.settings import Settings


class AppContext:
    def __init__(self, settings: Settings, mail_sender: MailSender | None) -> None:
        self.settings = settings
        self.mail_sender = mail_sender
        self.engine = create_database_engine(settings)
        self.database = Database(self.engine, expire_on_commit=False)
        # For a single statement: saves the BEGIN and COMMIT round trips.
        self.autocommit_database = Database(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )
        self.cipher = Cipher(settings.encryption_secret)
        self.http_client = httpx.AsyncClient(
            timeout=settings.upstream_timeout_seconds,
            # With a bounded pool, one hanging upstream would block calls to the others.
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        )

    async def close(self) -> None:
        await self.http_client.aclose()
        await self.engine.dispose()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
