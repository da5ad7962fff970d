from kargha.catalog.models import ShopSettings
from kargha.core.database import db

SHOP_SETTINGS_ID = 1


def get_shop_settings() -> ShopSettings:
    return db.session.get_one(ShopSettings, SHOP_SETTINGS_ID)
