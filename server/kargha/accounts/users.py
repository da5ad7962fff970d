from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kargha.accounts.audit import record_audit_entry
from kargha.accounts.models import User
from kargha.accounts.schemas import AccountUpdate
from kargha.core.database import db
from kargha.core.errors import InvalidInputError, NotFoundError


def normalize_email(email: str) -> str:
    try:
        # Flask-Mail cannot send to a local part outside ASCII.
        address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidInputError({"email": str(error)}) from None
    return str(address.ascii_email).lower()


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def get_or_create_user(email: str) -> User:
    # The update changes nothing, but it returns the row and waits for a purge that holds it.
    statement = (
        insert(User)
        .values(email=normalize_email(email))
        .on_conflict_do_update(index_elements=[User.email], set_={"email": User.email})
    )
    return db.session.scalars(statement.returning(User)).one()


def lock_user(user: User) -> None:
    """Serialize the changes to one user's rows, without blocking inserts that refer to the user."""
    db.session.refresh(user, with_for_update={"key_share": True})


def update_user(user: User, changes: AccountUpdate) -> User:
    for field_name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    db.session.commit()
    return user


def grant_staff_role(email: str) -> None:
    _set_staff_role(get_or_create_user(email), is_staff=True)


def revoke_staff_role(email: str) -> None:
    user = find_user(email)
    if user is None or not user.is_staff:
        raise NotFoundError(f"no staff member has the email {email!r}")
    _set_staff_role(user, is_staff=False)


def _set_staff_role(user: User, *, is_staff: bool) -> None:
    user.is_staff = is_staff
    record_audit_entry(None, "update", "user", user.id, {"is_staff": is_staff})
    db.session.commit()
