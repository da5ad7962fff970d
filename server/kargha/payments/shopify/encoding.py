"""Amounts and order references as Shopify represents them."""

from decimal import Decimal
from uuid import UUID

REFERENCE_ATTRIBUTE = "kargha_reference"


def format_amount(amount_cents: int) -> str:
    return str(Decimal(amount_cents).scaleb(-2))


def parse_amount(amount: Decimal | str) -> int:
    """Return the cents in a decimal amount of dollars."""
    return int(Decimal(amount).scaleb(2))


def format_reference_tag(reference: UUID) -> str:
    """Return a tag of 39 characters; Shopify allows 40."""
    return f"kargha-{reference.hex}"


def format_global_id(resource_type: str, legacy_id: int) -> str:
    return f"gid://shopify/{resource_type}/{legacy_id}"
