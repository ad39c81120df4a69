"""The production entry point of the API: `uvicorn kitroll.main:app`."""

import gc
import logging

from kitroll.app import create_app
from kitroll.services.apple_client import AppleClient
from kitroll.settings import load_settings
from kitroll.tasks.celery_app import create_celery_app

logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")

settings = load_settings()
apple_client = AppleClient(settings)
app = create_app(settings, apple_client, create_celery_app(settings, apple_client))

# Full garbage collections pause every request. This excludes the objects of start-up from them.
gc.freeze()
