"""The address book. A customer with an address has exactly one default."""

from sqlalchemy import select, update

from kargha.accounts.countries import normalize_address
from kargha.accounts.models import Address, User
from kargha.accounts.schemas import AddressInput
from kargha.accounts.users import lock_user
from kargha.core.database import db
from kargha.core.errors import ConflictError, NotFoundError

MAX_ADDRESS_COUNT = 20


def list_addresses(user: User) -> list[Address]:
    query = select(Address).where(Address.user_id == user.id)
    return list(db.session.scalars(query.order_by(Address.is_default.desc(), Address.id.desc())))


def get_address(user: User, address_id: int) -> Address:
    address = db.session.scalar(
        select(Address).where(Address.id == address_id, Address.user_id == user.id)
    )
    if address is None:
        raise NotFoundError(f"address {address_id} does not exist")
    return address


def create_address(user: User, address_input: AddressInput) -> Address:
    """An identical address is returned instead of a copy, so the request is safe to repeat."""
    fields = _get_normalized_fields(address_input)
    lock_user(user)
    address = db.session.scalar(select(Address).filter_by(user_id=user.id, **fields))
    address_count = len(list_addresses(user))
    if address is None:
        if address_count >= MAX_ADDRESS_COUNT:
            raise ConflictError(
                f"a customer can save at most {MAX_ADDRESS_COUNT} addresses", code="address_limit"
            )
        address = Address(user_id=user.id, **fields)
        db.session.add(address)
    if address_input.is_default or address_count == 0:
        _set_default_address(address)
    db.session.commit()
    return address


def update_address(user: User, address_id: int, address_input: AddressInput) -> Address:
    """The default stays the default until another address takes its place."""
    lock_user(user)
    address = get_address(user, address_id)
    for field_name, value in _get_normalized_fields(address_input).items():
        setattr(address, field_name, value)
    if address_input.is_default:
        _set_default_address(address)
    db.session.commit()
    return address


def delete_address(user: User, address_id: int) -> None:
    lock_user(user)
    db.session.delete(get_address(user, address_id))
    if remaining_addresses := list_addresses(user):
        _set_default_address(remaining_addresses[0])
    db.session.commit()


def _get_normalized_fields(address_input: AddressInput) -> dict[str, str | None]:
    return normalize_address(address_input).model_dump(by_alias=False, exclude={"is_default"})


def _set_default_address(address: Address) -> None:
    if address.is_default:
        return
    db.session.execute(
        update(Address)
        .where(Address.user_id == address.user_id, Address.is_default)
        .values(is_default=False)
    )
    address.is_default = True
