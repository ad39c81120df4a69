from enum import StrEnum, auto
from uuid import UUID

from celery import Celery


class TaskName(StrEnum):
    SEND_RESET_MAIL = auto()
    REVOKE_APPLE_TOKEN = auto()
    DELETE_EXPIRED_DATA = auto()


class TaskQueue:
    """Enqueues background tasks. Arguments pass through the broker, so secrets are encrypted."""

    def __init__(self, celery_app: Celery) -> None:
        self._tasks = celery_app.tasks

    def enqueue_reset_mail(self, user_id: UUID) -> None:
        self._tasks[TaskName.SEND_RESET_MAIL].delay(str(user_id))

    def enqueue_apple_revocation(self, client_id: str, encrypted_refresh_token: str) -> None:
        self._tasks[TaskName.REVOKE_APPLE_TOKEN].delay(client_id, encrypted_refresh_token)
