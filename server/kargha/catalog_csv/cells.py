"""Converting between a cell's text and its value."""

import re
from decimal import Decimal

from markupsafe import Markup, escape

from kargha.catalog.rugs import MAX_PRICE_CENTS

# Text that a spreadsheet would run as a formula, also behind apostrophes that escape one.
_FORMULA = re.compile(r"'*[=+\-@\t\r]")
_DOLLAR_SIGN = re.compile(r"US\$|USD|\$", re.IGNORECASE)
_GROUP_SPACING = re.compile(r"[\s'’]")
_POINT_DECIMAL = re.compile(r"-?(\d{1,9}|\d{1,3}(,\d{2,3}){0,2},\d{3})(\.\d{1,2}0*)?", re.ASCII)
_COMMA_DECIMAL = re.compile(r"-?(\d{1,9}|\d{1,3}(\.\d{3}){1,2})(,\d{1,2}0*)?", re.ASCII)
_ONE_GROUP = re.compile(r"-?[1-9]\d{0,2}[.,]\d{3}")
_PARAGRAPH_END = re.compile(r"</(?:p|div|li|h\d)>|<br\s*/?>|\n\s*\n", re.IGNORECASE)
_HIDDEN_ELEMENT = re.compile(r"<(script|style)\b.*?(?:</\1>|$)", re.IGNORECASE | re.DOTALL)


class InvalidCellError(ValueError):
    """Its message tells staff what is wrong with the value and how to correct it."""


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if _FORMULA.match(text) else text


def parse_number(text: str, name: str, delimiter: str) -> Decimal:
    """Accept either decimal separator, with or without digit grouping."""
    digits = _GROUP_SPACING.sub("", text)
    # In a comma-separated file, 1,090 was written by a locale whose comma groups digits.
    if _ONE_GROUP.fullmatch(digits) and not ("," in digits and delimiter == ","):
        raise InvalidCellError(
            f'The {name} "{text}" could be thousands or decimals. Write it without a thousands '
            "separator."
        )
    if _POINT_DECIMAL.fullmatch(digits):
        return Decimal(digits.replace(",", ""))
    if _COMMA_DECIMAL.fullmatch(digits):
        return Decimal(digits.replace(".", "").replace(",", "."))
    raise InvalidCellError(f'The {name} "{text}" is not a plain number.')


def parse_price_cents(text: str, delimiter: str) -> int:
    if re.search("[€£₹¥]", text):
        raise InvalidCellError(f'The price "{text}" is not in US dollars.')
    cents = int(parse_number(_DOLLAR_SIGN.sub("", text), "price", delimiter) * 100)
    if not 0 < cents <= MAX_PRICE_CENTS:
        raise InvalidCellError(
            f'The price "{text}" must be from $0.01 to ${MAX_PRICE_CENTS // 100:,}.'
        )
    return cents


def parse_count(text: str, name: str, delimiter: str, minimum: int, maximum: int) -> int:
    number = parse_number(text, name, delimiter)
    if number % 1 or not minimum <= number <= maximum:
        raise InvalidCellError(f'The {name} "{text}" must be a whole number up to {maximum:,}.')
    return int(number)


def validate_length(text: str, name: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidCellError(f"The {name} is longer than {max_length:,} characters.")
    return text


def convert_html_to_text(html: str) -> str:
    blocks = _PARAGRAPH_END.split(_HIDDEN_ELEMENT.sub("", html))
    return "\n\n".join(filter(None, (Markup(block).striptags().strip() for block in blocks)))


def convert_text_to_html(text: str) -> str:
    return "".join(f"<p>{escape(paragraph)}</p>" for paragraph in text.split("\n\n") if paragraph)
