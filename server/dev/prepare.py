"""Bringing a stack's database to the state in which its processes can start."""

import sys

from flask_migrate import upgrade
from redis.exceptions import RedisError
from sqlalchemy import exists, make_url, select
from sqlalchemy.exc import DBAPIError

from dev.app import create_app
from dev.seed.payments import register_seeded_payments
from dev.seed.shop import seed_shop
from dev.settings import Stack, build_settings
from dev.storage import connect_to_redis, create_database, delete_redis_keys, drop_database
from kargha.accounts.models import User
from kargha.core.database import db
from kargha.core.settings import Settings


def prepare_stack(stack: Stack, rug_count: int, *, should_reset: bool) -> None:
    settings = build_settings(stack)
    exit_unless_reachable(settings)
    if should_reset:
        drop_database(settings)
        create_database(settings)
        delete_redis_keys(settings)
    stack.directory.mkdir(parents=True, exist_ok=True)
    with create_app(stack).app_context():
        upgrade()
        if not db.session.scalar(select(exists(User))):
            seed_shop(rug_count)
            register_seeded_payments(stack)
        db.engine.dispose()


def exit_unless_reachable(settings: Settings) -> None:
    try:
        create_database(settings)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} (DATABASE_URL): {reason}"
        )
    try:
        connect_to_redis(settings).ping()
    except RedisError as error:
        sys.exit(f"Cannot reach Redis (REDIS_URL): {error}")
