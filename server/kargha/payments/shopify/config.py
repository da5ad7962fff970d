from dataclasses import dataclass, field


@dataclass(frozen=True)
class ShopifyConfig:
    store_url: str
    """The origin of the Admin API, such as https://example.myshopify.com."""
    api_version: str
    client_id: str
    client_secret: str = field(repr=False)
    previous_client_secret: str | None = field(default=None, repr=False)
    """Shopify signs webhooks with the old secret for up to an hour after a rotation."""
    access_token: str | None = field(default=None, repr=False)
    """The permanent token of an app created before 2026. It replaces the credentials grant."""
