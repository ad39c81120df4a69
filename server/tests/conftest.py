import threading

import hypothesis
import pytest
import uvicorn
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.api_process import wait_until
from dev.apple import FakeAppleIssuer
from dev.database import create_temporary_database
from dev.mail_sink import MailSink
from dev.network import LOOPBACK, find_free_port
from dev.settings import DEV_SECRET_KEY, create_dev_settings
from dev.worker import create_dev_celery_app
from kitroll import models
from kitroll.app import create_app
from kitroll.database import create_database_engine, create_session_factory
from kitroll.services.apple_client import AppleClient
from kitroll.services.crypto import password_context
from tests.factories import create_attendee, create_client, create_event, create_item, sign_up

# Select the long run with --hypothesis-profile=thorough.
for profile_name, example_count in {"quick": 40, "thorough": 1_000}.items():
    hypothesis.settings.register_profile(
        profile_name,
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        suppress_health_check=[hypothesis.HealthCheck.too_slow],
    )


@pytest.fixture(scope="session", autouse=True)
def _use_cheapest_bcrypt_cost():
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    session_factory = create_session_factory(engine)
    yield session_factory
    with session_factory.begin() as session:
        session.execute(delete(models.User))
        session.execute(delete(models.AttemptCounter))


@pytest.fixture(scope="session")
def apple_issuer():
    return FakeAppleIssuer()


@pytest.fixture(scope="session")
def apple_url(apple_issuer):
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(apple_issuer.app, LOOPBACK, port, log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://{LOOPBACK}:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(
        database_url,
        secret_key=DEV_SECRET_KEY,
        auth_rate_limit_per_minute=1_000_000,
        celery_broker_url=None,
        photo_directory=tmp_path / "photos",
        smtp_port=find_free_port(),
        web_origin="https://app.kitroll.example",
    )


@pytest.fixture
def mail_sink(settings):
    sink = MailSink(settings.smtp_port)
    with sink.run_server():
        yield sink


@pytest.fixture
def celery_app(settings, apple_url):
    """Runs each task inside the request that enqueues it."""
    with create_dev_celery_app(settings, apple_url) as app:
        app.conf.task_always_eager = True
        yield app


@pytest.fixture
def app(settings, apple_url, celery_app, database):
    return create_app(settings, AppleClient(settings, apple_url), celery_app)


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(app, anonymous_client):
    return create_client(app, sign_up(anonymous_client))


@pytest.fixture
def other_client(app, anonymous_client):
    return create_client(app, sign_up(anonymous_client, email="other@example.com"))


@pytest.fixture
def event(client):
    return create_event(client)


@pytest.fixture
def item(client, event):
    return create_item(client, event)


@pytest.fixture
def dana(client, event):
    return create_attendee(client, event, name="Dana")


@pytest.fixture
def lee(client, event):
    return create_attendee(client, event, name="Lee")
