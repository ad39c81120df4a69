from dataclasses import dataclass

from kitroll.database import SessionFactory
from kitroll.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that the handlers of one API process share."""

    settings: Settings
    database: SessionFactory
