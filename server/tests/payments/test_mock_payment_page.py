from dataclasses import replace

import httpx
import pytest

from dev.mocks.shopify.checkout_page import APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER
from dev.mocks.shopify.shop import MockShop
from kargha.payments.deadline import Deadline
from kargha.payments.gateway import SessionLine


def test_approved_card_pays_without_a_redirect(gateway, session):
    response = httpx.post(session.url, data={"cardNumber": APPROVED_CARD_NUMBER})

    assert response.status_code == 200
    assert gateway.get_session(session.id, Deadline()).payment is not None


@pytest.mark.parametrize("card_number", [DECLINED_CARD_NUMBER, "1234", ""])
def test_other_card_does_not_pay(gateway, session, card_number):
    response = httpx.post(session.url, data={"cardNumber": card_number})

    assert 'role="alert"' in response.text
    assert gateway.get_session(session.id, Deadline()).payment is None


def test_second_submit_does_not_charge_again(session, mocks):
    for _ in range(2):
        httpx.post(session.url, data={"cardNumber": APPROVED_CARD_NUMBER})

    assert len(mocks.shop.sender.webhooks) == 1


def test_deleted_invoice_cannot_be_paid(gateway, session):
    gateway.delete_session(session.id, Deadline())

    assert httpx.post(session.url, data={"cardNumber": APPROVED_CARD_NUMBER}).status_code == 404


def test_markup_in_a_title_stays_text(gateway, session_request):
    request = replace(session_request, lines=[SessionLine("<b>Amer</b>", "SKU", 50_005, 1)])

    session = gateway.create_session(request, Deadline())

    assert "&lt;b&gt;Amer" in httpx.get(session.url).text


def test_records_survive_a_restart(session, mocks, tmp_path):
    draft = mocks.shop.store.get_draft(session.id)
    MockShop(state_path=tmp_path / "shop.sqlite3").store.save_draft(draft)

    assert MockShop(state_path=tmp_path / "shop.sqlite3").store.get_draft(draft.id) == draft
