from uuid import UUID

from aiosmtplib import SMTPException
from celery import Celery
from celery.schedules import crontab

from kitroll.database import UNAVAILABLE_ERRORS, create_database_engine, create_session_factory
from kitroll.services import cleanup, password_resets, photos
from kitroll.services.apple_client import AppleClient, AppleUnavailableError
from kitroll.services.crypto import decrypt_text
from kitroll.services.task_queue import TaskName
from kitroll.settings import Settings

# With exponential backoff: up to about 4 minutes for mail, and a day for revocation.
MAX_MAIL_RETRIES = 8
MAX_REVOCATION_RETRIES = 150


def create_celery_app(settings: Settings, apple_client: AppleClient) -> Celery:
    app = Celery("kitroll", broker=settings.celery_broker_url or f"sqla+{settings.database_url}")
    app.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        broker_connection_max_retries=None,
        beat_schedule={
            "hourly-cleanup": {"task": TaskName.DELETE_EXPIRED_DATA, "schedule": crontab(minute=0)}
        },
    )
    register_tasks(app, settings, apple_client)
    return app


def register_tasks(app: Celery, settings: Settings, apple_client: AppleClient) -> None:
    """Each task closes over `settings`, so shared=False keeps it out of other Celery apps."""
    database = create_session_factory(create_database_engine(settings.database_url))

    @app.task(
        name=TaskName.SEND_RESET_MAIL,
        shared=False,
        autoretry_for=(SMTPException, *UNAVAILABLE_ERRORS),
        retry_backoff=True,
        max_retries=MAX_MAIL_RETRIES,
    )
    def send_reset_mail(user_id: str) -> None:
        password_resets.send_reset_mail(database, settings, UUID(user_id))

    @app.task(
        name=TaskName.REVOKE_APPLE_TOKEN,
        shared=False,
        autoretry_for=(AppleUnavailableError,),
        retry_backoff=True,
        max_retries=MAX_REVOCATION_RETRIES,
    )
    def revoke_apple_token(client_id: str, encrypted_refresh_token: str) -> None:
        apple_client.revoke_token(client_id, decrypt_text(settings, encrypted_refresh_token))

    @app.task(name=TaskName.DELETE_EXPIRED_DATA, shared=False, autoretry_for=UNAVAILABLE_ERRORS)
    def delete_expired_data() -> None:
        with database.begin() as session:
            cleanup.delete_expired_rows(session)
        photos.delete_unreferenced_photos(database, settings.photo_directory)
