"""Production entry point of Celery (`-A kargha.worker`) and the CLI (`--app kargha.worker`)."""

from concurrent.futures import ThreadPoolExecutor

from kargha.app import create_app
from kargha.core.migrations import init_migrations
from kargha.core.settings import load_settings
from kargha.services import IMAGE_THREAD_COUNT, create_services

settings = load_settings()
flask_app = create_app(settings, create_services(settings, ThreadPoolExecutor(IMAGE_THREAD_COUNT)))
init_migrations(flask_app)
celery = flask_app.extensions["celery"]
