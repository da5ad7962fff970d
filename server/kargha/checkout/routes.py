from http import HTTPStatus

from flask import Blueprint, Response, request

from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.checkout.schemas import CheckoutHeaders, CheckoutRequest, CheckoutResponse
from kargha.checkout.service import start_checkout
from kargha.checkout.webhooks import receive_webhook
from kargha.core.errors import ErrorResponse

# An order with 50 lines exceeds the limit for the API's own JSON bodies.
MAX_WEBHOOK_BYTES = 1024 * 1024

blueprint = create_private_blueprint("checkout", __name__)
webhook_blueprint = Blueprint("payment_webhooks", __name__)


@blueprint.post("/checkout", extra_tags=["orders"], responses={HTTPStatus.CONFLICT: ErrorResponse})
def create_checkout(header: CheckoutHeaders, body: CheckoutRequest) -> CheckoutResponse:
    """Create or resume the customer's pending order, and return its payment page."""
    return start_checkout(get_current_user(), body, header.idempotency_key)


@webhook_blueprint.post("/webhooks/shopify")
def receive_shopify_webhook() -> Response:
    request.max_content_length = MAX_WEBHOOK_BYTES
    receive_webhook(request.headers, request.get_data())
    return Response(status=HTTPStatus.OK)
