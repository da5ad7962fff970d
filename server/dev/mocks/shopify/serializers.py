"""Presents records as the objects of schema.graphql."""

from decimal import Decimal

from flask import url_for

from dev.mocks.shopify.records import Address, Draft, Order

GraphQLObject = dict[str, object]


def serialize_draft(draft: Draft, order: Order | None) -> GraphQLObject:
    return {
        "id": draft.id,
        "invoiceUrl": url_for(
            "shopify_checkout.show_invoice", token=draft.invoice_token, _external=True
        ),
        "ready": draft.unready_query_count == 0,
        "customer": {"id": draft.customer_id},
        "subtotalPriceSet": _serialize_money(draft.subtotal_cents, "USD"),
        "order": serialize_order(order) if order else None,
    }


def serialize_order(order: Order) -> GraphQLObject:
    currency_code = order.currency_code
    suggested_transaction = {
        "gateway": "shopify_payments",
        "parentTransaction": {"id": f"gid://shopify/OrderTransaction/{order.legacy_id}"},
        "maximumRefundableSet": _serialize_money(order.refundable_cents, currency_code),
    }
    address = order.shipping_address
    return {
        "id": order.id,
        "displayFinancialStatus": order.financial_status,
        "cancelledAt": order.cancelled_at.isoformat() if order.cancelled_at else None,
        "updatedAt": order.updated_at.isoformat(timespec="seconds"),
        "test": order.is_test,
        "customAttributes": [attribute.model_dump() for attribute in order.custom_attributes],
        "customer": {"id": order.customer_id} if order.customer_id else None,
        "shippingAddress": _serialize_address(address) if address else None,
        "subtotalPriceSet": _serialize_money(order.subtotal_cents, currency_code),
        "totalShippingPriceSet": _serialize_money(order.shipping_cents, currency_code),
        "totalTaxSet": _serialize_money(order.tax_cents, currency_code),
        "totalPriceSet": _serialize_money(order.total_cents, currency_code),
        "totalReceivedSet": _serialize_money(order.received_cents, currency_code),
        "totalRefundedSet": _serialize_money(order.refunded_cents, currency_code),
        "suggestedRefund": {
            "suggestedTransactions": [suggested_transaction] if order.refundable_cents else []
        },
    }


def _serialize_address(address: Address) -> GraphQLObject:
    fields = address.model_dump(by_alias=True)
    return {**fields, "name": address.name, "countryCodeV2": address.country_code}


def _serialize_money(amount_cents: int, currency_code: str) -> GraphQLObject:
    amount = str(Decimal(amount_cents) / 100)
    return {"presentmentMoney": {"amount": amount, "currencyCode": currency_code}}
