from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from kargha.core.pagination import Page
from kargha.core.schemas import Id, RequestSchema, Schema

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 60
MAX_ADDRESS_TEXT_LENGTH = 100

Email = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"})]
AddressText = Annotated[str, Field(max_length=MAX_ADDRESS_TEXT_LENGTH)]
RequiredAddressText = Annotated[AddressText, Field(min_length=1)]


class SignInCodeRequest(RequestSchema):
    email: Email


class SignInRequest(RequestSchema):
    email: Email
    # Not a six-digit pattern: every wrong code gets the same 401.
    code: str = Field(max_length=32)


class Account(Schema):
    id: Id
    email: str
    display_name: str
    order_push_enabled: bool
    order_email_enabled: bool
    created_at: datetime
    deletion_requested_at: datetime | None
    deletion_scheduled_at: datetime | None


class SignInResult(Schema):
    token: str
    user: Account


class AccountUpdate(RequestSchema):
    """A field that is absent or null keeps its value."""

    display_name: str | None = Field(default=None, max_length=MAX_DISPLAY_NAME_LENGTH)
    order_push_enabled: bool | None = None
    order_email_enabled: bool | None = None


class PushTokenRequest(RequestSchema):
    token: str = Field(max_length=200, pattern=r"^Expo(nent)?PushToken\[[A-Za-z0-9_-]+\]$")


class AddressPath(RequestSchema):
    address_id: Id


class AddressInput(RequestSchema):
    """GET /address-rules says which countries need `region` and `postalCode`, and in what form."""

    recipient_name: RequiredAddressText
    phone: RequiredAddressText
    line1: RequiredAddressText
    line2: AddressText | None = None
    city: RequiredAddressText
    region: AddressText = ""
    postal_code: AddressText = ""
    country: str = Field(pattern=r"^[A-Za-z]{2}$")
    is_default: bool = False


class SavedAddress(Schema):
    id: Id
    recipient_name: str
    phone: str
    line1: str
    line2: str | None
    city: str
    region: str
    postal_code: str
    country: str
    is_default: bool


class SavedAddressList(Page[SavedAddress]):
    """Every address of the customer, the default first."""


class Region(Schema):
    code: str
    name: str


class CountryRules(Schema):
    code: str
    name: str
    region_type: Literal["state", "province", "county", "emirate"]
    regions: list[Region] = Field(description="Empty where addresses have no region.")
    postal_code_type: Literal["zip", "postal", "eircode"]
    postal_code_pattern: str | None = Field(
        description="Matches an upper-case postal code. Null where addresses have none."
    )
    postal_code_example: str


class AddressRules(Schema):
    countries: list[CountryRules]
    max_text_length: int
    max_address_count: int
