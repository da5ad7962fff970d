import csv
import io

import pytest

from kargha.catalog.enums import Shape
from kargha.catalog_csv.exporter import export_catalog
from kargha.catalog_csv.report import Outcome
from tests.factories.catalog import build_variant, create_category, create_rug
from tests.factories.product_files import PRODUCT_FILE


def export_text():
    return "".join(export_catalog())


@pytest.mark.parametrize(
    "build_fields",
    [
        lambda: {"photo_keys": ["a", "b"]},
        lambda: {"name": '=SUM(A1), "Red"', "origin": "'-Agra", "care_notes": "- Blot\n- Air"},
        lambda: {"description": "One <b> line\nand  another.\n\nR&D"},
        lambda: {"active": False},
        lambda: {"active": False, "published_at": None, "image_key": None, "variants": []},
        lambda: {"shape": Shape.ROUND, "variants": [build_variant(width_cm=183, length_cm=183)]},
        lambda: {"variants": [build_variant(), build_variant(width_cm=60, active=False)]},
    ],
    ids=["photos", "formulas", "markup", "retired", "empty draft", "round", "inactive size"],
)
def test_export_imports_again_without_change(import_text, build_fields):
    create_category("oriental", name="Persian-style")
    create_rug(**build_fields())

    report = import_text(export_text(), should_update_stock=True)

    assert report.counts == {**dict.fromkeys(Outcome, 0), Outcome.UNCHANGED: 1}


def test_export_of_a_rug_awaiting_its_image_imports_without_change(import_text):
    import_text(PRODUCT_FILE)

    assert not import_text(export_text()).has_changes


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@A1"])
def test_cell_that_looks_like_a_formula_stays_text(app, name):
    create_rug(name=name)

    assert next(csv.DictReader(io.StringIO(export_text())))["Title"] == f"'{name}"
