"""Create the schema."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    pass
    op.execute("INSERT INTO shop_settings DEFAULT VALUES")


def downgrade() -> None:
    pass
