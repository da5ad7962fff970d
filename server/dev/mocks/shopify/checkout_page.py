"""The page behind a draft's invoice URL. Like Shopify's, it never redirects to the app."""

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue

from dev.mocks.shopify.records import Draft
from dev.mocks.shopify.shop import MockShop
from kargha.core.money import format_dollars

APPROVED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"


def create_checkout_blueprint(shop: MockShop) -> Blueprint:
    blueprint = Blueprint(
        "shopify_checkout", __name__, url_prefix="/invoices", template_folder="templates"
    )
    blueprint.add_app_template_filter(format_dollars, "dollars")

    @blueprint.get("/<token>")
    def show_invoice(token: str) -> ResponseReturnValue:
        return _render_invoice(shop.store.get_draft_by_token(token))

    @blueprint.post("/<token>")
    def pay_invoice(token: str) -> ResponseReturnValue:
        card_number = request.form.get("cardNumber", "").replace(" ", "")
        with shop.lock:
            draft = shop.store.get_draft_by_token(token)
            if draft is None or draft.order_id is not None:
                return _render_invoice(draft)
            if card_number == DECLINED_CARD_NUMBER:
                return _render_invoice(draft, "Your card was declined. Try another card.")
            if card_number != APPROVED_CARD_NUMBER:
                return _render_invoice(draft, "Enter one of the test card numbers below.")
            shop.complete_draft(draft)
            return _render_invoice(shop.store.get_draft(draft.id))

    return blueprint


def _render_invoice(draft: Draft | None, card_error: str | None = None) -> ResponseReturnValue:
    if draft is None:
        return render_template("shopify/unavailable.html"), 404
    if draft.order_id is not None:
        return render_template("shopify/confirmation.html", draft=draft)
    page = render_template("shopify/payment.html", draft=draft, card_error=card_error)
    return page, 402 if card_error else 200
