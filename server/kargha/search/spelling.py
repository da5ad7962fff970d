"""Typo correction toward the search vocabulary."""

from functools import cache
from pathlib import Path

from rapidfuzz.distance import OSA

from kargha.search.vocabulary import KNOWN_WORDS, MEANINGS_BY_PHRASE
from kargha.search.vocabulary.grammar import SHORT_CORRECTION_TARGETS

MIN_WORD_LENGTH = 3
MIN_TARGET_LENGTH = 7
MIN_LENGTH_FOR_TWO_EDITS = 8

# The English words that find_nearest_target would change. A full dictionary takes 26 MiB in each
# worker, so `python -m dev.generate_real_words` writes only this subset.
REAL_WORDS_PATH = Path(__file__).parent / "vocabulary" / "real_words.txt"

_TARGETS = sorted(
    SHORT_CORRECTION_TARGETS
    | {word for word in MEANINGS_BY_PHRASE if " " not in word and len(word) >= MIN_TARGET_LENGTH}
)


def correct_spelling(word: str) -> str:
    """Return the vocabulary word that `word` misspells, or `word` if it is a real word."""
    if word in _load_real_words():
        return word
    return find_nearest_target(word) or word


def find_nearest_target(word: str) -> str | None:
    """Return the closest correction target with the same initial, within the edit limit."""
    is_known = word in KNOWN_WORDS or word.removesuffix("s") in KNOWN_WORDS
    if is_known or len(word) < MIN_WORD_LENGTH or not word.isalpha():
        return None
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    candidates = [
        (min(OSA.distance(word, target), OSA.distance(word, f"{target}s")), target)
        for target in _TARGETS
        if target[0] == word[0]
    ]
    distance, target = min(candidates, default=(max_distance + 1, word))
    return target if distance <= max_distance else None


@cache
def _load_real_words() -> frozenset[str]:
    return frozenset(REAL_WORDS_PATH.read_text(encoding="utf-8").split())
