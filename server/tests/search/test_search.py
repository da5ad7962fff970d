import pytest

from kargha.core.database import db
from tests.factories.catalog import build_variant, create_category, create_rug
from tests.search.helpers import create_sized_rug, get_term_statuses, list_names


def test_size_material_and_price_in_one_query(search):
    create_sized_rug("Match", (240, 300, 49_900))
    create_sized_rug("Too expensive", (60, 90, 8_900), (240, 300, 50_100))
    create_sized_rug("Jute", (240, 300, 30_000), materials=["jute"])

    assert list_names(search("8x10 wool rug under $500")) == ["Match"]


def test_misspelled_terms_filter_and_are_reported(search):
    create_rug(name="Match", shape="runner")
    create_rug(name="Rectangle")

    results = search("bleu runer")

    assert list_names(results) == ["Match"]
    assert results["parsedQuery"]["corrections"][0] == {"original": "bleu", "corrected": "blue"}


def test_filter_parameter_overrides_a_parsed_term_of_its_kind(search):
    create_rug(name="Blue")
    create_rug(name="Red", color_family="red")

    results = search("blue", color="red")

    assert (list_names(results), get_term_statuses(results)) == (["Red"], {"color": "overridden"})


def test_each_term_comes_with_the_query_that_omits_it(search):
    terms = search("blue rug for bedroom")["parsedQuery"]["terms"]

    assert [term["queryWithoutTerm"] for term in terms] == ["rug for bedroom", "blue rug"]


def test_keyword_beside_another_term_ranks_without_filtering(search):
    create_rug(name="Plain")
    create_rug(name="From Agra", origin="Agra, India")

    assert list_names(search("blue agra zzyzx")) == ["From Agra", "Plain"]


def test_keywords_alone_filter_and_rank_names_first(search):
    create_rug(name="Plain")
    create_rug(name="Described", description="Woven after the monsoon.")
    create_rug(name="Monsoon Sky")

    assert list_names(search("monsoon")) == ["Monsoon Sky", "Described"]


def test_unknown_word_does_not_empty_a_filtered_result(search):
    create_rug(name="Blue")

    results = search("zzyzx", color="blue")

    assert (list_names(results), get_term_statuses(results)) == (["Blue"], {"keyword": "dropped"})


def test_unknown_word_alone_matches_nothing(search):
    create_rug()

    assert search("zzyzx")["totalCount"] == 0


def test_room_ranks_suitable_shapes_first(search):
    create_rug(name="Rectangle")
    create_rug(name="Runner", shape="runner")

    assert list_names(search("hallway")) == ["Runner", "Rectangle"]


def test_room_ranks_a_blend_with_an_unsuitable_material_last(search):
    create_rug(name="Blend", materials=["wool", "silk"])
    create_rug(name="Wool", materials=["wool"])

    assert list_names(search("dining room")) == ["Wool", "Blend"]


def test_need_excludes_unsuitable_materials(search):
    create_rug(name="Wool")
    create_rug(name="Blend", materials=["wool", "silk"])

    assert list_names(search("rug for pets")) == ["Wool"]


def test_cheap_sorts_by_price(search):
    create_sized_rug("Expensive", (60, 90, 30_000))
    create_sized_rug("Affordable", (60, 90, 8_900))

    assert list_names(search("cheap rugs")) == ["Affordable", "Expensive"]


def test_exact_name_comes_first_although_it_contains_another_color(search):
    create_rug(name="Ivory Garden Border", color_family="white")
    create_rug(name="Ivory Garden", color_family="green")

    assert list_names(search("IVORY garden"))[0] == "Ivory Garden"


def test_exact_name_that_contains_an_unsold_size_reports_no_nearest_size(search):
    create_rug(name="Amer 9x12")

    results = search("Amer 9x12")

    assert (list_names(results), results["nearestSize"]) == (["Amer 9x12"], None)


def test_color_name_stays_a_filter_when_a_rug_has_that_name(search):
    create_rug(name="Red", color_family="pink")
    create_rug(name="Amer", color_family="red")

    assert list_names(search("red")) == ["Amer"]


@pytest.mark.parametrize("query", ["pushkarr", "pushk"])
def test_misspelled_or_partial_name_finds_the_rug(search, query):
    create_rug(name="Pushkar Dawn")
    create_rug(name="Amer")

    assert list_names(search(query)) == ["Pushkar Dawn"]


def test_sku_finds_its_variant(search):
    variant = build_variant(sku="AMR-RED-8X10", width_cm=240, length_cm=300)
    create_rug([build_variant(), variant])
    create_rug(color_family="red")

    (item,) = search("amr-red-8x10")["items"]

    assert item["matchedVariant"]["id"] == str(variant.id)


def test_name_of_a_staff_created_category_finds_its_rugs(search):
    create_category("heritage", name="Heritage Looms")
    create_rug(name="Member", style_category_ids=["heritage"])
    create_rug(name="Other")

    assert list_names(search("heritage")) == ["Member"]


def test_renamed_rug_is_found_at_once(search):
    rug = create_rug(name="Amer")

    rug.name = "Jaisalmer"
    db.session.commit()

    assert (search("jaisalmer")["totalCount"], search("amer")["totalCount"]) == (1, 0)
