from itertools import count

from kargha.accounts.models import Address, User
from kargha.accounts.sessions import create_session
from kargha.core.database import db

ADDRESS_FIELDS = {
    "recipient_name": "Test Customer",
    "phone": "+15035550142",
    "line1": "1221 SW Salmon St",
    "city": "Portland",
    "region": "OR",
    "postal_code": "97205",
    "country": "US",
}

_user_numbers = count(1)


def create_customer(**fields):
    user = User(**{"email": f"customer{next(_user_numbers)}@example.com", **fields})
    db.session.add(user)
    db.session.commit()
    return user


def create_staff_user(**fields):
    return create_customer(is_staff=True, **fields)


def create_address(user, **fields):
    address = Address(user_id=user.id, **{**ADDRESS_FIELDS, **fields})
    db.session.add(address)
    db.session.commit()
    return address


def create_session_token(user):
    token = create_session(user)
    db.session.commit()
    return token


def create_auth_headers(user):
    return {"Authorization": f"Bearer {create_session_token(user)}"}
