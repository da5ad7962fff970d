import random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kargha.catalog.enums import Material, Shape, SizeBand
from kargha.catalog.sizes import get_size_band
from kargha.search.schemas import MAX_QUERY_LENGTH
from tests.factories.catalog import build_variant, create_rug

COLORS = ["blue", "red", "green"]
CATEGORY_IDS = ["oriental", "floral", "tribal"]
SIZES_CM = [(60, 90), (160, 230), (240, 300), (300, 420)]
PARAMETER_BY_FACET = {
    "colors": "color",
    "shapes": "shape",
    "materials": "material",
    "sizeBands": "sizeBand",
    "categoryIds": "categoryId",
}

PHRASES = [
    "navy",
    "purple",
    "silk",
    "no jute",
    "not red",
    "round",
    "floral",
    "8x10",
    "5x7",
    "small",
]
PHRASES += ["under $400", "over $300", "in stock", "for pets", "hallway", "agra", "zzyzx", "cheap"]
SYNTAX = ["'", '"', "%", "\\", "_", "&", "|", "!", ":*", "<->", "(", "\0", "🧶", "$", "x", "9", " "]


def sample_values(values):
    return st.lists(st.sampled_from([str(value) for value in values]), max_size=2, unique=True)


queries = st.lists(st.sampled_from(PHRASES), max_size=4, unique=True).map(" ".join)
arbitrary_queries = st.lists(st.sampled_from(SYNTAX + PHRASES) | st.text(), max_size=30).map(
    lambda parts: "".join(parts)[:MAX_QUERY_LENGTH]
)
filter_parameters = st.fixed_dictionaries(
    {},
    optional={
        "color": sample_values(COLORS),
        "shape": sample_values(Shape),
        "material": sample_values(Material),
        "sizeBand": sample_values(SizeBand),
        "categoryId": sample_values(CATEGORY_IDS),
        "maxPriceCents": st.integers(10_000, 100_000),
        "inStock": st.just("true"),
    },
)


@pytest.fixture
def rugs(app):
    generator = random.Random(1979)
    return [
        create_rug(
            [
                build_variant(
                    width_cm=width_cm,
                    length_cm=length_cm,
                    price_cents=generator.randrange(8_900, 90_000),
                    stock=generator.randrange(2),
                )
                for width_cm, length_cm in generator.sample(SIZES_CM, 2)
            ],
            color_family=generator.choice(COLORS),
            shape=generator.choice(list(Shape)),
            materials=generator.sample(list(Material), generator.randint(1, 2)),
            style_category_ids=generator.sample(CATEGORY_IDS, generator.randint(1, 2)),
            origin=generator.choice(["Agra", "Jaipur"]),
        )
        for _ in range(40)
    ]


def get_attribute_values(rug, variant):
    return {
        "color": {rug.color_family},
        "shape": {rug.shape},
        "material": set(rug.materials),
        "categoryId": set(rug.style_category_ids),
        "sizeBand": {get_size_band(variant.width_cm, variant.length_cm)},
    }


def passes_parameters(rug, variant, parameters):
    return (
        variant.price_cents <= parameters.get("maxPriceCents", variant.price_cents)
        and (variant.stock > 0 or "inStock" not in parameters)
        and all(
            not parameters.get(name) or values.intersection(parameters[name])
            for name, values in get_attribute_values(rug, variant).items()
        )
    )


def passes_terms(rug, variant, results):
    parsed_query = results["parsedQuery"]
    terms = [term for term in parsed_query["terms"] if term["status"] == "applied"]
    kinds = {term["kind"] for term in terms}
    term_kinds = ["color", "shape", "material", "category", "size_band"]
    for kind, values in zip(term_kinds, get_attribute_values(rug, variant).values(), strict=True):
        kind_terms = [term for term in terms if term["kind"] == kind]
        included = {term["value"] for term in kind_terms if not term["isNegated"]}
        excluded = {term["value"] for term in kind_terms if term["isNegated"]}
        if values & excluded or (included and not values & included):
            return False
    size = results["nearestSize"] or parsed_query
    min_price_cents = parsed_query["minPriceCents"] or 0
    max_price_cents = parsed_query["maxPriceCents"] or variant.price_cents
    checks = {
        "size": (variant.width_cm, variant.length_cm) == (size["widthCm"], size["lengthCm"]),
        "price": min_price_cents <= variant.price_cents <= max_price_cents,
        "in_stock": variant.stock > 0,
        "need": Material.SILK not in rug.materials,
    }
    return all(is_passed for kind, is_passed in checks.items() if kind in kinds)


@pytest.mark.usefixtures("rugs")
@pytest.mark.parametrize("path", ["/search", "/search/suggestions"])
@settings(max_examples=200)
@given(query=arbitrary_queries)
def test_no_query_causes_a_server_error(client, path, query):
    response = client.get(path, query_string={"q": query})

    assert response.status_code == (422 if "\0" in query else 200)


@given(parameters=filter_parameters)
def test_listing_holds_exactly_the_rugs_that_pass_the_filters(client, rugs, parameters):
    page = client.get("/rugs", query_string={**parameters, "limit": 100}).json

    expected_ids = {
        str(rug.id)
        for rug in rugs
        if any(passes_parameters(rug, variant, parameters) for variant in rug.variants)
    }
    assert {item["id"] for item in page["items"]} == expected_ids
    assert page["totalCount"] == len(expected_ids)


@given(query=queries, parameters=filter_parameters)
def test_every_result_passes_every_applied_filter(search, rugs, query, parameters):
    results = search(query, **parameters, limit=100)

    rugs_by_id = {str(rug.id): rug for rug in rugs}
    assert len(results["items"]) == results["totalCount"]
    for item in results["items"]:
        rug = rugs_by_id[item["id"]]
        variant = {variant.price_cents: variant for variant in rug.variants}[item["fromPriceCents"]]
        assert passes_parameters(rug, variant, parameters)
        assert passes_terms(rug, variant, results)


@pytest.mark.usefixtures("rugs")
@settings(max_examples=60)
@given(query=queries, parameters=filter_parameters)
def test_facet_counts_equal_result_counts(search, query, parameters):
    facets = search(query, **parameters)["facets"]

    choices = [
        (parameter, facet["value"], facet["count"])
        for facet_name, parameter in PARAMETER_BY_FACET.items()
        for facet in facets[facet_name]
    ]
    for parameter, value, expected_count in choices:
        results = search(query, **{**parameters, parameter: value}, limit=1)
        assert results["totalCount"] == expected_count, (parameter, value)
