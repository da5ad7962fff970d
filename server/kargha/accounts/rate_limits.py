"""Limits on sign-in requests, per client and per email address."""

from datetime import timedelta

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse_many
from sqlalchemy import func, select

from kargha.accounts.models import SignInCode
from kargha.core.database import db, get_current_time
from kargha.core.errors import TooManyRequestsError
from kargha.core.settings import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 1

limiter = Limiter(get_remote_address)

# Decorates every view that requests or verifies a code; they share one allowance.
limit_sign_in_client = limiter.shared_limit(
    lambda: get_settings().sign_in_client_limit, scope="sign_in"
)


@limiter.request_filter
def _is_exempt_request() -> bool:
    """Only POST is limited. Resolving a route's limits would cost every catalog request."""
    return request.method != "POST"


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def check_address_rate_limit(email: str) -> None:
    """This limit bounds the guesses at an account, so it counts in PostgreSQL, not in Redis."""
    for limit in parse_many(get_settings().sign_in_address_limit):
        window_start = get_current_time() - timedelta(seconds=limit.get_expiry())
        request_count = db.session.execute(
            select(func.count()).where(
                SignInCode.email == email, SignInCode.created_at > window_start
            )
        ).scalar_one()
        if request_count >= limit.amount:
            raise TooManyRequestsError(f"email has reached its limit of codes: {limit}")
