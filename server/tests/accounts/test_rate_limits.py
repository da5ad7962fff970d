from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.storage import delete_redis_keys
from tests.support.sign_in import post_code, post_code_request


@pytest.fixture
def limit_address(override_settings):
    override_settings(sign_in_address_limit="3 per 15 minutes")


@pytest.fixture
def limit_client(override_settings):
    override_settings(sign_in_client_limit="3 per 15 minutes")


def test_address_limit_applies_across_clients(client, limit_address):
    responses = [
        post_code_request(client, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})
        for index in range(4)
    ]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_address_limit_holds_for_parallel_requests(app, limit_address):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(post_code_request, [app.test_client() for _ in range(16)]))

    assert sorted(response.status_code for response in responses) == [204] * 3 + [429] * 13


def test_address_limit_survives_an_emptied_redis(client, settings, limit_address):
    for _ in range(3):
        post_code_request(client)

    delete_redis_keys(settings)

    assert post_code_request(client).status_code == 429


def test_forged_forwarded_for_header_does_not_bypass_the_client_limit(client, limit_client):
    responses = [
        post_code_request(
            client, f"shopper{index}@example.com", headers={"X-Forwarded-For": f"192.0.2.{index}"}
        )
        for index in range(4)
    ]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_client_limit_also_counts_guesses(client, limit_client):
    responses = [post_code(client, "123456") for _ in range(4)]

    assert [response.status_code for response in responses] == [401, 401, 401, 429]


def test_client_limit_does_not_affect_another_client(client, limit_client):
    for _ in range(4):
        post_code_request(client)

    assert post_code_request(client, environ_base={"REMOTE_ADDR": "192.0.2.1"}).status_code == 204
