"""Price limits and ranges in a query."""

import re
from dataclasses import dataclass
from decimal import Decimal

from kargha.search.terms import Span

MAX_PRICE_CENTS = 100_000_000
APPROXIMATE_PRICE_TOLERANCE_PCT = 20

# Below this, "6 to 8" without a currency is more likely feet, pieces or years.
_MIN_BARE_RANGE_CENTS = 5_000

_CURRENCY = r"(?:\$(?!\d)|(?:dol+[ae]rs?|dlls?|bucks?|usd|cents?)\b)"
_NUMBER = r"(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,7})(?:\.\d{1,2})?|\.\d{2}"
_NOT_A_PRICE = (
    r"(?!\w|[.,]\d| ?(?:['\"%\u2032\u2019\u201d]|(?:x|\u00d7|\*|by) ?\d)"
    r"|[ -](?:ft|feet|foot|inch|inches|cm|mm|m|meters?|metres?|years?|months?|lbs?|pounds?|kg"
    r"|knots?|kpsi|pieces?|pcs?|pack|weeks?|days?|stars?)\b)"
)
_AMOUNT = (
    rf"(?:(?:us)?\$ ?|usd ?)?(?<![\w.])(?:{_NUMBER})(?:k\b)?(?: ?{_CURRENCY}|{_NOT_A_PRICE})"
    r"(?: dollars?\b)?"
)
_LESS_THAN = r"(?:under|below|(?:less|lower|cheaper) th[ae]n)"
_BELOW = (
    rf"(?<!\bno )(?<!\bnot ){_LESS_THAN}|(?:no|not) (?:more than|over|above)|up ?to|at most"
    r"|within|max|maximum|max price|budget(?: of| is)?"
)
_ABOVE = rf"over|above|more th[ae]n|(?:no|not) {_LESS_THAN}|at least|from|starting at|min|minimum"

_RANGE = re.compile(
    rf"(?:\b(?:between|from) )?(?P<min>{_AMOUNT})(?: ?[-\u2013] ?| to | and )(?P<max>{_AMOUNT})"
)
_MAX_PATTERNS = (
    re.compile(rf"(?:\b(?:{_BELOW})[ :-]{{0,2}}|<=? ?)({_AMOUNT})"),
    re.compile(rf"({_AMOUNT}) (?:(?:or|and|&) (?:less|under|below|lower|cheaper)|max|budget)\b"),
)
_MIN_PATTERNS = (
    re.compile(rf"(?:\b(?:{_ABOVE}) |>=? ?)({_AMOUNT})"),
    re.compile(rf"({_AMOUNT})(?: (?:or|and|&) (?:more|up|over|above)\b|\+)"),
)
_APPROXIMATE = re.compile(rf"(?:\b(?:around|about|approx|approximately|roughly) |~ ?)({_AMOUNT})")
_BARE_AMOUNT = re.compile(_AMOUNT)


@dataclass(frozen=True)
class PriceMatch:
    min_price_cents: int | None
    max_price_cents: int | None
    spans: tuple[Span, ...]


def find_price(text: str) -> PriceMatch | None:
    """Return the price bounds in lowercase, single-spaced `text`."""
    return _find_range(text) or _find_limits(text) or _find_approximate(text) or _find_bare(text)


def _find_range(text: str) -> PriceMatch | None:
    for match in _RANGE.finditer(text):
        min_cents, max_cents = sorted((_parse_cents(match["min"]), _parse_cents(match["max"])))
        # A bare "160-230" may be a size or part of a SKU.
        has_range_word = " to " in match[0] or match[0].startswith(("between", "from"))
        if _has_currency(match[0]) or (has_range_word and max_cents >= _MIN_BARE_RANGE_CENTS):
            return PriceMatch(min_cents, max_cents, (match.span(),))
    return None


def _find_limits(text: str) -> PriceMatch | None:
    upper = next(filter(None, (pattern.search(text) for pattern in _MAX_PATTERNS)), None)
    lower = next(filter(None, (pattern.search(text) for pattern in _MIN_PATTERNS)), None)
    if lower and ((upper and lower.span(1) == upper.span(1)) or not _is_likely_price(lower[1])):
        lower = None
    if not upper and not lower:
        return None
    return PriceMatch(
        _parse_cents(lower[1]) if lower else None,
        _parse_cents(upper[1]) if upper else None,
        tuple(match.span() for match in (lower, upper) if match),
    )


def _find_approximate(text: str) -> PriceMatch | None:
    match = _APPROXIMATE.search(text)
    if not match or not _is_likely_price(match[1]):
        return None
    cents = _parse_cents(match[1])
    tolerance_cents = cents * APPROXIMATE_PRICE_TOLERANCE_PCT // 100
    return PriceMatch(cents - tolerance_cents, cents + tolerance_cents, (match.span(),))


def _find_bare(text: str) -> PriceMatch | None:
    """Read "$300 rug" as a budget."""
    for match in _BARE_AMOUNT.finditer(text):
        if _has_currency(match[0]):
            return PriceMatch(None, _parse_cents(match[0]), (match.span(),))
    return None


def _is_likely_price(amount: str) -> bool:
    is_year = re.fullmatch(r"1[89]\d[1-9]|1[89][1-9]0", amount) is not None
    return _has_currency(amount) or (_parse_cents(amount) >= _MIN_BARE_RANGE_CENTS and not is_year)


def _has_currency(amount: str) -> bool:
    return "$" in amount or re.search(rf"{_CURRENCY}|usd", amount) is not None


def _parse_cents(amount: str) -> int:
    number = Decimal(re.sub(r"[^\d.]", "", amount))
    if re.search(r"\dk", amount):
        number *= 1000
    return min(int(number if "cent" in amount else number * 100), MAX_PRICE_CENTS)
