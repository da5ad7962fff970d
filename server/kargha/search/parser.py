"""Turns a shopper's query into terms. Pure: it reads no catalog data."""

import re
from collections.abc import Iterable
from dataclasses import replace

from kargha.catalog.enums import Shape
from kargha.catalog.size_parsing import SizeMatch, find_size
from kargha.catalog.sizes import EQUAL_SIDED_SHAPES
from kargha.search.normalization import normalize_query
from kargha.search.phrases import FURNITURE_CLAUSE, WORD, Phrase, read_phrases, read_word
from kargha.search.prices import find_price
from kargha.search.spelling import correct_spelling
from kargha.search.terms import Correction, ParsedQuery, Span, Term, TermKind
from kargha.search.vocabulary import grammar

MAX_RANKING_WORD_COUNT = 8

_PRODUCT_CODE = re.compile(r"\b[a-z]+-?\d{3}[\w-]*")
_NON_SIZE_NUMBER = re.compile(
    r"\b(?:(?:set|pack) of|seats|for) \d+(?![\w'\u2019.]| ?(?:x|by|ft|foot|feet|cm|m|round)\b)"
    r"|\b\d+(?: ?%|[ -]?(?:pieces?|pcs?|packs?|sets?|seats?|seater|chairs?|person|years?|kpsi"
    r"|knots?|in \d+)\b)|[\d./]+ ?(?:\"|in|inch|inches|cm|mm) (?:thick|pile)\b"
    r"|(?<![\w.'])(?<!x )(?<!by )\d+ ?(?:\"|in|inch|inches|cm) wide\b(?! ?(?:x|by))"
)
_NEGATABLE_KINDS = (
    TermKind.COLOR,
    TermKind.MATERIAL,
    TermKind.SHAPE,
    TermKind.CATEGORY,
    TermKind.SIZE_BAND,
)
_DESCRIPTIVE_KINDS = (TermKind.COLOR, TermKind.CATEGORY, TermKind.NEED, TermKind.KEYWORD)
# Stricter than catalog.sizes.infer_shape: a shopper who types 2x5 may accept a small rectangle.
_MIN_IMPLIED_RUNNER_ASPECT_RATIO = 3


def parse_query(query: str) -> ParsedQuery:
    text = normalize_query(query)
    price = find_price(text)
    price_terms = [Term(TermKind.PRICE, "", price.spans)] if price else []
    text_without_price = _mask_spans(text, price.spans if price else ())

    size = _find_requested_size(text_without_price)
    size_terms = [Term(TermKind.SIZE, "", (size.span,))] if size else []
    remaining_text = _mask_spans(text_without_price, [size.span] if size else ())

    phrases = read_phrases(remaining_text)
    word_terms = _merge_terms(term for phrase in phrases for term in _create_terms(phrase))
    if size:
        word_terms = _reconcile_with_size(word_terms, size)
    return ParsedQuery(
        text=text,
        terms=tuple(sorted(word_terms + size_terms + price_terms, key=lambda term: term.spans)),
        width_cm=size.width_cm if size else None,
        length_cm=size.length_cm if size else None,
        min_price_cents=price.min_price_cents if price else None,
        max_price_cents=price.max_price_cents if price else None,
        ranking_words=_list_ranking_words(phrases),
        corrections=_list_corrections(remaining_text),
    )


def parse_as_keywords(text: str) -> ParsedQuery:
    """Read cleaned `text` literally, as for a rug's name: "Ivory Garden" asks for no color."""
    terms = _merge_terms(
        Term(TermKind.KEYWORD, read_word(match), (match.span(),)) for match in WORD.finditer(text)
    )
    ranking_words = tuple(term.value for term in terms[:MAX_RANKING_WORD_COUNT])
    return ParsedQuery(text, tuple(terms), ranking_words=ranking_words)


def remove_term(parsed_query: ParsedQuery, term: Term) -> str:
    """Return the query without the words of `term` and the connectives that introduced them."""
    words: list[str] = []
    for word in _mask_spans(parsed_query.text, term.spans).replace("\0", " \0 ").split():
        if word != "\0":
            words.append(word)
            continue
        while words and (words[-1] in grammar.CONNECTIVE_WORDS or not WORD.search(words[-1])):
            words.pop()
    while words and (words[0] in grammar.CONNECTIVE_WORDS or not WORD.search(words[0])):
        words.pop(0)
    remaining_query = " ".join(words).strip("/,&-")
    return remaining_query if set(words) - grammar.STOP_WORDS else ""


def _mask_spans(text: str, spans: Iterable[Span]) -> str:
    """Replace each span with NUL characters, which keeps the offsets of the remaining text."""
    for start, end in spans:
        text = text[:start] + "\0" * (end - start) + text[end:]
    return text


def _find_requested_size(text: str) -> SizeMatch | None:
    patterns = (_PRODUCT_CODE, _NON_SIZE_NUMBER, FURNITURE_CLAUSE)
    text = _mask_spans(
        text, [match.span() for pattern in patterns for match in pattern.finditer(text)]
    )
    shapes = {
        value
        for phrase in read_phrases(text)
        for kind, value in phrase.meanings
        if kind == TermKind.SHAPE and not phrase.is_negated
    }
    size = find_size(text) or find_size(text, is_unit_optional=bool(shapes))
    if size and size.width_cm is None and shapes and shapes <= EQUAL_SIDED_SHAPES:
        return replace(size, width_cm=size.length_cm)
    return size


def _reconcile_with_size(terms: list[Term], size: SizeMatch) -> list[Term]:
    """Let a measurement replace a word such as "large", and imply a shape if none is named."""
    terms = [term for term in terms if term.kind != TermKind.SIZE_BAND]
    if size.width_cm is None or any(term.kind == TermKind.SHAPE for term in terms):
        return terms
    if size.width_cm == size.length_cm:
        return [*terms, Term(TermKind.SHAPE, Shape.SQUARE.value, (size.span,))]
    if size.length_cm >= size.width_cm * _MIN_IMPLIED_RUNNER_ASPECT_RATIO:
        return [*terms, Term(TermKind.SHAPE, Shape.RUNNER.value, (size.span,))]
    return terms


def _create_terms(phrase: Phrase) -> list[Term]:
    meanings = phrase.meanings
    is_keyword = len(phrase.text) > 1 and phrase.text not in grammar.STOP_WORDS
    if not meanings and is_keyword:
        meanings = [(TermKind.KEYWORD, phrase.text)]
    return [
        Term(kind, value, (phrase.span,), phrase.is_negated)
        for kind, value in meanings
        if not phrase.is_negated or kind in _NEGATABLE_KINDS
    ]


def _merge_terms(terms: Iterable[Term]) -> list[Term]:
    """Combine synonyms, such as "chocolate brown", into one term with several spans."""
    spans_by_meaning: dict[tuple[TermKind, str, bool], tuple[Span, ...]] = {}
    for term in terms:
        meaning = (term.kind, term.value, term.is_negated)
        spans_by_meaning[meaning] = spans_by_meaning.get(meaning, ()) + term.spans
    return [
        Term(kind, value, spans, is_negated)
        for (kind, value, is_negated), spans in spans_by_meaning.items()
    ]


def _list_ranking_words(phrases: list[Phrase]) -> tuple[str, ...]:
    words = [
        word
        for phrase in phrases
        for term in _create_terms(phrase)
        if term.kind in _DESCRIPTIVE_KINDS and not term.is_negated
        # A family or category name says nothing beyond its filter.
        if term.kind == TermKind.KEYWORD or phrase.text != term.value
        for word in phrase.text.split()
        if word not in grammar.STOP_WORDS
    ]
    return tuple(dict.fromkeys(words))[:MAX_RANKING_WORD_COUNT]


def _list_corrections(text: str) -> tuple[Correction, ...]:
    words = dict.fromkeys(read_word(match) for match in WORD.finditer(text))
    corrections = (Correction(word, correct_spelling(word)) for word in words)
    return tuple(item for item in corrections if item.corrected != item.original)
