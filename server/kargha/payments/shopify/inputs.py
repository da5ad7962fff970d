"""Builds the Admin API's input objects."""

from kargha.payments.errors import GatewayRejectedError
from kargha.payments.gateway import CURRENCY, PostalAddress, SessionLine, SessionRequest
from kargha.payments.shopify.encoding import (
    REFERENCE_ATTRIBUTE,
    format_amount,
    format_reference_tag,
)
from kargha.payments.shopify.responses import SuggestedTransaction


def build_draft_order_input(request: SessionRequest) -> dict[str, object]:
    return {
        "email": request.email,
        "note": f"Kargha order {request.order_number}",
        "tags": [format_reference_tag(request.reference)],
        "customAttributes": [{"key": REFERENCE_ATTRIBUTE, "value": str(request.reference)}],
        "presentmentCurrencyCode": CURRENCY,
        "lineItems": [_build_line_item_input(line) for line in request.lines],
        "appliedDiscount": _build_discount_input(request),
        "allowDiscountCodesInCheckout": False,
        "acceptAutomaticDiscounts": False,
        "shippingAddress": _build_address_input(request.address),
        "shippingLine": {
            "title": "Shipping",
            "priceWithCurrency": _build_money_input(request.shipping_cents),
        },
    }


def build_refund_input(
    order_id: str, amount_cents: int, transactions: list[SuggestedTransaction]
) -> dict[str, object]:
    """Spread `amount_cents` over the order's payment methods, in Shopify's order."""
    transaction_inputs = []
    remaining_cents = amount_cents
    for transaction in transactions:
        share_cents = min(remaining_cents, transaction.maximum_refundable_set.cents)
        if share_cents == 0:
            continue
        remaining_cents -= share_cents
        transaction_inputs.append(
            {
                "orderId": order_id,
                "parentId": transaction.parent_transaction.id,
                "kind": "REFUND",
                "gateway": transaction.gateway,
                "amount": format_amount(share_cents),
            }
        )
    if remaining_cents > 0:
        raise GatewayRejectedError(
            f"amount_cents={amount_cents} exceeds the refundable {amount_cents - remaining_cents}"
        )
    return {"orderId": order_id, "currency": CURRENCY, "transactions": transaction_inputs}


def _build_money_input(amount_cents: int) -> dict[str, str]:
    return {"amount": format_amount(amount_cents), "currencyCode": CURRENCY}


def _build_line_item_input(line: SessionLine) -> dict[str, object]:
    return {
        "title": line.title,
        "sku": line.sku,
        "quantity": line.qty,
        "originalUnitPriceWithCurrency": _build_money_input(line.unit_price_cents),
        "requiresShipping": True,
        "taxable": True,
    }


def _build_discount_input(request: SessionRequest) -> dict[str, object] | None:
    if request.discount_cents == 0:
        return None
    # Shopify rounds a percentage down and the shop rounds half up, so the amount is sent.
    return {
        "title": f"{request.discount_pct}% off",
        "valueType": "FIXED_AMOUNT",
        "value": request.discount_cents / 100,
    }


def _build_address_input(address: PostalAddress) -> dict[str, str | None]:
    first_name, _, last_name = address["recipient_name"].rpartition(" ")
    return {
        "firstName": first_name,
        "lastName": last_name,
        "phone": address["phone"] or None,
        "address1": address["line1"],
        "address2": address["line2"],
        "city": address["city"],
        "provinceCode": address["region"] or None,
        "zip": address["postal_code"],
        "countryCode": address["country"],
    }
