"""Rewrites that bring a query's spelling variants to one form before parsing."""

import re
import unicodedata

from kargha.search.terms import TermKind
from kargha.search.vocabulary import KNOWN_WORDS, get_meanings

_SMALL_NUMBER_WORDS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen"
    " sixteen seventeen eighteen nineteen"
)
_TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety"
_NUMBER_VALUES = {word: index for index, word in enumerate(_SMALL_NUMBER_WORDS.split())} | {
    word: 20 + 10 * index for index, word in enumerate(_TENS_WORDS.split())
}
_MULTIPLIERS = {"hundred": 100, "thousand": 1000, "grand": 1000}
_NUMBER_WORD = "|".join(_NUMBER_VALUES)
_SPELLED_NUMBER = re.compile(
    rf"\b(?:{_NUMBER_WORD}|a(?= (?:hundred|thousand|grand|dollar)\b))"
    rf"(?:[ -](?:{_NUMBER_WORD}|{'|'.join(_MULTIPLIERS)})\b){{0,3}}\b(?! colou?r)"
)
_HALF = re.compile(r"(?<=\d)(?: ?\u00bd|[ -]1/2\b)")
_WORD_BESIDE_DIGIT = re.compile(r"(?<!\w)[a-z]{3,}(?=\d)|(?<=\d)[a-z]{3,}(?!\w)")
_WORD_BEFORE_RUG = re.compile(r"\b[a-z]{3,}(?=(?:rug|carpet)s?\b)")
_PRICE_WORDS = frozenset({"below", "over", "than", "max"})
_SIZE_WITHOUT_SEPARATOR = re.compile(
    r"(?<![\w$.,/'-])(?<!x )([2-9]|1[02])[ /]([3-9]|1[02-5])"
    r"(?![\w.,/'\"]| (?:x|by|inch|pack|piece))"
)
_NEGATION_PHRASE = re.compile(
    r"\b(?:(?:anything|everything|any colou?r) but|(?:other|rather) than|instead of|apart from"
    r"|nothing(?! but))\b"
)
_WORD_BEFORE_FREE = re.compile(r"\b([a-z]+)[ -]free\b(?! (?:ship|deliver|return))")


def clean_text(text: str) -> str:
    """Return `text` in lowercase with single spaces and no control or surrogate characters."""
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable_text.lower().split())


def normalize_query(query: str) -> str:
    text = _HALF.sub(".5", query).replace("\u00b4", "'")
    text = clean_text(unicodedata.normalize("NFKC", text))
    text = _WORD_BEFORE_FREE.sub(_negate_material, _NEGATION_PHRASE.sub("not", text))
    text = _SPELLED_NUMBER.sub(_replace_spelled_number, text)
    text = _WORD_BEFORE_RUG.sub(_separate_known_word, text)
    text = clean_text(_WORD_BESIDE_DIGIT.sub(_separate_known_word, text))
    return _SIZE_WITHOUT_SEPARATOR.sub(_insert_size_separator, text)


def _negate_material(match: re.Match[str]) -> str:
    """Read "wool free" as "no wool", but leave "blue free spirit"."""
    is_material = any(kind == TermKind.MATERIAL for kind, _ in get_meanings(match[1]))
    return f"no {match[1]}" if is_material else match[0]


def _replace_spelled_number(match: re.Match[str]) -> str:
    words = re.split("[ -]", match[0])
    if len(words) > 1 and all(_NUMBER_VALUES.get(word, 20) < 20 for word in words):
        return " ".join(str(_NUMBER_VALUES[word]) for word in words)
    total = 0
    for word in words:
        if word in _MULTIPLIERS:
            total += total % _MULTIPLIERS[word] * (_MULTIPLIERS[word] - 1)
        else:
            total += _NUMBER_VALUES.get(word, 1)
    return str(total)


def _separate_known_word(match: re.Match[str]) -> str:
    """Split "juterug", "rug8x10" and "under500", but not a SKU such as "mnc243"."""
    word = match[0]
    return f" {word} " if word in KNOWN_WORDS or word in _PRICE_WORDS else word


def _insert_size_separator(match: re.Match[str]) -> str:
    """Read "rug 8 10" as 8x10."""
    return f"{match[1]}x{match[2]}" if int(match[1]) <= int(match[2]) else match[0]
