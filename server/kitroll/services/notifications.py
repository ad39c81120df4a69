from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from kitroll.schemas.live import Notification

CHANNEL = "kitroll"
NOTIFY = func.pg_notify(CHANNEL, bindparam("payload"))


def publish_notification(session: Session, notification: Notification) -> None:
    """Send `notification` to every API process, if and when the transaction commits."""
    session.execute(select(NOTIFY), {"payload": notification.model_dump_json()})
