from uuid import uuid4

import pytest

from kargha.payments.deadline import Deadline
from kargha.payments.gateway import SessionLine, SessionRequest
from kargha.payments.service import create_payment_gateway
from tests.factories.accounts import ADDRESS_FIELDS


@pytest.fixture
def gateway(settings, mocks):
    return create_payment_gateway(settings)


@pytest.fixture
def session_request():
    return SessionRequest(
        reference=uuid4(),
        order_number="K-10001",
        email="shopper@example.com",
        address={"line2": None, **ADDRESS_FIELDS},
        lines=[SessionLine("Amer Medallion, 160 × 230 cm", "AMER-160", 50_005, 1)],
        discount_pct=10,
        discount_cents=5_001,
        total_cents=45_004,
        shipping_cents=2_500,
    )


@pytest.fixture
def session(gateway, session_request):
    return gateway.create_session(session_request, Deadline())


@pytest.fixture
def payment_id(session, mocks):
    return mocks.shop.complete_draft(mocks.shop.store.get_draft(session.id)).id
