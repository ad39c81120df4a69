"""The production entry point of Celery: `celery --app kitroll.worker worker`, or `beat`."""

from kitroll.services.apple_client import AppleClient
from kitroll.settings import load_settings
from kitroll.tasks.celery_app import create_celery_app

settings = load_settings()
app = create_celery_app(settings, AppleClient(settings))
