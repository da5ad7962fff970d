"""The test logins. Their sign-in codes arrive at the mock mail server."""

from dev.seed.orders import DEMO_ADDRESS
from kargha.accounts.models import Address, User
from kargha.core.database import db

CUSTOMER_EMAIL = "customer@example.com"
STAFF_EMAIL = "staff@example.com"


def seed_staff_login() -> None:
    db.session.add(User(email=STAFF_EMAIL, display_name="Test Staff", is_staff=True))


def seed_customer_login() -> User:
    user = User(email=CUSTOMER_EMAIL, display_name=DEMO_ADDRESS["recipient_name"])
    db.session.add(user)
    db.session.flush()
    db.session.add(Address(user_id=user.id, is_default=True, **DEMO_ADDRESS))
    return user
