from kargha.cart.models import CartItem
from kargha.core.database import db
from tests.factories.catalog import build_variant, create_rug
from tests.support.database import save


def create_cart_item(user, variant, qty=1):
    return save(CartItem(user_id=user.id, variant_id=variant.id, qty=qty))


def fill_cart(user, line_count):
    variants = [build_variant(length_cm=230 + index) for index in range(line_count)]
    create_rug(variants)
    db.session.add_all(
        CartItem(user_id=user.id, variant_id=variant.id, qty=1) for variant in variants
    )
    db.session.commit()
    return variants
