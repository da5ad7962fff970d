"""Query completions and matching rug names for a partly typed query."""

from sqlalchemy import Text, bindparam, func, select

from kargha.catalog.cards import CARD_COLUMNS, build_rug_card
from kargha.catalog.models import Rug
from kargha.catalog.schemas import RugCard
from kargha.core.database import db
from kargha.search.normalization import clean_text
from kargha.search.parser import parse_query
from kargha.search.schemas import MAX_QUERY_LENGTH, Suggestions
from kargha.search.spelling import correct_spelling
from kargha.search.terms import TermKind
from kargha.search.vocabulary.completions import COMPLETIONS, REFINEMENTS

MAX_QUERY_COUNT = 5
MAX_RUG_COUNT = 4
# A trigram index cannot narrow a shorter text.
MIN_NAME_PREFIX_LENGTH = 3

_TEXT = bindparam("text", type_=Text)
_RUG_STATEMENT = (
    select(*CARD_COLUMNS)
    .where(Rug.active, _TEXT.bool_op("<%")(Rug.name))
    .order_by(func.similarity(_TEXT, Rug.name).desc(), Rug.id)
    .limit(MAX_RUG_COUNT)
)


def build_suggestions(query_text: str) -> Suggestions:
    text = clean_text(query_text)
    return Suggestions(queries=complete_query(text), rugs=_list_rugs_by_name(text))


def complete_query(text: str) -> list[str]:
    """Finish the last phrase of cleaned `text`, then offer refinements of a finished query."""
    words = text.split()
    queries = dict.fromkeys(_complete_last_phrase(words) + _refine_query(words)) if words else {}
    usable_queries = [
        query for query in queries if query != text and len(query) <= MAX_QUERY_LENGTH
    ]
    return usable_queries[:MAX_QUERY_COUNT]


def _complete_last_phrase(words: list[str]) -> list[str]:
    # The longer prefix wins: "living r" completes to "living room" and not to "living red".
    for start in range(max(len(words) - 2, 0), len(words)):
        leading_words = [correct_spelling(word) for word in words[:start]]
        prefix = " ".join(words[start:])
        if completions := [phrase for phrase in COMPLETIONS if phrase.startswith(prefix)]:
            return [" ".join([*leading_words, completion]) for completion in completions]
    return []


def _refine_query(words: list[str]) -> list[str]:
    corrected_text = " ".join(correct_spelling(word) for word in words)
    kinds = {term.kind for term in parse_query(corrected_text).terms}
    if not kinds or TermKind.KEYWORD in kinds:
        return []
    return [
        corrected_text,
        *(
            f"{corrected_text} {refinement}"
            for kind, refinement in REFINEMENTS
            if kind not in kinds
        ),
    ]


def _list_rugs_by_name(text: str) -> list[RugCard]:
    if len(text) < MIN_NAME_PREFIX_LENGTH:
        return []
    return [build_rug_card(row) for row in db.session.execute(_RUG_STATEMENT, {"text": text})]
