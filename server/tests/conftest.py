"""Fixtures for every test: the real application on its own database, Redis keys and directory."""

import os
import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask_migrate import upgrade
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.mocks.server import MockServers, find_free_port
from dev.settings import Stack, build_settings
from dev.storage import create_database, delete_redis_keys, drop_database
from kargha.app import create_app
from kargha.core.database import db
from kargha.core.migrations import init_migrations
from kargha.services import IMAGE_THREAD_COUNT, create_services
from tests.factories.accounts import create_auth_headers, create_customer
from tests.support.client import IsolatedClient
from tests.support.database import delete_all_rows
from tests.support.shopper import Shopper

HOST = "127.0.0.1"

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def stack():
    stack = Stack(
        name=f"test_{os.getpid()}",
        host=HOST,
        port=find_free_port(HOST),
        mock_port=find_free_port(HOST),
    )
    yield stack
    shutil.rmtree(stack.directory, ignore_errors=True)


@pytest.fixture(scope="session")
def settings(stack):
    return build_settings(stack)


@pytest.fixture(scope="session")
def session_app(settings):
    drop_database(settings)
    create_database(settings)
    app = create_app(settings, create_services(settings, ThreadPoolExecutor(IMAGE_THREAD_COUNT)))
    init_migrations(app)
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
    yield app
    drop_database(settings)


@pytest.fixture
def app(session_app, settings):
    """The application with an active context. Whatever the test stores is removed afterwards."""
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        delete_all_rows()
    delete_redis_keys(settings)
    shutil.rmtree(settings.media_directory, ignore_errors=True)


@pytest.fixture(scope="session")
def session_mocks(stack):
    with MockServers(stack.api_url, stack.host, stack.mock_port, stack.smtp_port) as servers:
        yield servers


@pytest.fixture
def mocks(session_mocks):
    """The mock mail, push and Shopify servers that `settings` points at."""
    yield session_mocks
    session_mocks.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def customer(app):
    return create_customer()


@pytest.fixture
def headers(customer):
    return create_auth_headers(customer)


@pytest.fixture
def shopper(client, mocks):
    return Shopper(client, mocks.shop)


@pytest.fixture
def override_settings(app, monkeypatch):
    """A function that changes, for one test, the settings that get_settings returns."""

    def override(**values):
        changed_settings = app.config["SETTINGS"].model_copy(update=values)
        monkeypatch.setitem(app.config, "SETTINGS", changed_settings)

    return override
