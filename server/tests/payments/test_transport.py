import pytest
from pydantic import SecretStr

from dev.mocks.faults import FaultMode
from dev.mocks.shopify import admin_api
from kargha.payments.deadline import Deadline
from kargha.payments.errors import GatewayUnavailableError
from kargha.payments.service import create_payment_gateway
from kargha.payments.shopify import transport
from tests.support.orders import inject_shopify_fault

MISSING_ORDER_ID = "gid://shopify/Order/1"


@pytest.fixture(autouse=True)
def clear_access_tokens(mocks):
    mocks.shop.access_tokens.clear()


def query_twice(gateway):
    for _ in range(2):
        assert gateway.get_payment(MISSING_ORDER_ID, Deadline()) is None


def test_token_is_reused(gateway, mocks):
    query_twice(gateway)

    assert len(mocks.shop.access_tokens) == 1


def test_token_is_renewed_before_it_expires(gateway, mocks, monkeypatch):
    monkeypatch.setattr(admin_api, "TOKEN_LIFETIME_SECONDS", transport.TOKEN_RENEWAL_MARGIN_SECONDS)

    query_twice(gateway)

    assert len(mocks.shop.access_tokens) == 2


def test_revoked_token_is_replaced(gateway, session, mocks):
    mocks.shop.access_tokens.clear()

    assert gateway.get_session(session.id, Deadline()) == session


def test_permanent_token_needs_no_grant(settings, mocks):
    mocks.shop.access_tokens.add("shpat_permanent")
    changes = {"shopify_access_token": SecretStr("shpat_permanent")}

    query_twice(create_payment_gateway(settings.model_copy(update=changes)))

    assert mocks.shop.access_tokens == {"shpat_permanent"}


def test_wrong_secret_names_the_failed_request(settings):
    changes = {"shopify_client_secret": SecretStr("wrong")}
    gateway = create_payment_gateway(settings.model_copy(update=changes))

    with pytest.raises(GatewayUnavailableError, match="access_token returned HTTP 400"):
        gateway.get_payment(MISSING_ORDER_ID, Deadline())


@pytest.mark.parametrize("mode", [FaultMode.THROTTLE, FaultMode.ERROR])
def test_one_failure_does_not_fail_a_session(gateway, session_request, mocks, mode):
    inject_shopify_fault(mocks, mode)

    session = gateway.create_session(session_request, Deadline())

    assert [draft.id for draft in mocks.shop.store.list_drafts()] == [session.id]


def test_draft_is_found_after_its_response_is_lost(gateway, session_request, mocks, monkeypatch):
    monkeypatch.setattr(transport, "READ_TIMEOUT_SECONDS", 1)
    inject_shopify_fault(mocks, FaultMode.TIMEOUT, delay_seconds=3)

    session = gateway.create_session(session_request, Deadline())

    assert [draft.id for draft in mocks.shop.store.list_drafts()] == [session.id]


def test_cancellation_is_not_repeated_after_a_server_error(gateway, payment_id, mocks):
    inject_shopify_fault(mocks, FaultMode.ERROR)

    with pytest.raises(GatewayUnavailableError, match="attempt 1: HTTP 503"):
        gateway.cancel_payment(payment_id, Deadline())


@pytest.mark.parametrize("mode", list(FaultMode))
def test_lasting_failure_ends_at_the_deadline(gateway, mocks, mode):
    inject_shopify_fault(mocks, mode, count=None, delay_seconds=2)

    with pytest.raises(GatewayUnavailableError, match=r"deadline of 0\.5 s"):
        gateway.get_payment(MISSING_ORDER_ID, Deadline(0.5))
