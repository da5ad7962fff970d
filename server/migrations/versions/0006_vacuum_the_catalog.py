"""Vacuum the tables that 0004 and 0005 rewrote, which restores their index-only scans.

VACUUM cannot run in a transaction. As its own revision, it can be repeated after an interruption.
"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    with op.get_context().autocommit_block():
        op.execute("VACUUM ANALYZE rugs, rug_variants")


def downgrade() -> None:
    """The schema is unchanged."""
