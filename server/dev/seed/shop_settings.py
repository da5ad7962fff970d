"""The demo shop's support address and policies."""

from kargha.catalog.shop import get_shop_settings


def seed_shop_settings() -> None:
    settings = get_shop_settings()
    settings.support_email = "care@example.com"
    settings.shipping_policy = (
        "Shipping is free. A rug that is in stock leaves our workshop in India within a few days. "
        "A made-to-order rug is knotted for you first, and its size shows how long that takes.\n\n"
        "Every rug travels rolled, wrapped and insured, with a tracking number."
    )
    settings.returns_policy = (
        "Live with your rug for a while. If it is not right for the room, write to us and we will "
        "collect it and refund you in full. Made-to-order rugs can be returned only if they are "
        "faulty.\n\nHand-knotted rugs vary by up to 2% in width and 4% in length, and each dye lot "
        "is a little different."
    )
    settings.privacy_policy = (
        "We keep your email address, delivery addresses, wishlist, orders and reviews in order to "
        "run your account. Payment details go to Shopify and never reach us. Photos that you take "
        "in Room Snap and Room Preview stay on your phone.\n\nYou can ask us to delete your data "
        "from the Account tab. We keep orders, without your name or address, for tax records."
    )
