from sqlalchemy import column, delete, inspect, table
from sqlalchemy.orm import Session

from kitroll.clock import get_current_time
from kitroll.models import AttemptCounter, ResetCode
from kitroll.services.sessions import revoke_expired_sessions

# Celery's PostgreSQL transport creates this table, and only hides the messages that it delivers.
broker_messages = table("kombu_message", column("visible"))


def delete_expired_rows(session: Session) -> None:
    now = get_current_time()
    revoke_expired_sessions(session)
    session.execute(delete(ResetCode).where(ResetCode.expires_at <= now))
    session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
    if inspect(session.connection()).has_table(broker_messages.name):
        session.execute(delete(broker_messages).where(broker_messages.c.visible.is_(False)))
