"""Random sequences of shopping, payment, expiry and staff actions keep the invariants."""

from collections import Counter
from contextlib import suppress

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from kargha.cart.pricing import compute_cart_pricing
from kargha.core.database import db
from kargha.core.errors import ConflictError, InvalidInputError
from kargha.orders.enums import FULFILLMENT_STATUSES, OrderEventKind, OrderStatus
from kargha.orders.models import Order
from kargha.orders.refunds import cancel_order, get_refundable_cents, refund_order
from tests.factories.accounts import create_staff_user
from tests.factories.catalog import create_variant
from tests.support.database import delete_all_rows
from tests.support.orders import deliver_webhooks, expire_order, get_cart_quantities, move_to_stage
from tests.support.shopper import Shopper, build_item
from tests.support.tasks import run_task

INITIAL_STOCK = 3
PRICES_CENTS = (8_900, 50_005)

pair_indexes = st.integers(0, 1)
quantities = st.integers(1, 4)
# Counted back from the newest candidate, so that a sequence often continues with one order.
choices = st.integers(0, 3)


def select_candidate(candidates, choice):
    return candidates[-1 - choice % len(candidates)]


class ShopMachine(RuleBasedStateMachine):
    def __init__(self, client, shop):
        super().__init__()
        self.client, self.shop = client, shop
        self.shoppers = [Shopper(client, shop) for _ in range(2)]
        self.variants = [
            create_variant(stock=INITIAL_STOCK, price_cents=price) for price in PRICES_CENTS
        ]
        self.staff_user = create_staff_user()
        self.orders = []
        # A page that a customer has opened can be paid even after the server has deleted it.
        self.unpaid_drafts = {}
        self.payment_ids = {}
        self.underpaid_order_ids = set()

    @initialize(qty=quantities, is_paid=st.booleans())
    def place_first_order(self, qty, is_paid):
        self.check_out(0, 0, qty)
        if is_paid:
            self.pay_order(0, is_underpaid=False, is_reported=True)

    @rule(shopper_index=pair_indexes, variant_index=pair_indexes, qty=quantities)
    def check_out(self, shopper_index, variant_index, qty):
        shopper = self.shoppers[shopper_index]
        shopper.add_to_cart(self.variants[variant_index], qty)
        cart = get_cart_quantities(shopper.user)
        items = [
            build_item(variant, cart[variant.id]) for variant in self.variants if variant.id in cart
        ]

        response = shopper.post_checkout(items)

        if response.status_code != 200:
            assert response.json["error"]["code"] in ("order_already_paid", "payment_in_progress")
            return
        order = db.session.get_one(Order, int(response.json["orderId"]))
        if order not in self.orders:
            self.orders.append(order)
            self.unpaid_drafts[order.id] = shopper.get_draft(order)

    @rule(variant_index=pair_indexes, price_cents=st.integers(1, 120_000))
    def change_price(self, variant_index, price_cents):
        self.variants[variant_index].price_cents = price_cents
        db.session.commit()

    @precondition(lambda self: self.unpaid_drafts)
    @rule(
        choice=choices,
        is_underpaid=st.sampled_from([False, False, True]),
        is_reported=st.booleans(),
    )
    def pay_order(self, choice, is_underpaid, is_reported):
        order_id = select_candidate(list(self.unpaid_drafts), choice)
        draft = self.unpaid_drafts.pop(order_id)
        fields = {"subtotal_cents": draft.subtotal_cents - 1} if is_underpaid else {}
        self.payment_ids[order_id] = self.shop.complete_draft(draft, **fields).id
        if is_underpaid:
            self.underpaid_order_ids.add(order_id)
        if is_reported:
            deliver_webhooks(self.client, self.shop.sender.webhooks[-1:])

    @precondition(lambda self: self.shop.sender.webhooks)
    @rule(choice=choices)
    def deliver_any_webhook(self, choice):
        deliver_webhooks(self.client, [select_candidate(self.shop.sender.webhooks, choice)])

    @rule(choice=choices)
    def open_order(self, choice):
        order = select_candidate(self.orders, choice)
        next(shopper for shopper in self.shoppers if shopper.user == order.user).fetch_order(order)

    @rule(choice=choices)
    def expire_checkout(self, choice):
        expire_order(select_candidate(self.orders, choice))

    @rule(choice=choices, next_status=st.sampled_from(FULFILLMENT_STATUSES[1:]))
    def advance_stage(self, choice, next_status):
        self.run_staff_action(move_to_stage, select_candidate(self.orders, choice), next_status)

    @rule(choice=choices)
    def cancel_as_staff(self, choice):
        self.run_staff_action(cancel_order, select_candidate(self.orders, choice).id)

    @rule(choice=choices, divisor=st.integers(1, 3))
    def refund_as_staff(self, choice, divisor):
        order = select_candidate(self.orders, choice)
        amount_cents = get_refundable_cents(order) // divisor
        self.run_staff_action(refund_order, order.id, amount_cents, order.refunded_cents)

    @precondition(lambda self: self.payment_ids)
    @rule(choice=choices, divisor=st.integers(1, 2))
    def refund_in_shopify(self, choice, divisor):
        payment = self.shop.store.get_order(
            select_candidate(list(self.payment_ids.values()), choice)
        )
        self.shop.refund_order(payment.id, payment.refundable_cents // divisor)

    @invariant()
    def check_orders_and_stock(self):
        db.session.rollback()
        query = select(Order).options(selectinload(Order.lines), selectinload(Order.events))
        orders = db.session.scalars(query).all()
        held_units = Counter()
        for order in orders:
            self.check_money(order)
            self.check_stages(order)
            held_units.update({line.variant_id: line.reserved_qty for line in order.lines})
        for variant in self.variants:
            assert variant.stock + held_units[variant.id] == INITIAL_STOCK

    def check_money(self, order):
        pricing = compute_cart_pricing(
            sum(line.unit_price_cents * line.qty for line in order.lines)
        )
        assert (order.subtotal_cents, order.total_cents) == (
            pricing.subtotal_cents,
            pricing.total_cents,
        )
        if order.id not in self.payment_ids or order.id in self.underpaid_order_ids:
            assert order.paid_at is None
        if order.payment_ref is not None:
            assert (
                order.refunded_cents <= self.shop.store.get_order(order.payment_ref).refunded_cents
            )
        if order.paid_at is not None:
            is_closed = order.status in (OrderStatus.CANCELLED, OrderStatus.REFUNDED)
            assert is_closed == (order.refunded_cents == order.received_cents)
            assert sum(event.refund_cents or 0 for event in order.events) == order.refunded_cents

    def check_stages(self, order):
        statuses = [
            event.status for event in order.events if event.kind is OrderEventKind.STATUS_CHANGE
        ]
        stages = [status for status in statuses if status in FULFILLMENT_STATUSES]
        assert statuses[-1] is order.status
        assert stages == sorted(set(stages), key=FULFILLMENT_STATUSES.index)
        is_dispatched = {OrderStatus.SHIPPED, OrderStatus.DELIVERED} & set(stages)
        if order.status in (OrderStatus.CANCELLED, OrderStatus.REFUNDED) and not is_dispatched:
            assert not any(line.reserved_qty for line in order.lines)

    def check_convergence(self):
        """Whichever webhooks were lost, one synchronization records every payment and refund."""
        run_task("checkout.synchronize_payments")
        self.check_orders_and_stock()
        for order_id, payment_id in self.payment_ids.items():
            order, payment = (
                db.session.get_one(Order, order_id),
                self.shop.store.get_order(payment_id),
            )
            assert order.received_cents == payment.received_cents
            assert order.refunded_cents == payment.refunded_cents
            assert (order.paid_at is None) == (order_id in self.underpaid_order_ids)

    def run_staff_action(self, action, *arguments):
        with suppress(ConflictError, InvalidInputError):
            action(self.staff_user, *arguments)
        db.session.rollback()

    def teardown(self):
        try:
            self.check_convergence()
        finally:
            db.session.rollback()
            delete_all_rows()
            self.shop.reset()


@pytest.mark.parametrize("example_count", [10, pytest.param(200, marks=pytest.mark.slow)])
def test_money_and_stock_invariants_hold(client, mocks, example_count):
    run_state_machine_as_test(
        lambda: ShopMachine(client, mocks.shop),
        settings=settings(max_examples=example_count, stateful_step_count=20),
    )
