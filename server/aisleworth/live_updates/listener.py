"""One LISTEN connection per process, fanned out to that process's WebSockets."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from itertools import chain
from uuid import UUID

import psycopg
import structlog
from psycopg.sql import SQL, Identifier

from aisleworth.core.database.engine import CONNECTION_OPTIONS
from aisleworth.core.database.notifications import CHANGE_CHANNEL, Change
from aisleworth.live_updates.schemas import READY_TOPIC, LiveTopic

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class Subscription:
    """Undelivered topics. Repeats coalesce, so a slow client cannot build up a backlog."""

    def __init__(self) -> None:
        self._pending_topics: set[LiveTopic] = set()
        self._queue: asyncio.Queue[LiveTopic] = asyncio.Queue()

    def add_topic(self, topic: LiveTopic) -> None:
        if topic not in self._pending_topics:
            self._pending_topics.add(topic)
            self._queue.put_nowait(topic)

    async def take_topic(self) -> LiveTopic:
        topic = await self._queue.get()
        self._pending_topics.remove(topic)
        return topic


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._conninfo = psycopg.conninfo.make_conninfo(database_url, **CONNECTION_OPTIONS)
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._is_listening = False

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnects())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @contextmanager
    def open_subscription(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        if self._is_listening:
            subscription.add_topic(READY_TOPIC)
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def _listen_with_reconnects(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("listen_connection_lost", error_type=type(error).__name__)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(SQL("LISTEN {}").format(Identifier(CHANGE_CHANNEL)))
            self._is_listening = True
            # Clients pull on READY_TOPIC, which covers the changes made while disconnected.
            for subscription in chain.from_iterable(self._subscriptions.values()):
                subscription.add_topic(READY_TOPIC)
            async for notification in connection.notifies():
                change = Change.model_validate_json(notification.payload)
                for subscription in self._subscriptions.get(change.user_id, ()):
                    subscription.add_topic(change.topic)
