"""Development entry point of Celery."""

from dev.app import create_app

celery = create_app().extensions["celery"]
