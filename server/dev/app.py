"""The application as it runs in development: demo images on demand, and open to the preview."""

from concurrent.futures import Executor, ThreadPoolExecutor
from dataclasses import replace

from flask import Flask
from flask_cors import CORS

from dev.media_store import DemoMediaStore
from dev.settings import Stack, build_settings
from kargha.app import create_app as create_production_app
from kargha.core.migrations import init_migrations
from kargha.services import IMAGE_THREAD_COUNT, create_services


def create_app(stack: Stack | None = None, image_executor: Executor | None = None) -> Flask:
    settings = build_settings(stack or Stack())
    executor = image_executor or ThreadPoolExecutor(IMAGE_THREAD_COUNT)
    media_store = DemoMediaStore(settings.media_directory, executor)
    app = create_production_app(
        settings, replace(create_services(settings, executor), media_store=media_store)
    )
    init_migrations(app)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["ETag"], max_age=600)
    return app
