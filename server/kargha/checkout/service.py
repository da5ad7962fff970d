"""Checkout. Each step commits a consistent state, so a repeated request continues from there."""

import hashlib
import logging

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kargha.accounts.addresses import get_address
from kargha.accounts.models import User
from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.stock import lock_variants
from kargha.checkout.cart_changes import reject_changed_items
from kargha.checkout.errors import build_unpayable_order_error
from kargha.checkout.models import CheckoutAttempt
from kargha.checkout.pending_orders import (
    create_pending_order,
    is_resumable,
    reserve_pending_order,
)
from kargha.checkout.schemas import CheckoutRequest, CheckoutResponse
from kargha.checkout.sessions import get_or_create_checkout_url
from kargha.core.database import acquire_advisory_lock, db
from kargha.core.errors import ConflictError, UnavailableError
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.models import Order
from kargha.orders.queries import IS_PENDING, lock_orders
from kargha.orders.reconciliation import revoke_session
from kargha.orders.transitions import transition_order
from kargha.payments.deadline import Deadline
from kargha.payments.errors import GatewayRejectedError, PaymentGatewayError

logger = logging.getLogger(__name__)


def start_checkout(user: User, request: CheckoutRequest, idempotency_key: str) -> CheckoutResponse:
    deadline = Deadline()
    try:
        order = _place_order(user, request, idempotency_key, deadline)
        return CheckoutResponse(
            order_id=order.id, checkout_url=get_or_create_checkout_url(order, deadline)
        )
    except PaymentGatewayError as error:
        logger.error("checkout failed at the payment gateway: %s", error)
        raise UnavailableError(
            "the payment service is unavailable; repeat the request", code="payment_unavailable"
        ) from error


def _place_order(
    user: User, request: CheckoutRequest, idempotency_key: str, deadline: Deadline
) -> Order:
    """Does not commit, which would expire the order and force the next step to reload it."""
    # The locks are released while a payment page is revoked, so every check then runs again.
    while True:
        acquire_advisory_lock(f"checkout:{user.id}")
        attempt = db.session.get(CheckoutAttempt, (user.id, idempotency_key))
        if attempt is not None:
            return _get_repeated_order(attempt, request)

        address = get_address(user, request.address_id)
        order = next(iter(lock_orders(Order.user_id == user.id, IS_PENDING)), None)
        if order is not None and order.payment_ref is not None:
            raise build_unpayable_order_error(order)
        own_quantities = (
            {line.variant_id: line.reserved_qty for line in order.lines} if order else {}
        )
        variants = _lock_variants_with_rugs(
            [*own_quantities, *(item.variant_id for item in request.items)]
        )
        reject_changed_items(request.items, variants, own_quantities)

        if order is not None and is_resumable(order, address, request.items):
            reserve_pending_order(order)
            return _record_attempt(user, request, idempotency_key, order)
        if order is not None and order.checkout_session_id is not None:
            _revoke_previous_session(order, order.checkout_session_id, deadline)
            continue
        if order is not None:
            reason = CancellationReason.REPLACED
            transition_order(order, OrderStatus.CANCELLED, cancellation_reason=reason)
        new_order = create_pending_order(address, request.items, variants)
        return _record_attempt(user, request, idempotency_key, new_order)


def _lock_variants_with_rugs(variant_ids: list[int]) -> dict[int, RugVariant]:
    variants = lock_variants(variant_ids)
    # One query loads every `variant.rug`, so that the locks are held briefly for a large cart too.
    db.session.scalars(
        select(RugVariant)
        .where(RugVariant.id.in_(variant_ids))
        .options(joinedload(RugVariant.rug).load_only(Rug.name, Rug.shape, Rug.active))
    ).all()
    return variants


def _get_repeated_order(attempt: CheckoutAttempt, request: CheckoutRequest) -> Order:
    if attempt.request_hash != _hash_request(request):
        raise ConflictError(
            "Idempotency-Key was already used with another body", code="idempotency_key_reused"
        )
    order = db.session.get_one(Order, attempt.order_id, populate_existing=True)
    if order.status is not OrderStatus.PENDING_PAYMENT or order.payment_ref is not None:
        raise build_unpayable_order_error(order)
    return order


def _revoke_previous_session(order: Order, session_id: str, deadline: Deadline) -> None:
    try:
        payment = revoke_session(order.id, session_id, deadline)
    except GatewayRejectedError as error:
        raise build_unpayable_order_error(order) from error
    if payment is not None:
        raise build_unpayable_order_error(order)


def _record_attempt(
    user: User, request: CheckoutRequest, idempotency_key: str, order: Order
) -> Order:
    db.session.add(
        CheckoutAttempt(
            user_id=user.id,
            idempotency_key=idempotency_key,
            request_hash=_hash_request(request),
            order_id=order.id,
        )
    )
    return order


def _hash_request(request: CheckoutRequest) -> str:
    return hashlib.sha256(request.model_dump_json().encode()).hexdigest()
