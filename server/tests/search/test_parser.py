import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from dev.generate_real_words import list_real_words
from kargha.search.parser import parse_query, remove_term
from kargha.search.spelling import REAL_WORDS_PATH
from kargha.search.terms import Correction, TermKind


@pytest.mark.parametrize(
    ("query", "kind", "expected_values"),
    [
        ("Navy and ivory", TermKind.COLOR, ["blue", "white"]),
        ("sage/terracotta", TermKind.COLOR, ["green", "orange"]),
        ("slate blue", TermKind.COLOR, ["blue"]),
        ("duck egg blue", TermKind.COLOR, ["teal"]),
        ("off-white", TermKind.COLOR, ["white"]),
        ("multi-coloured", TermKind.COLOR, ["multi"]),
        ("greys and blues", TermKind.COLOR, ["grey", "blue"]),
        ("non-slip black rug", TermKind.COLOR, ["black"]),
        ("black friday", TermKind.COLOR, []),
        ("rug under coffee table", TermKind.COLOR, []),
        ("red barrel studio", TermKind.COLOR, []),
        ("sand & stable in navy", TermKind.COLOR, ["blue"]),
        ("b&w stripes", TermKind.COLOR, ["white", "black"]),
        ("cream rug to go with my grey sofa", TermKind.COLOR, ["white"]),
        ("rug for a round dining table", TermKind.SHAPE, []),
        ("rug for a round dining table", TermKind.ROOM, ["dining_room"]),
        ("for a round rug under the table", TermKind.SHAPE, ["round"]),
        ("rug with circles", TermKind.SHAPE, []),
        ("woolrug", TermKind.MATERIAL, ["wool"]),
        ("jute look", TermKind.MATERIAL, []),
        ("100% woollen and silk", TermKind.MATERIAL, ["wool", "silk"]),
        ("faux silk", TermKind.MATERIAL, []),
        ("hall runners", TermKind.SHAPE, ["runner"]),
        ("half round mat", TermKind.SHAPE, []),
        ("7x7", TermKind.SHAPE, ["square"]),
        ("7x7 round", TermKind.SHAPE, ["round"]),
        ("2.5x12", TermKind.SHAPE, ["runner"]),
        ("mid-century", TermKind.CATEGORY, ["contemporary"]),
        ("boho", TermKind.CATEGORY, ["tribal", "moroccan"]),
        ("extra large", TermKind.SIZE_BAND, ["oversize"]),
        ("large 9x12", TermKind.SIZE_BAND, []),
        ("for my kid's room", TermKind.ROOM, ["nursery"]),
        ("good for pets", TermKind.NEED, ["durable"]),
        ("high traffic", TermKind.NEED, ["durable"]),
        ("cheap", TermKind.LOW_PRICE, [""]),
        ("8x10 in stock", TermKind.IN_STOCK, [""]),
        ("show me a rug from bhadohi", TermKind.KEYWORD, ["bhadohi"]),
    ],
)
def test_words_map_to_term_values(query, kind, expected_values):
    assert parse_query(query).get_values(kind) == expected_values


@pytest.mark.parametrize(
    ("query", "width_cm", "length_cm"),
    [
        ("wool 9 x 12 rug", 270, 360),
        ("rug9x12", 270, 360),
        ("9x12rug", 270, 360),
        ("nine by twelve", 270, 360),
        ("area rug 9 12", 270, 360),
        ("9x12 in blue", 270, 360),
        ("2 1/2 x 8", 75, 240),
        ("5\u20323\u2033 \u00d7 7\u20327\u2033", 160, 230),
        ("under 9x12", 270, 360),
        ("6ft round", 180, 180),
        ("round rug 6", 180, 180),
        ("48 inch circle", 120, 120),
        ("runner 10 feet long", None, 300),
        ("runner 12 ft long and 3 ft wide", 90, 360),
        ("runner 8 ft long 2 pack", None, 240),
        ("6' round under 400", 180, 180),
        ("2 piece 4x6", 120, 180),
        ("3 piece round set", None, None),
        ("set of 2 runners", None, None),
        ("round rug for 6 chairs", None, None),
        ("for a 54 inch round table", None, None),
        ("for dining room 8x10 under table", 240, 300),
        ("runner 27 inches wide", None, None),
        ("1/2 inch thick", None, None),
        ("tbz204x310", None, None),
        ("KR-0412-160X230", None, None),
    ],
)
def test_size_is_read_in_trade_centimeters(query, width_cm, length_cm):
    parsed_query = parse_query(query)

    assert (parsed_query.width_cm, parsed_query.length_cm) == (width_cm, length_cm)


@pytest.mark.parametrize(
    ("query", "min_price_cents", "max_price_cents"),
    [
        ("8x10 wool rug under $500", None, 50_000),
        ("under 500 8x10", None, 50_000),
        ("under500", None, 50_000),
        ("under $300 in blue", None, 30_000),
        ("below 1,200 dollars", None, 120_000),
        ("less than 99.99$", None, 9_999),
        ("no more than $1.5k", None, 150_000),
        ("<400", None, 40_000),
        ("$250 or less", None, 25_000),
        ("200 dollars and under", None, 20_000),
        ("under two hundred fifty bucks", None, 25_000),
        ("under a thousand", None, 100_000),
        ("$300 rug", None, 30_000),
        ("$200-$500", 20_000, 50_000),
        ("between 200 and 500", 20_000, 50_000),
        ("over $200 under $500", 20_000, 50_000),
        ("$1000+", 100_000, None),
        ("around $500", 40_000, 60_000),
        ("under 6 ft", None, None),
        ("under 8 x 10", None, None),
        ("under the dining table", None, None),
        ("since 1979", None, None),
        ("for kids under 5 years", None, None),
        ("nothing over $700", None, 70_000),
        ("nothing under $700", 70_000, None),
        ("no less than $200 and no more than $900", 20_000, 90_000),
    ],
)
def test_price_bounds_are_read_in_cents(query, min_price_cents, max_price_cents):
    parsed_query = parse_query(query)

    assert parsed_query.min_price_cents == min_price_cents
    assert parsed_query.max_price_cents == max_price_cents


@pytest.mark.parametrize(
    ("query", "excluded_materials", "materials"),
    [
        ("no silk", ["silk"], []),
        ("wool, not silk or jute", ["silk", "jute"], ["wool"]),
        ("don't want any silk", ["silk"], []),
        ("non shedding wool", [], ["wool"]),
        ("anything but silk", ["silk"], []),
        ("jute instead of wool", ["wool"], ["jute"]),
        ("neither silk nor jute", ["silk", "jute"], []),
        ("nothing with silk", ["silk"], []),
        ("nothing but wool", [], ["wool"]),
        ("silk-free wool runner", ["silk"], ["wool"]),
        ("wool free shipping", [], ["wool"]),
    ],
)
def test_negation_applies_to_its_object_only(query, excluded_materials, materials):
    parsed_query = parse_query(query)

    assert parsed_query.get_values(TermKind.MATERIAL, is_negated=True) == excluded_materials
    assert parsed_query.get_values(TermKind.MATERIAL) == materials


@pytest.mark.parametrize(
    ("typo", "word"),
    [
        ("ornge", "orange"),
        ("bleu", "blue"),
        ("runer", "runner"),
        ("biege", "beige"),
        ("burgandy", "burgundy"),
        ("morrocan", "moroccan"),
    ],
)
def test_typo_is_corrected(typo, word):
    assert parse_query(typo).corrections == (Correction(typo, word),)


@pytest.mark.parametrize("word", ["pool", "silver", "wood", "block", "sink", "rubber", "squire"])
def test_real_word_is_not_corrected(word):
    assert parse_query(word).corrections == ()


def test_real_words_file_matches_the_vocabulary():
    assert REAL_WORDS_PATH.read_text(encoding="utf-8").split() == list_real_words()


def test_shade_name_is_a_ranking_word_but_family_name_is_not():
    assert parse_query("navy blue lotus rug").ranking_words == ("navy", "lotus")


@pytest.mark.parametrize(
    ("query", "kind", "expected_query"),
    [
        ("blue rug for the bedroom", TermKind.ROOM, "blue rug"),
        ("chocolate brown and wool", TermKind.COLOR, "wool"),
        ("5'3\" x 7'7\" wool under $500", TermKind.PRICE, "5'3\" x 7'7\" wool"),
        ("runner with no silk", TermKind.MATERIAL, "runner"),
        ("blue rug", TermKind.COLOR, ""),
    ],
)
def test_remove_term_leaves_a_readable_query(query, kind, expected_query):
    parsed_query = parse_query(query)
    term = next(term for term in parsed_query.terms if term.kind == kind)

    assert remove_term(parsed_query, term) == expected_query


@seed(1979)
@given(
    st.lists(
        st.sampled_from(
            ["$", "'", '"', "x", "under", "to", "no", "round", "k", "cm", ".", ",", " "]
        )
        | st.integers(0, 10**8).map(str)
        | st.text(max_size=4),
        max_size=20,
    ).map("".join)
)
def test_term_spans_lie_within_the_normalized_text(query):
    parsed_query = parse_query(query)

    spans = [span for term in parsed_query.terms for span in term.spans]
    assert all(0 <= start < end <= len(parsed_query.text) for start, end in spans)
