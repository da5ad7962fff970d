"""The root fields of schema.graphql. Each receives the shop and its arguments by GraphQL name."""

from collections.abc import Callable, Mapping
from datetime import datetime

from graphql import GraphQLError
from pydantic import BaseModel, Field, JsonValue, ValidationError

from dev.mocks.shopify.records import MAX_TAG_LENGTH, Draft, Money, Record
from dev.mocks.shopify.serializers import GraphQLObject, serialize_draft, serialize_order
from dev.mocks.shopify.shop import MockShop

Arguments = Mapping[str, JsonValue]
IDEMPOTENCY_KEY_ARGUMENT = "@idempotent"


class _IdInput(BaseModel):
    id: str


class _RefundInput(Record):
    order_id: str
    transactions: list[Money] = Field(default_factory=list)


def get_draft_order(shop: MockShop, arguments: Arguments) -> GraphQLObject | None:
    draft = shop.store.get_draft(str(arguments["id"]))
    return _read_draft(shop, draft) if draft else None


def find_draft_orders(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    tag = str(arguments["query"]).removeprefix("tag:").strip("'")
    drafts = [draft for draft in shop.store.list_drafts() if tag in draft.tags]
    return {"nodes": [_read_draft(shop, draft) for draft in drafts[: _get_page_size(arguments)]]}


def get_order(shop: MockShop, arguments: Arguments) -> GraphQLObject | None:
    order = shop.store.get_order(str(arguments["id"]))
    return serialize_order(order) if order else None


def list_orders(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    since = datetime.fromisoformat(str(arguments["query"]).removeprefix("updated_at:>=").strip("'"))
    offset = int(str(arguments.get("after") or 0))
    page_size = _get_page_size(arguments)
    orders = shop.store.list_orders(since, offset, page_size + 1)
    return {
        "nodes": [serialize_order(order) for order in orders[:page_size]],
        "pageInfo": {"hasNextPage": len(orders) > page_size, "endCursor": str(offset + page_size)},
    }


def create_draft_order(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    if shop.draft_error_message is not None:
        return _build_failure(shop.draft_error_message)
    try:
        draft = Draft.model_validate(arguments["input"])
    except ValidationError as error:
        user_errors = [
            {"field": [str(part) for part in detail["loc"]], "message": detail["msg"]}
            for detail in error.errors()
        ]
        return {"userErrors": user_errors}
    if any(len(tag) > MAX_TAG_LENGTH for tag in draft.tags):
        return _build_failure(f"Title Tag exceeds the maximum length of {MAX_TAG_LENGTH}")
    draft.unready_query_count = shop.unready_query_count
    shop.store.save_draft(draft)
    return {"draftOrder": _read_draft(shop, draft), "userErrors": []}


def delete_draft_order(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    draft = shop.store.get_draft(_IdInput.model_validate(arguments["input"]).id)
    if draft is None:
        return _build_failure("Draft order does not exist")
    if draft.is_payment_processing:
        return _build_failure("Draft order cannot be deleted while its checkout is being processed")
    shop.store.delete_draft(draft.id)
    return {"userErrors": []}


def cancel_order(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    errors_field = "orderCancelUserErrors"
    order = shop.store.get_order(str(arguments["orderId"]))
    if order is None:
        return _build_failure("Order does not exist", "NOT_FOUND", errors_field)
    if order.cancelled_at is not None:
        message = "Cannot cancel an order that has already been canceled"
        return _build_failure(message, "INVALID", errors_field)
    if not shop.defers_cancellations:
        is_refunded = arguments.get("refundMethod") == {"originalPaymentMethodsRefund": True}
        shop.cancel_order(order.id, is_refunded=is_refunded)
    return {errors_field: []}


def create_refund(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    key = arguments.get(IDEMPOTENCY_KEY_ARGUMENT)
    if not isinstance(key, str):
        raise GraphQLError("The @idempotent directive is required for this mutation")
    refund = _RefundInput.model_validate(arguments["input"])
    order = shop.store.get_order(refund.order_id)
    if order is None:
        return _build_failure("Order does not exist")
    if key in order.refund_keys:
        return {"userErrors": []}
    amount_cents = sum(transaction.cents for transaction in refund.transactions)
    if amount_cents > order.refundable_cents:
        return _build_failure("Refund amount is greater than the net payment received")
    shop.refund_order(order.id, amount_cents, key)
    return {"userErrors": []}


def request_customer_erasure(shop: MockShop, arguments: Arguments) -> GraphQLObject:
    customer_id = str(arguments["customerId"])
    if customer_id in shop.erased_customer_ids:
        return _build_failure("Failed to request customer data erasure", "FAILED_TO_REQUEST")
    shop.erased_customer_ids.add(customer_id)
    return {"userErrors": []}


def _read_draft(shop: MockShop, draft: Draft) -> GraphQLObject:
    order = shop.store.get_order(draft.order_id) if draft.order_id else None
    serialized_draft = serialize_draft(draft, order)
    if draft.unready_query_count > 0:
        draft.unready_query_count -= 1
        shop.store.save_draft(draft)
    return serialized_draft


def _get_page_size(arguments: Arguments) -> int:
    return int(str(arguments["first"]))


def _build_failure(
    message: str, code: str | None = None, errors_field: str = "userErrors"
) -> GraphQLObject:
    return {errors_field: [{"message": message, "code": code}]}


RESOLVERS: dict[str, Callable[[MockShop, Arguments], GraphQLObject | None]] = {
    "draftOrder": get_draft_order,
    "draftOrders": find_draft_orders,
    "order": get_order,
    "orders": list_orders,
    "draftOrderCreate": create_draft_order,
    "draftOrderDelete": delete_draft_order,
    "orderCancel": cancel_order,
    "refundCreate": create_refund,
    "customerRequestDataErasure": request_customer_erasure,
}
