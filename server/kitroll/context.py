from dataclasses import dataclass

from kitroll.database import SessionFactory
from kitroll.services.apple_client import AppleClient
from kitroll.services.live import NotificationListener
from kitroll.services.task_queue import TaskQueue
from kitroll.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that the handlers of one API process share."""

    settings: Settings
    database: SessionFactory
    apple_client: AppleClient
    task_queue: TaskQueue
    listener: NotificationListener
