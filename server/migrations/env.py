"""Alembic environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from kargha.core.database import db

with db.engine.connect() as connection:
    # The server runs during an upgrade. Holding several revisions' locks could deadlock with it.
    context.configure(
        connection=connection, target_metadata=db.metadata, transaction_per_migration=True
    )
    with context.begin_transaction():
        context.run_migrations()
