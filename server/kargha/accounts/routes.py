from kargha.accounts import sign_in_codes
from kargha.accounts.authentication import (
    create_private_blueprint,
    get_current_session,
    get_current_user,
)
from kargha.accounts.rate_limits import limit_sign_in_client
from kargha.accounts.schemas import (
    Account,
    AccountUpdate,
    PushTokenRequest,
    SignInCodeRequest,
    SignInRequest,
    SignInResult,
)
from kargha.accounts.sessions import revoke_session
from kargha.accounts.users import update_user
from kargha.core.routing import create_blueprint
from kargha.notifications import push_tokens

sign_in_blueprint = create_blueprint("sign_in", __name__, tag="session")
session_blueprint = create_private_blueprint("session", __name__)
account_blueprint = create_private_blueprint("account", __name__)


@sign_in_blueprint.post("/auth/code")
@limit_sign_in_client
def request_sign_in_code(body: SignInCodeRequest) -> None:
    """Email a six-digit code. 429 when the address or the client has asked too often."""
    sign_in_codes.request_sign_in_code(body.email)


@sign_in_blueprint.post("/auth/verify")
@limit_sign_in_client
def verify_sign_in_code(body: SignInRequest) -> SignInResult:
    """Exchange a code for a session token. 401 when the code is wrong, expired or used up."""
    token, user = sign_in_codes.sign_in_customer(body.email, body.code)
    return SignInResult(token=token, user=Account.model_validate(user))


@session_blueprint.delete("/auth/session")
def delete_session() -> None:
    """Sign out: revoke the token and unregister its device."""
    revoke_session(get_current_session())


@session_blueprint.put("/auth/session/push-token")
def register_push_token(body: PushTokenRequest) -> None:
    session = get_current_session()
    push_tokens.register_push_token(body.token, session.user_id, session.id)


@account_blueprint.get("/account")
def get_account() -> Account:
    return Account.model_validate(get_current_user())


@account_blueprint.patch("/account")
def update_account(body: AccountUpdate) -> Account:
    return Account.model_validate(update_user(get_current_user(), body))
