"""The lookup table from a phrase to its meanings, built from the word lists in this package."""

from collections.abc import Iterator

from kargha.search.terms import TermKind
from kargha.search.vocabulary import attributes
from kargha.search.vocabulary.colors import COLOR_PHRASES
from kargha.search.vocabulary.grammar import NEGATION_WORDS, STOP_WORDS
from kargha.search.vocabulary.literals import LITERAL_PHRASES
from kargha.search.vocabulary.styles import STYLE_PHRASES

Meaning = tuple[TermKind, str]


def _list_phrase_groups() -> Iterator[tuple[Meaning, str]]:
    for kind, groups in (
        (TermKind.COLOR, COLOR_PHRASES.items()),
        (TermKind.MATERIAL, attributes.MATERIAL_PHRASES.items()),
        (TermKind.SHAPE, attributes.SHAPE_PHRASES.items()),
        (TermKind.CATEGORY, STYLE_PHRASES.items()),
        (TermKind.SIZE_BAND, attributes.SIZE_BAND_PHRASES.items()),
        (TermKind.ROOM, attributes.ROOM_PHRASES.items()),
        (TermKind.NEED, attributes.NEED_PHRASES.items()),
    ):
        for value, phrases in groups:
            yield (kind, str(value)), phrases
    yield (TermKind.LOW_PRICE, ""), attributes.LOW_PRICE_PHRASES
    yield (TermKind.IN_STOCK, ""), attributes.IN_STOCK_PHRASES
    for phrase in LITERAL_PHRASES.split(","):
        yield (TermKind.KEYWORD, phrase.strip()), phrase


def _build_meanings() -> dict[str, list[Meaning]]:
    meanings: dict[str, list[Meaning]] = {}
    for meaning, phrases in _list_phrase_groups():
        for phrase in phrases.split(","):
            meanings.setdefault(phrase.strip(), []).append(meaning)
    return meanings


MEANINGS_BY_PHRASE = _build_meanings()
MAX_PHRASE_WORD_COUNT = max(len(phrase.split()) for phrase in MEANINGS_BY_PHRASE)
KNOWN_WORDS = STOP_WORDS | NEGATION_WORDS | set(" ".join(MEANINGS_BY_PHRASE).split())


def get_meanings(phrase: str) -> list[Meaning]:
    """Return the meanings of `phrase` or of its singular."""
    return MEANINGS_BY_PHRASE.get(phrase) or MEANINGS_BY_PHRASE.get(phrase.removesuffix("s"), [])
