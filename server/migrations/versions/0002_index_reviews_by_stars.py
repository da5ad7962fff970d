"""Index published reviews by stars."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_reviews_published_stars",
        "reviews",
        ["rug_id", "stars", "created_at", "id"],
        postgresql_include=["photo_keys"],
        postgresql_where=sa.text("status = 'published'"),
    )


def downgrade() -> None:
    op.drop_index("ix_reviews_published_stars", table_name="reviews")
