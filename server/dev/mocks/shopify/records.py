"""The mock store's drafts and orders. A draft is parsed from a DraftOrderInput."""

import hashlib
import secrets
from datetime import UTC, datetime
from decimal import Decimal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

TAX_PCT = 7
MAX_TAG_LENGTH = 40
MAX_LINE_ITEM_COUNT = 499


def generate_id(resource_type: str) -> str:
    """Return a random id, so that a new store repeats none that a database still holds."""
    return f"gid://shopify/{resource_type}/{10**12 + secrets.randbelow(9 * 10**12)}"


class Record(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class Money(Record):
    amount: Decimal = Field(ge=0)

    @property
    def cents(self) -> int:
        return int(self.amount * 100)


class LineItem(Record):
    title: str = Field(min_length=1)
    quantity: int = Field(ge=1)
    original_unit_price_with_currency: Money

    @property
    def total_cents(self) -> int:
        return self.quantity * self.original_unit_price_with_currency.cents


class Discount(Record):
    title: str = "Discount"
    value: Decimal = Field(ge=0)
    value_type: str


class ShippingLine(Record):
    price_with_currency: Money


class Address(Record):
    first_name: str = ""
    last_name: str
    phone: str | None = Field(default=None, pattern=r"^\+\d{7,15}$")
    address1: str
    address2: str | None = None
    city: str
    province_code: str | None = None
    zip: str
    country_code: str = Field(pattern=r"^[A-Z]{2}$")

    @property
    def name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


class Attribute(Record):
    key: str
    value: str


class Draft(Record):
    id: str = Field(default_factory=lambda: generate_id("DraftOrder"))
    invoice_token: str = Field(default_factory=lambda: secrets.token_hex(16))
    email: str
    tags: list[str] = Field(default_factory=list)
    custom_attributes: list[Attribute] = Field(default_factory=list)
    line_items: list[LineItem] = Field(min_length=1, max_length=MAX_LINE_ITEM_COUNT)
    applied_discount: Discount | None = None
    shipping_address: Address
    shipping_line: ShippingLine
    unready_query_count: int = Field(default=0, description="Reads that still see ready: false.")
    is_payment_processing: bool = False
    order_id: str | None = None

    @property
    def customer_id(self) -> str:
        digest = hashlib.sha256(self.email.lower().encode()).hexdigest()
        return f"gid://shopify/Customer/{int(digest[:10], 16)}"

    @property
    def line_items_cents(self) -> int:
        return sum(line_item.total_cents for line_item in self.line_items)

    @property
    def discount_cents(self) -> int:
        if self.applied_discount is None:
            return 0
        if self.applied_discount.value_type == "PERCENTAGE":
            return int(self.line_items_cents * self.applied_discount.value / 100)
        return int(self.applied_discount.value * 100)

    @property
    def subtotal_cents(self) -> int:
        return self.line_items_cents - self.discount_cents

    @property
    def shipping_cents(self) -> int:
        return self.shipping_line.price_with_currency.cents

    @property
    def tax_cents(self) -> int:
        return (self.subtotal_cents * TAX_PCT + 50) // 100

    @property
    def total_cents(self) -> int:
        return self.subtotal_cents + self.shipping_cents + self.tax_cents


class Order(Record):
    id: str = Field(default_factory=lambda: generate_id("Order"))
    customer_id: str | None = None
    custom_attributes: list[Attribute] = Field(default_factory=list)
    shipping_address: Address | None = None
    currency_code: str = "USD"
    subtotal_cents: int
    shipping_cents: int = 0
    tax_cents: int = 0
    financial_status: str = "PAID"
    received_cents: int
    refunded_cents: int = 0
    refund_keys: list[str] = Field(default_factory=list)
    is_test: bool = True
    cancelled_at: datetime | None = None
    updated_at: datetime = Field(default_factory=lambda: datetime.now(UTC))

    @property
    def legacy_id(self) -> int:
        return int(self.id.rpartition("/")[2])

    @property
    def total_cents(self) -> int:
        return self.subtotal_cents + self.shipping_cents + self.tax_cents

    @property
    def refundable_cents(self) -> int:
        return self.received_cents - self.refunded_cents
