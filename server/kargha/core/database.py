"""The declarative base, the session and the column types that models share."""

from datetime import UTC, datetime
from enum import Enum, StrEnum
from typing import Annotated, Any, ClassVar

import sqlalchemy
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from psycopg2 import IntegrityError
from sqlalchemy import (
    BigInteger,
    DateTime,
    Engine,
    ExceptionContext,
    Identity,
    MetaData,
    Text,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column

from kargha.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
PLANNER_SETTINGS = {
    # Compiling a plan or starting parallel workers takes longer than the shop's queries.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default of 4 assumes a spinning disk, and prefers table scans to the covering indexes.
    "random_page_cost": "1.1",
}

PrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
CreatedAt = Annotated[datetime, mapped_column(server_default=func.now())]


def create_enum_type(enum_class: type[Enum], *, has_constraint: bool = True) -> sqlalchemy.Enum:
    """Store the members' values as text: a native enum could never lose a value in a migration."""
    return sqlalchemy.Enum(
        enum_class,
        native_enum=False,
        create_constraint=has_constraint,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(Enum),
    }


db = SQLAlchemy(metadata=Base.metadata)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def acquire_advisory_lock(name: str) -> None:
    """Serialize the transactions that use `name`, where they have no row to lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def use_autocommit() -> None:
    """Save a request that only reads the round trips of BEGIN and ROLLBACK. Call it first."""
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def init_database(app: Flask, settings: Settings) -> None:
    # SQLAlchemy 2.1 maps postgresql:// to psycopg 3.
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg2")
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "pool_size": 10,
        # Statement parameters hold personal data, which must stay out of logged errors.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in PLANNER_SETTINGS.items()),
        },
    }
    db.init_app(app)


@event.listens_for(Engine, "handle_error")
def _hide_row_values(context: ExceptionContext) -> None:
    """The DETAIL line of a constraint violation quotes the row, despite `hide_parameters`."""
    driver_error = context.original_exception
    if isinstance(driver_error, IntegrityError) and context.sqlalchemy_exception is not None:
        driver_error.args = context.sqlalchemy_exception.args = (driver_error.diag.message_primary,)
