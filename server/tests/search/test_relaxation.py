import pytest

from tests.factories.catalog import build_variant, create_category, create_rug
from tests.search.helpers import create_sized_rug, get_term_statuses, list_names


def test_least_important_term_is_dropped_and_reported(search):
    create_rug(name="Purple wool runner", color_family="purple", shape="runner")
    create_rug(name="Blue silk runner", materials=["silk"], shape="runner")

    results = search("purple silk runner")

    assert list_names(results) == ["Purple wool runner"]
    assert get_term_statuses(results) == {
        "color": "applied",
        "material": "dropped",
        "shape": "applied",
    }


def test_less_important_term_is_kept_when_dropping_it_does_not_help(search):
    create_rug()

    statuses = get_term_statuses(search("purple oriental"))

    assert statuses == {"color": "dropped", "category": "applied"}


def test_several_terms_are_dropped_when_one_is_not_enough(search):
    create_rug(shape="round")

    statuses = get_term_statuses(search("purple silk round"))

    assert statuses == {"color": "dropped", "material": "dropped", "shape": "applied"}


@pytest.mark.parametrize(
    ("query", "parameters"),
    [("blue under $50", {}), ("blue no wool", {}), ("blue", {"material": "silk"})],
)
def test_price_negation_and_filter_parameter_are_never_dropped(search, query, parameters):
    create_rug()

    assert search(query, **parameters)["totalCount"] == 0


def test_unsold_size_matches_the_nearest_sold_size(search):
    create_sized_rug("Nearest", (240, 300, 90_000))
    create_sized_rug("Farther", (120, 180, 30_000))

    results = search("8x11")

    assert list_names(results) == ["Nearest"]
    assert results["nearestSize"] == {"widthCm": 240, "lengthCm": 300}


def test_nearest_size_keeps_the_requested_shape(search):
    create_sized_rug("Square", (210, 210, 90_000), shape="square")
    create_sized_rug("Round", (240, 240, 90_000), shape="round")

    assert list_names(search("7 ft round")) == ["Round"]


def test_size_of_an_inactive_variant_is_not_sold(search):
    create_rug([build_variant(), build_variant(width_cm=240, length_cm=300, active=False)])

    assert search("8x10")["nearestSize"] == {"widthCm": 160, "lengthCm": 230}


def test_size_of_an_inactive_rug_is_not_sold(search):
    create_rug()
    create_sized_rug("Retired", (240, 300, 90_000), active=False)

    assert search("8x10")["nearestSize"] == {"widthCm": 160, "lengthCm": 230}


def test_sold_size_reports_no_nearest_size(search):
    create_sized_rug("Runner", (75, 300, 40_000), shape="runner")

    results = search("10 ft runner")

    assert (list_names(results), results["nearestSize"]) == (["Runner"], None)


def test_empty_result_offers_related_categories_first(search):
    for category_id in ("abstract", "tribal"):
        create_category(category_id)
        create_rug(style_category_ids=[category_id])
    create_category("moroccan", related_category_ids=["tribal"])
    create_rug(style_category_ids=["moroccan"])

    categories = search(categoryId="moroccan", material="silk")["nearbyCategories"]

    assert [category["id"] for category in categories] == ["tribal", "abstract"]
