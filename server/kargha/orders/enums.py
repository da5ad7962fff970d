from enum import StrEnum


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    WEAVING = "weaving"
    FINISHING = "finishing"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


class OrderEventKind(StrEnum):
    STATUS_CHANGE = "status_change"
    ESTIMATE_REVISION = "estimate_revision"
    PARTIAL_REFUND = "partial_refund"


class CancellationReason(StrEnum):
    EXPIRED = "expired"
    REPLACED = "replaced"
    ADDRESS_REJECTED = "address_rejected"
    CHECKOUT_REJECTED = "checkout_rejected"
    ACCOUNT_DELETED = "account_deleted"
    STAFF = "staff"


class OrderFlag(StrEnum):
    """Why an order needs the attention of staff."""

    WRONG_AMOUNT = "wrong_amount"
    TEST_PAYMENT = "test_payment"
    DUPLICATE_PAYMENT = "duplicate_payment"
    REFUND_UNCONFIRMED = "refund_unconfirmed"


UNSHIPPED_STATUSES = (OrderStatus.PAID, OrderStatus.WEAVING, OrderStatus.FINISHING)
UNDELIVERED_STATUSES = (*UNSHIPPED_STATUSES, OrderStatus.SHIPPED)
FULFILLMENT_STATUSES = (*UNDELIVERED_STATUSES, OrderStatus.DELIVERED)
OPEN_STATUSES = (OrderStatus.PENDING_PAYMENT, *UNDELIVERED_STATUSES)
