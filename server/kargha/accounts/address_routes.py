from kargha.accounts import addresses
from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.accounts.countries import COUNTRY_NAMES, get_country_rules
from kargha.accounts.schemas import (
    MAX_ADDRESS_TEXT_LENGTH,
    AddressInput,
    AddressPath,
    AddressRules,
    SavedAddress,
    SavedAddressList,
)
from kargha.core.routing import create_blueprint

blueprint = create_private_blueprint("addresses", __name__)
rules_blueprint = create_blueprint("address_rules", __name__, tag="addressRules")


@rules_blueprint.get("/address-rules")
def get_address_rules() -> AddressRules:
    """The rules that the server applies to an address; the app builds its form from them."""
    return AddressRules(
        countries=[get_country_rules(country_code) for country_code in COUNTRY_NAMES],
        max_text_length=MAX_ADDRESS_TEXT_LENGTH,
        max_address_count=addresses.MAX_ADDRESS_COUNT,
    )


@blueprint.get("/addresses")
def list_addresses() -> SavedAddressList:
    items = [
        SavedAddress.model_validate(row) for row in addresses.list_addresses(get_current_user())
    ]
    return SavedAddressList.from_items(items)


@blueprint.post("/addresses")
def create_address(body: AddressInput) -> SavedAddress:
    return SavedAddress.model_validate(addresses.create_address(get_current_user(), body))


@blueprint.put("/addresses/<addressId>")
def update_address(path: AddressPath, body: AddressInput) -> SavedAddress:
    address = addresses.update_address(get_current_user(), path.address_id, body)
    return SavedAddress.model_validate(address)


@blueprint.delete("/addresses/<addressId>")
def delete_address(path: AddressPath) -> None:
    addresses.delete_address(get_current_user(), path.address_id)
