"""Add the cancellation reason checkout_rejected."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CONSTRAINT_NAME = "ck_orders_cancellationreason"
PREVIOUS_REASONS = ["expired", "replaced", "address_rejected", "account_deleted", "staff"]


def upgrade() -> None:
    _replace_constraint([*PREVIOUS_REASONS, "checkout_rejected"])


def downgrade() -> None:
    op.execute(
        "UPDATE orders SET cancellation_reason = NULL "
        "WHERE cancellation_reason = 'checkout_rejected'"
    )
    _replace_constraint(PREVIOUS_REASONS)


def _replace_constraint(reasons: list[str]) -> None:
    name = op.f(CONSTRAINT_NAME)
    op.drop_constraint(name, "orders", type_="check")
    op.create_check_constraint(name, "orders", sa.column("cancellation_reason").in_(reasons))
