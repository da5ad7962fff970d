"""Creating and removing a stack's database and Redis keys."""

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from kargha.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3


def create_database(settings: Settings) -> None:
    """Create the database unless it exists."""
    name = make_url(settings.database_url).database
    with _connect_to_server(settings) as connection:
        statement = text("SELECT FROM pg_database WHERE datname = :name")
        if connection.execute(statement, {"name": name}).rowcount == 0:
            connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(settings: Settings) -> None:
    name = make_url(settings.database_url).database
    with _connect_to_server(settings) as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))


def delete_redis_keys(settings: Settings) -> None:
    with connect_to_redis(settings) as redis:
        for key in redis.scan_iter(f"*{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


def connect_to_redis(settings: Settings) -> Redis:
    return Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)


def _connect_to_server(settings: Settings) -> Connection:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg2", database="postgres")
    return create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()
