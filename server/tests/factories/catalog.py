from itertools import count

from kargha.catalog.enums import ColorFamily, Material
from kargha.catalog.models import Category, Rug, RugVariant
from kargha.catalog.sizes import compute_size_band_mask
from kargha.core.database import get_current_time
from tests.factories.images import INDIGO
from tests.support.database import save

_sequence = count(1)


def create_category(category_id="oriental", **fields):
    return save(Category(**{"id": category_id, "name": category_id.title(), **fields}))


def build_variant(**fields):
    defaults = {
        "sku": f"SKU-{next(_sequence)}",
        "width_cm": 160,
        "length_cm": 230,
        "price_cents": 54_900,
        "stock": 5,
        "lead_time_weeks": 10,
        "active": True,
    }
    return RugVariant(**{**defaults, **fields})


def create_rug(variants=None, **fields):
    """A rug for sale. Its image keys name no file unless the test passes stored ones."""
    number = next(_sequence)
    variants = [build_variant()] if variants is None else variants
    prices = [variant.price_cents for variant in variants if variant.active]
    defaults = {
        "slug": f"rug-{number}",
        "name": f"Rug {number}",
        "description": "Knotted by hand.",
        "materials": [Material.WOOL],
        "style_category_ids": ["oriental"],
        "knots_per_sq_in": 100,
        "origin": "Bhadohi, India",
        "image_key": f"image-{number}",
        "texture_key": f"texture-{number}",
        "image_aspect_ratio": 0.7,
        "colors": [{"hex": INDIGO, "share": 1.0}],
        "color_family": ColorFamily.BLUE,
        "from_price_cents": min(prices, default=0),
        "variant_count": len(prices),
        "size_band_mask": compute_size_band_mask(
            (variant.width_cm, variant.length_cm) for variant in variants if variant.active
        ),
        "active": True,
        "published_at": get_current_time(),
    }
    return save(Rug(**{**defaults, **fields}, variants=variants))


def create_variant(**fields):
    """The only variant of a new rug."""
    return create_rug([build_variant(**fields)]).variants[0]
