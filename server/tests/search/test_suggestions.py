import pytest

from kargha.search.parser import parse_query
from kargha.search.suggestions import complete_query
from kargha.search.terms import TermKind
from kargha.search.vocabulary.completions import COMPLETIONS
from tests.factories.catalog import create_rug


@pytest.mark.parametrize(
    ("text", "expected_queries"),
    [
        ("", []),
        ("gre", ["green", "grey"]),
        ("bleu run", ["blue runner"]),
        ("jute 9x", ["jute 9x12"]),
        ("red dining r", ["red dining room"]),
    ],
)
def test_last_phrase_is_completed(text, expected_queries):
    assert complete_query(text)[: len(expected_queries) or None] == expected_queries


def test_finished_query_is_refined_with_the_kinds_it_lacks():
    assert complete_query("silk 5x8 bedroom") == [
        "silk 5x8 bedroom under $500",
        "silk 5x8 bedroom ready to ship",
    ]


def test_parser_understands_every_completion():
    kinds = [{term.kind for term in parse_query(phrase).terms} for phrase in COMPLETIONS]

    assert all(phrase_kinds and TermKind.KEYWORD not in phrase_kinds for phrase_kinds in kinds)


def test_rugs_for_sale_are_suggested_by_partial_name(client):
    create_rug(name="Neela Garden")
    create_rug(name="Neela Retired", active=False)
    create_rug(name="Amer")

    rugs = client.get("/search/suggestions?q=neel").json["rugs"]

    assert [rug["name"] for rug in rugs] == ["Neela Garden"]
