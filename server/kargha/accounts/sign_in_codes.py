"""One-time codes that prove control of an email address, for the app and the back office."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select, update

from kargha.accounts.models import SignInCode, User
from kargha.accounts.rate_limits import check_address_rate_limit
from kargha.accounts.sessions import create_session
from kargha.accounts.users import get_or_create_user, normalize_email
from kargha.core.database import acquire_advisory_lock, db, get_current_time
from kargha.core.errors import UnauthorizedError
from kargha.core.settings import get_settings
from kargha.core.task_queue import enqueue_task, enqueue_task_after_commit
from kargha.notifications.content import EmailContent
from kargha.notifications.errors import DeliveryError
from kargha.notifications.mail import send_email

logger = logging.getLogger(__name__)

CODE_DIGITS = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
SEND_RETRY_DELAY = timedelta(seconds=30)
# The longest window that the rate limit of an address can use.
RETENTION_PERIOD = timedelta(days=1)
SEND_TASK_NAME = "accounts.send_sign_in_code"


def request_sign_in_code(email: str) -> None:
    """Replace the address's code. No account is read, so the outcome cannot reveal one."""
    email = normalize_email(email)
    acquire_advisory_lock(f"sign-in:{email}")
    check_address_rate_limit(email)

    db.session.execute(
        update(SignInCode)
        .where(SignInCode.email == email, SignInCode.remaining_attempts > 0)
        .values(remaining_attempts=0, send_at=None)
    )
    now = get_current_time()
    sign_in_code = SignInCode(
        email=email,
        remaining_attempts=MAX_ATTEMPTS,
        send_at=now,
        expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    db.session.add(sign_in_code)
    db.session.flush()
    enqueue_task_after_commit(SEND_TASK_NAME, sign_in_code.id)
    db.session.commit()


def consume_sign_in_code(email: str, code: str) -> None:
    """Use up the code in the caller's transaction, or commit a failed attempt and raise."""
    # The row lock makes parallel guesses take their attempts one at a time.
    sign_in_code = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email == normalize_email(email), _is_usable())
        .with_for_update()
    )
    if sign_in_code is not None and sign_in_code.code_hash is not None:
        if hmac.compare_digest(sign_in_code.code_hash, _hash_code(sign_in_code.id, code)):
            sign_in_code.remaining_attempts = 0
            return
        sign_in_code.remaining_attempts -= 1
    db.session.commit()
    raise UnauthorizedError("code is wrong, expired or used up", code="invalid_code")


def sign_in_customer(email: str, code: str) -> tuple[str, User]:
    """Return a session token and its user, who is created at the first sign-in."""
    consume_sign_in_code(email, code)
    user = get_or_create_user(email)
    token = create_session(user)
    db.session.commit()
    return token, user


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_DIGITS):0{CODE_DIGITS}d}"


def send_sign_in_code(sign_in_code_id: int) -> None:
    """Generate the code here, so that neither PostgreSQL nor Redis ever holds it."""
    code = generate_code()
    update_row = update(SignInCode).where(SignInCode.id == sign_in_code_id)
    # Postponing `send_at` claims the row; if this attempt fails, the sweep finds it again.
    email = db.session.scalar(
        update_row.where(_is_due())
        .values(
            code_hash=_hash_code(sign_in_code_id, code),
            send_at=get_current_time() + SEND_RETRY_DELAY,
        )
        .returning(SignInCode.email)
    )
    db.session.commit()
    if email is None:
        return

    try:
        send_email(email, _build_code_email(code))
    except DeliveryError as error:
        logger.warning("sign-in email %d failed: %s", sign_in_code_id, error)
        if error.is_retryable:
            return
    db.session.execute(update_row.values(send_at=None))
    db.session.commit()


def enqueue_unsent_codes() -> None:
    for sign_in_code_id in db.session.scalars(select(SignInCode.id).where(_is_due())):
        enqueue_task(SEND_TASK_NAME, sign_in_code_id)


def delete_old_codes() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))
    db.session.commit()


def delete_email_codes(email: str) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))


def _is_usable() -> ColumnElement[bool]:
    return (SignInCode.remaining_attempts > 0) & (SignInCode.expires_at > get_current_time())


def _is_due() -> ColumnElement[bool]:
    return _is_usable() & (SignInCode.send_at <= get_current_time())


def _hash_code(sign_in_code_id: int, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{sign_in_code_id}:{code}".encode(), "sha256").hexdigest()


def _build_code_email(code: str) -> EmailContent:
    return EmailContent(
        subject=f"{code} is your Kargha code",
        heading="Your sign-in code",
        paragraphs=[
            f"Enter this code to sign in. It works once, within {CODE_LIFETIME_MINUTES} minutes."
        ],
        code=code,
        footnote="If you didn’t ask for this code, you can ignore this email.",
    )
