"""Relays PostgreSQL notifications to the sockets of one API process."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

import psycopg
from pydantic import TypeAdapter, ValidationError

from kitroll.database import CONNECT_PARAMETERS, get_libpq_url
from kitroll.schemas.live import EventChanged, Notification
from kitroll.services.notifications import CHANNEL
from kitroll.services.sessions import Principal

RECONNECT_DELAY_SECONDS = 0.5

logger = logging.getLogger(__name__)
notification_adapter: TypeAdapter[Notification] = TypeAdapter(Notification)


class CloseCode(IntEnum):
    SERVICE_RESTART = 1012
    UNAUTHORIZED = 4401


@dataclass(eq=False)
class Subscription:
    session_id: UUID
    messages: asyncio.Queue[EventChanged | CloseCode] = field(default_factory=asyncio.Queue)


class NotificationListener:
    """Holds the process's LISTEN connection, and reconnects after a failure."""

    def __init__(self, database_url: str) -> None:
        self._connection_url = get_libpq_url(database_url)
        self._subscriptions_by_owner: dict[UUID, set[Subscription]] = {}
        self.connected = asyncio.Event()

    @contextmanager
    def subscribe(self, principal: Principal) -> Iterator[Subscription]:
        subscription = Subscription(principal.session_id)
        subscriptions = self._subscriptions_by_owner.setdefault(principal.user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_owner[principal.user_id]

    async def run_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except (psycopg.Error, ValidationError) as error:
                if self.connected.is_set():
                    logger.warning("Notification listener disconnected: %s", error)
            self.connected.clear()
            # Notifications sent before the next LISTEN are lost. Clients pull when they reconnect.
            self._close_subscriptions()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url, autocommit=True, **CONNECT_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.connected.set()
            async for message in connection.notifies():
                self._dispatch_notification(notification_adapter.validate_json(message.payload))

    def _dispatch_notification(self, notification: Notification) -> None:
        for subscription in self._subscriptions_by_owner.get(notification.owner_id, ()):
            if isinstance(notification, EventChanged):
                subscription.messages.put_nowait(notification)
            elif notification.session_id == subscription.session_id:
                subscription.messages.put_nowait(CloseCode.UNAUTHORIZED)

    def _close_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_owner.values():
            for subscription in subscriptions:
                subscription.messages.put_nowait(CloseCode.SERVICE_RESTART)
