"""The Admin API's objects, as selected in operations.py, and their gateway equivalents."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from kargha.payments.gateway import CheckoutSession, Payment, PaymentState, PostalAddress
from kargha.payments.shopify.encoding import REFERENCE_ATTRIBUTE, parse_amount

_PAYMENT_STATES = {
    "PAID": PaymentState.CAPTURED,
    "PARTIALLY_PAID": PaymentState.CAPTURED,
    "PARTIALLY_REFUNDED": PaymentState.CAPTURED,
    "REFUNDED": PaymentState.CAPTURED,
    "VOIDED": PaymentState.FAILED,
    "EXPIRED": PaymentState.FAILED,
}


class ShopifyModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


class Node(ShopifyModel):
    id: str


class Money(ShopifyModel):
    amount: Decimal
    currency_code: str


class MoneyBag(ShopifyModel):
    presentment_money: Money

    @property
    def cents(self) -> int:
        return parse_amount(self.presentment_money.amount)


class Attribute(ShopifyModel):
    key: str
    value: str | None


class MailingAddress(ShopifyModel):
    name: str | None
    phone: str | None
    address1: str | None
    address2: str | None
    city: str | None
    province_code: str | None
    zip: str | None
    country_code_v2: str | None

    def to_postal_address(self) -> PostalAddress:
        return PostalAddress(
            recipient_name=self.name or "",
            phone=self.phone or "",
            line1=self.address1 or "",
            line2=self.address2 or None,
            city=self.city or "",
            region=self.province_code or "",
            postal_code=self.zip or "",
            country=self.country_code_v2 or "",
        )


class Order(Node):
    display_financial_status: str | None
    cancelled_at: datetime | None
    updated_at: datetime
    test: bool
    custom_attributes: list[Attribute]
    customer: Node | None
    shipping_address: MailingAddress | None
    subtotal_price_set: MoneyBag | None
    total_shipping_price_set: MoneyBag
    total_tax_set: MoneyBag | None
    total_price_set: MoneyBag
    total_received_set: MoneyBag
    total_refunded_set: MoneyBag

    def to_payment(self) -> Payment:
        return Payment(
            id=self.id,
            reference=self._parse_reference(),
            state=_PAYMENT_STATES.get(self.display_financial_status or "", PaymentState.PROCESSING),
            currency=self.total_price_set.presentment_money.currency_code,
            subtotal_cents=self.subtotal_price_set.cents if self.subtotal_price_set else 0,
            shipping_cents=self.total_shipping_price_set.cents,
            tax_cents=self.total_tax_set.cents if self.total_tax_set else 0,
            total_cents=self.total_price_set.cents,
            received_cents=self.total_received_set.cents,
            refunded_cents=self.total_refunded_set.cents,
            is_cancelled=self.cancelled_at is not None,
            is_test=self.test,
            customer_id=self.customer.id if self.customer else None,
            address=self.shipping_address.to_postal_address() if self.shipping_address else None,
            updated_at=self.updated_at,
        )

    def _parse_reference(self) -> UUID | None:
        values = {attribute.key: attribute.value for attribute in self.custom_attributes}
        try:
            return UUID(values.get(REFERENCE_ATTRIBUTE) or "")
        except ValueError:
            return None


class DraftOrder(Node):
    invoice_url: str | None
    ready: bool
    customer: Node | None
    subtotal_price_set: MoneyBag
    order: Order | None

    def to_session(self) -> CheckoutSession:
        return CheckoutSession(
            id=self.id,
            url=self.invoice_url,
            customer_id=self.customer.id if self.customer else None,
            payment=self.order.to_payment() if self.order else None,
        )


class PageInfo(ShopifyModel):
    has_next_page: bool
    end_cursor: str | None


class OrderConnection(ShopifyModel):
    nodes: list[Order]
    page_info: PageInfo


class DraftOrderConnection(ShopifyModel):
    nodes: list[DraftOrder]


class SuggestedTransaction(ShopifyModel):
    gateway: str
    parent_transaction: Node
    maximum_refundable_set: MoneyBag


class SuggestedRefund(ShopifyModel):
    suggested_transactions: list[SuggestedTransaction]


class RefundableOrder(ShopifyModel):
    suggested_refund: SuggestedRefund


class UserError(ShopifyModel):
    message: str
    field: list[str] | None = None
    code: str | None = None


class MutationPayload(ShopifyModel):
    user_errors: list[UserError] = Field(default_factory=list)


class DraftOrderPayload(MutationPayload):
    draft_order: DraftOrder | None
