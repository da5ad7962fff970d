import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select, text, update

from dev.mocks.faults import Fault, FaultMode, MockService
from kargha.accounts import sign_in_codes
from kargha.accounts.models import SignInCode
from kargha.core.database import db, get_current_time
from tests.factories.accounts import create_customer
from tests.support.sign_in import (
    EMAIL,
    post_code,
    post_code_request,
    read_latest_code,
    receive_code,
    sign_in,
)
from tests.support.tasks import run_queued_tasks, run_task, take_queued_tasks

WRONG_CODE = "000000"


@pytest.fixture
def fixed_code(monkeypatch):
    monkeypatch.setattr(sign_in_codes.secrets, "randbelow", lambda _limit: 4217)
    return "004217"


def update_codes(**values):
    db.session.execute(update(SignInCode).values(**values))
    db.session.commit()


def post_codes_in_parallel(app, codes):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda code: post_code(app.test_client(), code), codes)
        return [response.status_code for response in responses]


def test_emailed_code_gives_a_token_for_a_new_account(client, mocks):
    token = sign_in(client, mocks)["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_email_is_trimmed_and_compared_without_case(client, mocks):
    customer = create_customer(email=EMAIL)
    post_code_request(client, "  Shopper@Example.COM ")
    run_queued_tasks()

    response = post_code(client, read_latest_code(mocks), "SHOPPER@example.com")

    assert response.json["user"]["id"] == str(customer.id)


def test_code_with_leading_zeros_needs_all_six_digits(client, mocks, fixed_code):
    assert receive_code(client, mocks) == fixed_code
    assert post_code(client, "4217").status_code == 401
    assert post_code(client, fixed_code).status_code == 200


def test_code_works_once(client, mocks):
    code = receive_code(client, mocks)
    post_code(client, code)

    assert post_code(client, code).status_code == 401


def test_code_expires(client, mocks):
    code = receive_code(client, mocks)
    update_codes(expires_at=SignInCode.expires_at - timedelta(minutes=10))

    response = post_code(client, code)

    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_code")


def test_code_is_refused_for_another_address(client, mocks):
    code = receive_code(client, mocks)

    assert post_code(client, code, "other@example.com").status_code == 401


def test_new_request_invalidates_the_previous_code(client, mocks):
    previous_code = receive_code(client, mocks)
    post_code_request(client)

    assert post_code(client, previous_code).status_code == 401


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, mocks, fixed_code, wrong_guess_count, expected_status):
    receive_code(client, mocks)
    for _ in range(wrong_guess_count):
        post_code(client, WRONG_CODE)

    assert post_code(client, fixed_code).status_code == expected_status


def test_parallel_guesses_cannot_exceed_the_attempt_limit(
    app, client, mocks, fixed_code, monkeypatch
):
    receive_code(client, mocks)
    compared_guesses = []
    hash_code = sign_in_codes._hash_code

    def record_guess(sign_in_code_id, code):
        compared_guesses.append(code)
        return hash_code(sign_in_code_id, code)

    monkeypatch.setattr(sign_in_codes, "_hash_code", record_guess)

    post_codes_in_parallel(app, [str(100_000 + index) for index in range(40)])

    assert len(compared_guesses) == 5


def test_parallel_submissions_of_the_right_code_create_one_session(app, client, mocks):
    code = receive_code(client, mocks)

    assert sorted(post_codes_in_parallel(app, [code] * 8)) == [200] + [401] * 7


def test_reply_does_not_reveal_whether_an_account_exists(client):
    customer = create_customer()

    known, unknown = (post_code_request(client, email) for email in (customer.email, EMAIL))

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize(
    "email", ["", "shopper", "shopper@", "a@example.com\nBcc: b@example.com", "shöpper@example.com"]
)
def test_invalid_email_is_refused_by_field_name(client, email):
    response = post_code_request(client, email)

    assert response.status_code == 422
    assert list(response.json["error"]["details"]["fields"]) == ["email"]


def test_database_does_not_hold_the_code(client, mocks, fixed_code):
    receive_code(client, mocks)

    row = db.session.scalar(text("SELECT to_jsonb(sign_in_codes) FROM sign_in_codes"))

    assert not {fixed_code, int(fixed_code)} & set(row.values())
    assert len(row["code_hash"]) == 64


def test_duplicate_task_sends_one_email(client, mocks):
    post_code_request(client)
    [(name, arguments)] = take_queued_tasks()

    run_task(name, *arguments)
    run_task(name, *arguments)

    assert len(mocks.inbox.list_messages(EMAIL)) == 1


def test_sweep_sends_a_code_whose_task_was_lost(client, mocks):
    post_code_request(client)
    take_queued_tasks()

    run_task("accounts.enqueue_unsent_codes")
    run_queued_tasks()

    assert post_code(client, read_latest_code(mocks)).status_code == 200


def test_sweep_sends_a_code_after_an_smtp_failure(client, mocks):
    mocks.faults.inject(MockService.SMTP, Fault(mode=FaultMode.ERROR))
    post_code_request(client)
    run_queued_tasks()
    update_codes(send_at=SignInCode.send_at - sign_in_codes.SEND_RETRY_DELAY)

    run_task("accounts.enqueue_unsent_codes")
    run_queued_tasks()

    assert post_code(client, read_latest_code(mocks)).status_code == 200


def test_logs_hold_no_code_token_or_address(client, mocks, fixed_code, caplog):
    # The mock inbox runs in this process and logs its SMTP dialogue.
    caplog.set_level(logging.WARNING, "mail.log")
    caplog.set_level(logging.INFO)
    mocks.faults.inject(MockService.SMTP, Fault(mode=FaultMode.THROTTLE))
    post_code_request(client)
    run_queued_tasks()

    token = sign_in(client, mocks)["token"]

    assert "code 450" in caplog.text
    assert [secret for secret in (fixed_code, token, EMAIL) if secret in caplog.text] == []


def test_cleanup_deletes_only_codes_older_than_a_day(client):
    post_code_request(client, "old@example.com")
    update_codes(created_at=get_current_time() - timedelta(hours=25))
    post_code_request(client)

    run_task("accounts.delete_expired_credentials")

    assert db.session.scalars(select(SignInCode.email)).all() == [EMAIL]
