"""Splits normalized query text into vocabulary phrases, and reads each one in its context."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

from kargha.search.spelling import correct_spelling
from kargha.search.terms import Span, TermKind
from kargha.search.vocabulary import MAX_PHRASE_WORD_COUNT, Meaning, get_meanings, grammar

WORD = re.compile(r"[^\W_]+(?:['\u2019][st]\b)?")
# "for a round dining table" and "with my grey couch" describe the furniture, not the rug.
FURNITURE_CLAUSE = re.compile(
    r"\b(?:for|with|under|match|matches|matching) (?:(?!rug|carpet|runner|\d+ ?x)\S+ ){1,4}?"
    r"(?:tables?|couch|couches|sofas?|sectional|furniture|floors|flooring|walls|cabinets)\b"
    r"(?! (?:rug|mat|runner))"
)


@dataclass(frozen=True)
class Phrase:
    text: str
    span: Span
    meanings: list[Meaning]
    is_negated: bool = False


def read_phrases(text: str) -> list[Phrase]:
    furniture_spans = [match.span() for match in FURNITURE_CLAUSE.finditer(text)]
    phrases = (
        phrase
        for phrase in _split_phrases(text)
        if not _describes_furniture(phrase, furniture_spans)
    )
    return list(_apply_negations(phrases))


def read_word(match: re.Match[str]) -> str:
    word = re.sub("['\u2019]", "", match[0])
    return grammar.WORD_ALIASES.get(word, word)


def _describes_furniture(phrase: Phrase, furniture_spans: list[Span]) -> bool:
    is_attribute = any(kind not in (TermKind.ROOM, TermKind.NEED) for kind, _ in phrase.meanings)
    return is_attribute and any(start <= phrase.span[0] < end for start, end in furniture_spans)


def _split_phrases(text: str) -> Iterator[Phrase]:
    """Split `text` into the longest vocabulary phrases and single other words."""
    matches = list(WORD.finditer(text))
    words = [correct_spelling(read_word(match)) for match in matches]
    start = 0
    while start < len(words):
        end = min(start + MAX_PHRASE_WORD_COUNT, len(words))
        while end > start + 1 and not get_meanings(" ".join(words[start:end])):
            end -= 1
        phrase = " ".join(words[start:end])
        yield Phrase(phrase, (matches[start].start(), matches[end - 1].end()), get_meanings(phrase))
        start = end


def _apply_negations(phrases: Iterable[Phrase]) -> Iterator[Phrase]:
    """Mark the phrases that a negation governs, and extend their spans over the negation."""
    negation_start: int | None = None
    is_previous_negated = False
    for phrase in phrases:
        if phrase.text in grammar.NEGATION_WORDS:
            negation_start = phrase.span[0] if negation_start is None else negation_start
        elif is_previous_negated and phrase.text in grammar.ALTERNATIVE_WORDS:
            negation_start = phrase.span[0]
        elif negation_start is None:
            is_previous_negated = False
            yield phrase
        elif phrase.text not in grammar.FILLER_WORDS:
            yield replace(phrase, span=(negation_start, phrase.span[1]), is_negated=True)
            negation_start, is_previous_negated = None, True
