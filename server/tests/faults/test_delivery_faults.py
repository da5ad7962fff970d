"""SMTP and the push service fail while the real worker and scheduler run."""

import re

import pytest

from dev.mocks.faults import Fault, FaultMode, MockService
from tests.factories.accounts import ADDRESS_FIELDS
from tests.factories.catalog import create_variant
from tests.faults.harness.waiting import wait_for_email, wait_until
from tests.support.orders import inject_shopify_fault
from tests.support.outbox import PUSH_TOKEN, register_device
from tests.support.shopper import build_item
from tests.support.sign_in import post_code, post_code_request, read_latest_code


def inject_delivery_faults(mocks, mode):
    for service in (MockService.SMTP, MockService.PUSH):
        mocks.faults.inject(service, Fault(mode=mode))


@pytest.mark.parametrize(
    "mode",
    [
        FaultMode.ERROR,
        pytest.param(FaultMode.THROTTLE, marks=pytest.mark.slow),
        pytest.param(FaultMode.TIMEOUT, marks=pytest.mark.slow),
    ],
)
def test_email_and_push_resume_without_intervention(cluster, remote_shopper, mocks, mode):
    register_device(cluster.client, remote_shopper.user)
    inject_delivery_faults(mocks, mode)
    cluster.scheduler.start()

    remote_shopper.buy_variant(create_variant())

    wait_for_email(mocks, remote_shopper.user)
    wait_until(mocks.push.list_messages, "the push has arrived")
    cluster.wait_until_idle()
    assert (len(mocks.inbox.list_messages()), len(mocks.push.list_messages())) == (1, 1)


def test_process_logs_hold_no_code_token_or_address(cluster, remote_shopper, mocks):
    user = remote_shopper.user
    post_code_request(cluster.client, user.email)
    wait_for_email(mocks, user)
    code = read_latest_code(mocks, user.email)
    token = post_code(cluster.client, code, user.email).json()["token"]
    register_device(cluster.client, user)

    inject_delivery_faults(mocks, FaultMode.ERROR)
    order = remote_shopper.buy_variant(create_variant())
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)
    remote_shopper.post_checkout([build_item(create_variant())])
    cluster.wait_until_idle()

    logs = cluster.read_logs()
    failures = ["SMTP rejected", "Expo send returned", "checkout failed"]
    secrets = [token, remote_shopper.headers["Authorization"], PUSH_TOKEN, order.checkout_url]
    secrets += [user.email, *(ADDRESS_FIELDS[name] for name in ("line1", "phone"))]
    assert [failure for failure in failures if failure in logs] == failures
    assert [secret for secret in secrets if secret in logs] == []
    assert code not in re.findall(r"\b\d{6}\b", logs)
