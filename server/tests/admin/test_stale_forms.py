import re

import pytest

from kargha.catalog.shop import get_shop_settings
from tests.factories.catalog import build_variant, create_category, create_rug
from tests.support.back_office import get_page_text
from tests.support.database import save

STALE_MESSAGE = "This was changed after you opened the page"


@pytest.fixture
def rug(app):
    create_category("oriental")
    return create_rug([build_variant(price_cents=54_900, stock=5)])


def build_rug_fields(rug):
    variant = rug.variants[0]
    row = {
        "variant_id": variant.id,
        "size": "160 x 230 cm",
        "sku": variant.sku,
        "price": "549.00",
        "stock": 5,
        "displayed_stock": 5,
        "lead_time_weeks": 10,
        "active": "y",
    }
    details = {
        "name": "Renamed",
        "shape": "rectangle",
        "materials": "wool",
        "style_category_ids": "oriental",
        "color_family_override": "",
    }
    return details | {f"variants-0-{name}": value for name, value in row.items()}


def submit_after_variant_change(staff, rug, name, value):
    path = f"/admin/rugs/{rug.id}"
    revision = staff.get_revision(path)
    setattr(rug.variants[0], name, value)
    save(rug)
    return staff.post(path, build_rug_fields(rug) | revision)


def test_stale_rug_form_keeps_a_colleagues_price(staff, rug):
    response = submit_after_variant_change(staff, rug, "price_cents", 60_000)

    assert STALE_MESSAGE in get_page_text(response)
    assert rug.variants[0].price_cents == 60_000


def test_saving_again_after_the_warning_applies_the_form(staff, rug):
    response = submit_after_variant_change(staff, rug, "price_cents", 60_000)
    revision = re.search(r'name="revision"[^>]* value="(\w+)"', response.text)[1]

    staff.post(f"/admin/rugs/{rug.id}", build_rug_fields(rug) | {"revision": revision})

    assert rug.name == "Renamed"


def test_sale_does_not_make_the_rug_form_stale(staff, rug):
    submit_after_variant_change(staff, rug, "stock", 4)

    assert rug.name == "Renamed"


def test_stale_category_form_keeps_a_colleagues_name(staff):
    category, path = create_category("floral"), "/admin/categories/edit/floral"
    revision = staff.get_revision(path)
    staff.post(path, {"name": "Botanical", "sort_order": 0, **revision})

    staff.post(path, {"name": "Floral", "sort_order": 7, **revision})

    assert category.name == "Botanical"


def test_stale_settings_form_is_refused(staff):
    revision = staff.get_revision("/admin/settings/")
    settings = get_shop_settings()
    settings.shipping_cents += 100
    save(settings)

    assert STALE_MESSAGE in get_page_text(staff.post("/admin/settings/", revision))
