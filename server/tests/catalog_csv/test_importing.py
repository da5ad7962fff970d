import pytest

from kargha.catalog.enums import Material, Shape
from kargha.catalog_csv.report import Outcome
from tests.factories.catalog import build_variant, create_category, create_rug
from tests.factories.product_files import LEGACY_HEADER, PRODUCT_FILE, get_only_rug


@pytest.fixture
def rug(app):
    return create_rug([build_variant(sku="A-2", stock=5)], slug="amer", name="Amer")


def test_description_becomes_plain_text(import_text):
    import_text(PRODUCT_FILE)

    assert get_only_rug().description == "Madder & indigo."


def test_line_break_in_a_title_becomes_a_space(import_text):
    import_text('Title,Option1 Value,Price\n"Amer\nMedallion",8x10,89\n')

    assert get_only_rug().name == "Amer Medallion"


def test_materials_and_category_come_from_tags(import_text):
    import_text(PRODUCT_FILE)

    rug = get_only_rug()
    assert (rug.materials, rug.style_category_ids) == ([Material.WOOL], ["oriental"])


def test_metafield_column_wins_over_tags(import_text):
    header = "Title,Tags,Option1 Value,Price,Material (product.metafields.custom.material)"

    import_text(f"{header}\nAmer,jute,8x10,89,Silk and wool\n")

    assert get_only_rug().materials == [Material.SILK, Material.WOOL]


def test_plain_tag_counts_only_when_it_names_a_category(import_text):
    create_category("floral")

    import_text('Title,Tags,Option1 Value,Price\nAmer,"Floral, Sale",8x10,89\n')

    assert get_only_rug().style_category_ids == ["floral"]


@pytest.mark.parametrize(
    ("size", "expected_shape"), [("6' Round", Shape.ROUND), ("2'6\" x 8'", Shape.RUNNER)]
)
def test_shape_is_inferred_from_the_sizes(import_text, size, expected_shape):
    import_text(f"Title,Option1 Value,Price\nAmer,{size},89\n")

    assert get_only_rug().shape is expected_shape


def test_incomplete_rug_is_inactive_and_says_what_it_lacks(import_text):
    report = import_text("Title,Option1 Value,Price\nAmer,8x10,89\n")

    assert not get_only_rug().active
    assert "an image, a material, a category" in report.entries[Outcome.CREATED][0].detail


def test_dry_run_reports_without_changing_anything(import_text):
    report = import_text(PRODUCT_FILE, is_dry_run=True)

    assert (report.counts[Outcome.CREATED], get_only_rug()) == (1, None)


def test_importing_twice_changes_nothing(import_text):
    import_text(PRODUCT_FILE)

    assert not import_text(PRODUCT_FILE).has_changes


def test_missing_columns_leave_their_values_alone(import_text, rug):
    import_text("Handle,SKU,Price\namer,A-2,600\n")

    assert (rug.name, rug.materials, rug.from_price_cents) == ("Amer", [Material.WOOL], 60_000)


def test_report_shows_the_old_and_new_price(import_text, rug):
    report = import_text("Handle,SKU,Price\namer,A-2,600\n", is_dry_run=True)

    assert "price $549.00 → $600.00" in report.entries[Outcome.CHANGED][0].detail


@pytest.mark.parametrize(("should_update_stock", "expected_stock"), [(False, 5), (True, 0)])
def test_existing_stock_changes_only_on_request(
    import_text, rug, should_update_stock, expected_stock
):
    import_text(PRODUCT_FILE, should_update_stock=should_update_stock)

    assert rug.variants[0].stock == expected_stock


def test_price_update_leaves_a_withdrawn_size_withdrawn(import_text):
    withdrawn_variant = build_variant(sku="OLD", width_cm=60, active=False)
    create_rug([build_variant(), withdrawn_variant], slug="amer")

    import_text("Handle,SKU,Price\namer,OLD,600\n")

    assert not withdrawn_variant.active


def test_square_sizes_beside_an_oblong_one_make_a_rectangle(import_text):
    import_text("Title,Option1 Value,Price\nAmer,4x4,89\nAmer,6x6,99\nAmer,5x8,99\n")

    assert get_only_rug().shape is Shape.RECTANGLE


def test_imitation_silk_is_not_silk(import_text):
    import_text("Title,Material,Option1 Value,Price\nAmer,Wool and art silk,8x10,89\n")

    assert get_only_rug().materials == [Material.WOOL]


def test_archived_status_retires_the_rug(import_text, rug):
    import_text("Handle,Status\namer,Archived\n")

    assert not rug.active


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("mug,Mug,,,Default Title,,28,,", '"Default Title" is not a rug size'),
        ("mug,Mug,,,,,28,,", "no rug size"),
        ("new,New,,,8x10,,,,", "needs a price"),
        ("new,,,,8x10,,89,,", "needs a title"),
        ("new,New,,,8x10,A-2,89,,", "SKU A-2 belongs to another"),
        ("new,New,,,8x10,1.23E+11,89,,", "Format it as text"),
        ("new,New,,,8x10,,89,2.5,", "whole number"),
        ("new,New,Red, blue,,8x10,,89,1,a.jpg", "more cells than the header"),
        ("amer,,,,6 ft round,,89,,", "Give each shape its own handle"),
        ("new,New,,,5x7 oval,,89,,", "is not a rug size"),
        ("amer,,,round,,,,,", "A round rug needs equal sides"),
        (",,,,8x10,,89,,", "no handle or title"),
    ],
)
def test_unusable_row_is_refused_with_its_reason(import_text, rug, row, expected_reason):
    report = import_text(f"{LEGACY_HEADER}\n{row}\n")

    assert expected_reason in report.entries[Outcome.REFUSED][0].detail
    assert not report.has_changes


def test_repeated_size_is_refused_and_the_first_kept(import_text):
    report = import_text("Title,Option1 Value,Price\nAmer,8x10,89\nAmer,240x300 cm,99\n")

    assert report.entries[Outcome.REFUSED][0].detail == "Row 2 has the same size or SKU."
    assert get_only_rug().from_price_cents == 8900


def test_command_exits_with_status_1_when_a_row_is_refused(app, tmp_path):
    path = tmp_path / "products.csv"
    path.write_text(f"{PRODUCT_FILE}mug,Mug,,,Large,,28,,\n")

    result = app.test_cli_runner().invoke(args=["catalog", "import", str(path)])

    assert result.exit_code == 1
    assert result.output.endswith("1 refused, 1 created, 0 changed, 0 unchanged\n")
