"""Vacuum the tables that 0004 rewrote, so that their indexes answer searches without them.

VACUUM cannot run in a transaction. As its own revision, it can be repeated after an interruption.
"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    with op.get_context().autocommit_block():
        op.execute("VACUUM ANALYZE rugs, rug_variants")


def downgrade() -> None:
    """The schema is unchanged."""
