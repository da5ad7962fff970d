import pytest
from sqlalchemy import select

from kargha.accounts.models import AuditEntry
from kargha.catalog.enums import ColorFamily
from kargha.catalog.models import Rug
from kargha.core.database import db
from tests.factories.catalog import build_variant, create_category, create_rug
from tests.support.back_office import get_page_text
from tests.support.database import save

DETAILS = {
    "name": "Amer Medallion",
    "shape": "rectangle",
    "materials": "wool",
    "style_category_ids": "oriental",
    "color_family_override": "",
}


@pytest.fixture(autouse=True)
def category(app):
    return create_category("oriental")


def build_row(index=0, **values):
    defaults = {"size": "160 x 230 cm", "sku": f"NEW-{index}", "price": "549.00", "stock": 5}
    row = {**defaults, "lead_time_weeks": 10, "active": "y", **values}
    return {f"variants-{index}-{name}": value for name, value in row.items()}


def build_edit(rug, details=None, **row_values):
    variant = rug.variants[0]
    row = {"variant_id": variant.id, "displayed_stock": 5, "sku": variant.sku, **row_values}
    return {**DETAILS, **(details or {}), **build_row(**row)}


def sell_units(variant, qty):
    variant.stock -= qty
    save(variant)


def test_new_rug_is_saved_as_a_draft(staff):
    staff.post("/admin/rugs/add", {**DETAILS, **build_row()})

    rug = db.session.scalars(select(Rug)).one()

    assert (rug.slug, rug.active) == ("amer-medallion", False)


def test_second_rug_of_the_same_name_gets_its_own_slug(staff):
    create_rug(slug="amer-medallion")

    staff.post("/admin/rugs/add", DETAILS)

    assert db.session.scalar(select(Rug.slug).order_by(Rug.id.desc())) == "amer-medallion-2"


def test_size_in_feet_is_stored_in_trade_centimeters(staff):
    rug = create_rug()

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, size="8' x 10'"))

    assert (rug.variants[0].width_cm, rug.variants[0].length_cm) == (240, 300)


def test_price_change_reaches_the_card(staff, client):
    rug = create_rug()

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, price="89.99"))

    assert client.get(f"/rugs/{rug.id}").json["fromPriceCents"] == 8999


def test_renaming_keeps_the_link(staff):
    rug = create_rug(slug="first-name")

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug))

    assert (rug.name, rug.slug) == ("Amer Medallion", "first-name")


def test_color_family_can_be_overridden(staff):
    rug = create_rug()

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, {"color_family_override": "teal"}))

    assert rug.color_family is ColorFamily.TEAL


def test_stock_can_be_edited(staff):
    rug = create_rug()

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, stock=9))

    assert rug.variants[0].stock == 9


def test_stale_form_does_not_restore_sold_stock(staff):
    rug = create_rug()
    sell_units(rug.variants[0], 2)

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, stock=5))

    assert (rug.name, rug.variants[0].stock) == ("Amer Medallion", 3)


def test_stock_edit_on_a_stale_count_is_refused(staff):
    rug = create_rug()
    sell_units(rug.variants[0], 2)

    response = staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, stock=9))

    assert "changed to 3 while you were editing" in get_page_text(response)
    assert rug.variants[0].stock == 3


@pytest.mark.parametrize(
    ("row_values", "expected_message"),
    [
        ({"size": "large"}, "Write a size such as"),
        ({"price": "0"}, "Number must be between"),
        ({"price": "sNaN"}, "Enter dollars and cents"),
        ({"price": "5.499"}, "Enter dollars and cents"),
        ({"size": "6 ft round"}, "The size is round, but the rug is a rectangle"),
        ({"stock": -1}, "Number must be between"),
        ({"sku": "TAKEN"}, "The SKU TAKEN belongs to"),
    ],
)
def test_invalid_size_row_is_explained(staff, row_values, expected_message):
    create_rug([build_variant(sku="TAKEN")])
    rug = create_rug()

    response = staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, **row_values))

    assert expected_message in get_page_text(response)


def test_refused_form_keeps_the_input(staff):
    response = staff.post("/admin/rugs/add", {**DETAILS, **build_row(size="large")})

    assert 'value="Amer Medallion"' in response.text


def test_two_rows_of_one_size_are_refused(staff):
    response = staff.post("/admin/rugs/add", {**DETAILS, **build_row(0), **build_row(1)})

    assert "Two rows have the same size" in get_page_text(response)


@pytest.mark.parametrize("shape", ["round", "square"])
def test_shape_with_equal_sides_refuses_an_oblong_size(staff, shape):
    rug = create_rug()

    response = staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, {"shape": shape}))

    assert "needs equal sides, not 160 × 230 cm" in get_page_text(response)


def test_two_sizes_can_swap_their_skus(staff):
    rug = create_rug([build_variant(sku="A"), build_variant(sku="B", length_cm=300)])
    second_row = build_row(
        1, variant_id=rug.variants[1].id, sku="A", size="160x300", displayed_stock=5
    )

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, sku="B") | second_row)

    assert [variant.sku for variant in rug.variants] == ["B", "A"]


def test_two_skus_can_swap_their_sizes(staff):
    rug = create_rug([build_variant(sku="A"), build_variant(sku="B", length_cm=300)])
    second_row = build_row(1, variant_id=rug.variants[1].id, sku="B", displayed_stock=5)

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, size="160x300") | second_row)

    assert [variant.sku for variant in rug.variants] == ["B", "A"]


def test_resubmitted_new_size_is_refused(staff):
    rug = create_rug()
    fields = build_edit(rug) | build_row(1, size="8 x 10")
    staff.post(f"/admin/rugs/{rug.id}", fields)

    response = staff.post(f"/admin/rugs/{rug.id}", fields)

    assert "Two rows have the same size: 240 × 300 cm" in get_page_text(response)


def test_rug_with_many_imported_sizes_can_be_opened(staff):
    rug = create_rug([build_variant(length_cm=200 + index) for index in range(101)])

    assert staff.get(f"/admin/rugs/{rug.id}").status_code == 200


def test_rug_for_sale_cannot_lose_its_materials(staff):
    rug = create_rug()

    response = staff.post(f"/admin/rugs/{rug.id}", build_edit(rug, {"materials": []}))

    assert "still needs a material" in get_page_text(response)


def test_draft_without_an_image_cannot_go_on_sale(staff):
    rug = create_rug(active=False, published_at=None, image_key=None)

    response = staff.post(f"/admin/rugs/{rug.id}/publish")

    assert "still needs an image" in get_page_text(response)


def test_retired_rug_keeps_its_link(staff, client):
    rug = create_rug()

    staff.post(f"/admin/rugs/{rug.id}/retire")

    assert client.get(f"/rugs/{rug.slug}").json["active"] is False


def test_audit_log_records_who_changed_what(staff):
    rug = create_rug(name="First Name")

    staff.post(f"/admin/rugs/{rug.id}", build_edit(rug))

    entry = db.session.scalars(select(AuditEntry)).one()
    assert entry.actor == staff.user
    assert entry.changes["name"] == {"from": "First Name", "to": "Amer Medallion"}
