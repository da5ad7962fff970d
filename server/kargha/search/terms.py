"""The parser's output types."""

from dataclasses import dataclass
from enum import StrEnum

Span = tuple[int, int]


class TermKind(StrEnum):
    COLOR = "color"
    SHAPE = "shape"
    MATERIAL = "material"
    CATEGORY = "category"
    SIZE_BAND = "size_band"
    SIZE = "size"
    PRICE = "price"
    LOW_PRICE = "low_price"
    IN_STOCK = "in_stock"
    ROOM = "room"
    NEED = "need"
    KEYWORD = "keyword"


class Need(StrEnum):
    DURABLE = "durable"
    SOFT = "soft"


@dataclass(frozen=True)
class Term:
    """One meaning found in a query. `spans` index the normalized text that expressed it."""

    kind: TermKind
    value: str
    spans: tuple[Span, ...]
    is_negated: bool = False


@dataclass(frozen=True)
class Correction:
    original: str
    corrected: str


@dataclass(frozen=True)
class ParsedQuery:
    text: str
    terms: tuple[Term, ...] = ()
    width_cm: int | None = None
    length_cm: int | None = None
    min_price_cents: int | None = None
    max_price_cents: int | None = None
    # Keywords and descriptive vocabulary words: "navy" filters to blue and also ranks by "navy".
    ranking_words: tuple[str, ...] = ()
    corrections: tuple[Correction, ...] = ()

    def get_values(self, kind: TermKind, *, is_negated: bool = False) -> list[str]:
        return [
            term.value for term in self.terms if term.kind == kind and term.is_negated == is_negated
        ]
