"""Reading a rug size from text, for search, the back office and the CSV import."""

import math
import re
from dataclasses import dataclass

from kargha.catalog.enums import Shape
from kargha.catalog.sizes import (
    EQUAL_SIDED_SHAPES,
    MAX_SIDE_CM,
    MIN_SIDE_CM,
    TRADE_CM_PER_INCH,
    infer_shape,
)

_CM_PER_UNIT = {
    "ft": 12 * TRADE_CM_PER_INCH,
    "in": TRADE_CM_PER_INCH,
    "cm": 1.0,
    "mm": 0.1,
    "m": 100.0,
}
_TRADE_STEP_CM = 5
_MAX_WIDTH_FEET = 15
_MAX_LENGTH_FEET = 40

_NUMBER = r"\d{1,4}(?:[.,]\d{1,2})?"
_FOOT_MARK = r"['\u2019\u2018\u2032\u00b4`]"
_WORD_END = r"(?![a-wyz])"
_FEET = rf"(?:{_FOOT_MARK}(?!{_FOOT_MARK}|s\b)|(?:feet|foot|fts?){_WORD_END}\.?)"
_INCHES = (
    rf"(?:[\"\u201c\u201d\u2033]|{_FOOT_MARK}{{2}}|(?:inch(?:es)?|in(?! stock)){_WORD_END}\.?)"
)
_UNIT_PATTERNS = {
    "ft": _FEET,
    "in": _INCHES,
    "cm": rf"(?:cms?|centimet(?:er|re)s?){_WORD_END}",
    "mm": rf"mm{_WORD_END}",
    "m": rf"(?:met(?:er|re)s?|m){_WORD_END}",
}
_UNIT = "|".join(_UNIT_PATTERNS.values())
_SEPARATOR = r"[ -]?(?:x|\u00d7|\*|by|per) ?-?"
# After a space, a number is inches only before a unit or separator: not in "5' 2 pack".
_EXTRA_INCHES = rf"-?(?:1[01]|\d)(?!\d)| (?:1[01]|\d)(?= ?{_INCHES}|{_SEPARATOR}\d)"
_SIDE = (
    rf"({_NUMBER})(?:[ -]?({_FEET})({_EXTRA_INCHES})(?: ?{_INCHES})?|[ -]?({_UNIT}))?"
    r"(?: ?(?:wide|long|w|l)\b)?"
)
_START = r"(?<![\w$])(?<!\d[./,])"
# "3 ft wide 10 ft long" needs no other separator.
_LABELED_SIDE_SEPARATOR = r"(?<=wide|long),? (?:and )?(?=\S+(?: [a-z]+)? (?:wide|long)\b)"
_TWO_SIDES = re.compile(
    rf"{_START}{_SIDE}(?:{_SEPARATOR}|{_LABELED_SIDE_SEPARATOR}){_SIDE}(?![^\Wx])"
)
_ONE_SIDE = re.compile(rf"{_START}{_SIDE}(?!\w)")
_SHAPE_WORDS = {
    Shape.ROUND: re.compile(r"\b(?:round|circle|circular|diameter|dia)\b|\u00f8"),
    Shape.SQUARE: re.compile(r"\bsquare\b"),
    Shape.RUNNER: re.compile(r"\brunner\b"),
    Shape.RECTANGLE: re.compile(r"\brectang(?:le|ular)\b"),
}
_UNSUPPORTED_SHAPE = re.compile(r"\b(?:oval|octagon|hexagon|(?:half|semi)[ -]?(?:round|circ|moon))")


class InvalidSizeError(ValueError):
    """The text does not describe a complete size within the supported range."""


@dataclass(frozen=True)
class RugSize:
    width_cm: int
    length_cm: int
    shape: Shape


@dataclass(frozen=True)
class SizeMatch:
    """A size inside a longer text. `width_cm` is None when the text gives one side only."""

    width_cm: int | None
    length_cm: int
    span: tuple[int, int]


@dataclass(frozen=True)
class _Side:
    amount: float
    unit: str | None


def parse_size(text: str) -> RugSize:
    """Parse a complete size such as `8' x 10'`, `6' Round` or `160x230 cm`."""
    normalized_text = " ".join(text.lower().split())
    if _UNSUPPORTED_SHAPE.search(normalized_text):
        raise InvalidSizeError(f"size {text!r} must have one of the shapes {', '.join(Shape)}")
    named_shape = find_named_shape(text)
    has_equal_sides = named_shape in EQUAL_SIDED_SHAPES
    match = find_size(normalized_text, is_unit_optional=has_equal_sides)
    if match is None or (match.width_cm is None and not has_equal_sides):
        raise InvalidSizeError(
            f"size {text!r} must give a width and a length from {MIN_SIDE_CM} to {MAX_SIDE_CM} cm,"
            " such as 8' x 10', 160x230 cm or 6' round"
        )
    width_cm = match.width_cm or match.length_cm
    if has_equal_sides and width_cm != match.length_cm:
        raise InvalidSizeError(f"size {text!r} must have equal sides for shape {named_shape}")
    return RugSize(width_cm, match.length_cm, named_shape or infer_shape(width_cm, match.length_cm))


def find_named_shape(text: str) -> Shape | None:
    shapes = (shape for shape, pattern in _SHAPE_WORDS.items() if pattern.search(text.lower()))
    return next(shapes, None)


def find_size(text: str, *, is_unit_optional: bool = False) -> SizeMatch | None:
    """Return the first plausible size in lowercase, single-spaced `text`.

    A single number counts only with a unit, unless `is_unit_optional` is set.
    """
    if pairs := list(_TWO_SIDES.finditer(text)):
        return next(filter(None, map(_read_two_sides, pairs)), None)
    for match in _ONE_SIDE.finditer(text):
        side = _read_side(*match.groups())
        if side.unit is None and not is_unit_optional:
            continue
        length_cm = _convert_to_cm(side.amount, side.unit or _infer_unit(side.amount, side.amount))
        if MIN_SIDE_CM <= length_cm <= MAX_SIDE_CM:
            return SizeMatch(None, length_cm, match.span())
    return None


def _read_two_sides(match: re.Match[str]) -> SizeMatch | None:
    first, second = _read_side(*match.groups()[:4]), _read_side(*match.groups()[4:])
    inferred_unit = _infer_unit(*sorted((first.amount, second.amount)))
    shared_unit = second.unit or first.unit or inferred_unit
    max_amount = max(first.amount, second.amount)
    width_cm, length_cm = sorted(
        _convert_side(side.amount, side.unit or shared_unit, max_amount) for side in (first, second)
    )
    if width_cm < MIN_SIDE_CM or length_cm > MAX_SIDE_CM:
        return None
    return SizeMatch(width_cm, length_cm, match.span())


def _convert_side(amount: float, unit: str, max_amount: float) -> int:
    # 8"x10" and the first side of 2x96" mean feet: no rug is that small in inches.
    is_too_small = max_amount <= _MAX_WIDTH_FEET or amount * _CM_PER_UNIT["in"] < MIN_SIDE_CM
    return _convert_to_cm(amount, "ft" if unit == "in" and is_too_small else unit)


def _read_side(number: str, feet: str | None, inches: str | None, unit: str | None) -> _Side:
    amount = float(number.replace(",", "."))
    if feet and inches:
        return _Side(amount + int(inches.lstrip(" -")) / 12, "ft")
    for unit_name, pattern in _UNIT_PATTERNS.items():
        if unit and re.fullmatch(pattern, unit):
            return _Side(amount, unit_name)
    return _Side(amount, None)


def _infer_unit(width: float, length: float) -> str:
    """Choose the unit in which a rug with these sides is usual: 8x10, 24x36 or 160x230."""
    if width <= _MAX_WIDTH_FEET and length <= _MAX_LENGTH_FEET:
        return "ft"
    is_whole_feet = width % 12 == 0 and length % 12 == 0
    is_round_number = width % 10 == 0 and length % 10 == 0
    if width < 50 or length < 80 or (is_whole_feet and not is_round_number):
        return "in"
    return "cm"


def _convert_to_cm(amount: float, unit: str) -> int:
    length_cm = round(amount * _CM_PER_UNIT[unit], 2)
    step_cm = _TRADE_STEP_CM if unit in ("ft", "in") else 1
    return math.floor(length_cm / step_cm + 0.5) * step_cm
