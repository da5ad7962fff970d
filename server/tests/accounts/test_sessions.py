import jwt
import pytest
from sqlalchemy import update

from kargha.accounts.models import UserSession
from kargha.core.database import db, get_current_time
from tests.factories.accounts import create_auth_headers, create_customer, create_session_token


def get_account(client, authorization):
    return client.get("/account", headers={"Authorization": authorization})


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer a.b.c", "Bearer a=b", "Bearer é", "Basic YTpi"]
)
def test_malformed_authorization_gets_401(client, authorization):
    assert get_account(client, authorization).status_code == 401


def test_token_signed_with_another_key_gets_401(client):
    claims = jwt.decode(
        create_session_token(create_customer()), options={"verify_signature": False}
    )

    assert get_account(client, f"Bearer {jwt.encode(claims, 'x' * 32)}").status_code == 401


def test_expired_session_gets_401(client):
    headers = create_auth_headers(create_customer())
    db.session.execute(update(UserSession).values(expires_at=get_current_time()))
    db.session.commit()

    assert client.get("/account", headers=headers).status_code == 401


def test_authentication_runs_before_validation(client):
    assert client.post("/addresses", json={"country": 1}).status_code == 401


def test_sign_out_revokes_only_its_own_token(client):
    customer = create_customer()
    phone_headers, tablet_headers = create_auth_headers(customer), create_auth_headers(customer)

    client.delete("/auth/session", headers=phone_headers)

    assert client.get("/account", headers=phone_headers).status_code == 401
    assert client.get("/account", headers=tablet_headers).status_code == 200
