from kargha.account_deletion import service
from kargha.account_deletion.schemas import DeletionSummary, ScheduledDeletion
from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.accounts.models import DELETION_GRACE_PERIOD
from kargha.orders.anonymization import count_undelivered_orders

blueprint = create_private_blueprint("account_deletion", __name__, tag="accountDeletion")


@blueprint.get("/account/deletion")
def get_deletion_summary() -> DeletionSummary:
    """What the customer should know before asking for deletion."""
    return DeletionSummary(
        grace_period_days=DELETION_GRACE_PERIOD.days,
        undelivered_order_count=count_undelivered_orders(get_current_user().id),
    )


@blueprint.post("/account/deletion")
def request_account_deletion() -> ScheduledDeletion:
    """Schedule the deletion and revoke every token of the customer, including this one."""
    return service.request_deletion(get_current_user())


@blueprint.delete("/account/deletion", extra_tags=["account"])
def cancel_account_deletion() -> None:
    """409 once the grace period has ended."""
    service.cancel_deletion(get_current_user())
