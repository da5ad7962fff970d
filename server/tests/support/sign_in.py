"""Steps of the sign-in flow, through the API, the task queue and the mock inbox."""

import re

from tests.support.tasks import run_queued_tasks

EMAIL = "shopper@example.com"


def post_code_request(client, email=EMAIL, **options):
    return client.post("/auth/code", json={"email": email}, **options)


def post_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def read_latest_code(mocks, email=EMAIL):
    return re.search(r"\b\d{6}\b", mocks.inbox.list_messages(email)[0].body).group()


def receive_code(client, mocks, email=EMAIL):
    post_code_request(client, email)
    run_queued_tasks()
    return read_latest_code(mocks, email)


def sign_in(client, mocks, email=EMAIL):
    return post_code(client, receive_code(client, mocks, email), email).json
