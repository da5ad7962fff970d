from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kargha.core.database import db


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []
