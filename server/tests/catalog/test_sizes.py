import pytest
from hypothesis import given
from hypothesis import strategies as st

from kargha.catalog.enums import Shape, SizeBand
from kargha.catalog.size_parsing import InvalidSizeError, RugSize, parse_size
from kargha.catalog.sizes import (
    format_size_cm,
    format_size_feet,
    get_size_band,
)


@pytest.mark.parametrize(
    ("text", "width_cm", "length_cm"),
    [
        ("8x10", 240, 300),
        ("10 X 8", 240, 300),
        ("8 by 10", 240, 300),
        ("8*10", 240, 300),
        ("8' x 10'", 240, 300),
        ("8\u2019x10\u2019", 240, 300),
        ("8ftx10ft", 240, 300),
        ("8-foot by 10-foot", 240, 300),
        ("8 ft. x 10 ft.", 240, 300),
        ('8"x10"', 240, 300),
        ("8' W x 10' L", 240, 300),
        ("5'3\" x 7'7\"", 160, 230),
        ("5'3 x 7'7", 160, 230),
        ("5' 3'' x 7' 7''", 160, 230),
        ("5 ft 3 in x 7 ft 7 in", 160, 230),
        ("2'6\" x 8'", 75, 240),
        ("2.5x8", 75, 240),
        ("30\" x 8'", 75, 240),
        ('2 x 96"', 60, 240),
        ("12x18 inches", 30, 45),
        ("24x36", 60, 90),
        ("96x120", 240, 300),
        ("36 x 60 inches", 90, 150),
        ("60x90", 60, 90),
        ("160\u00d7230", 160, 230),
        ("160cm x 230cm", 160, 230),
        ("122x183 cm", 122, 183),
        ("2 x 3 m", 200, 300),
        ("1,6 x 2,3 metres", 160, 230),
        ("9x12x0.5", 270, 360),
        ("6' Round", 180, 180),
        ("Round 150 cm", 150, 150),
        ("8 square", 240, 240),
    ],
)
def test_parse_size_returns_trade_centimeters(text, width_cm, length_cm):
    size = parse_size(text)

    assert (size.width_cm, size.length_cm) == (width_cm, length_cm)


@pytest.mark.parametrize(
    ("text", "shape"),
    [
        ("5x8", Shape.RECTANGLE),
        ("6x6", Shape.SQUARE),
        ("6x6 round", Shape.ROUND),
        ("2'6\" x 6'", Shape.RUNNER),
        ("3x6 runner", Shape.RUNNER),
    ],
)
def test_parse_size_infers_shape(text, shape):
    assert parse_size(text).shape == shape


@pytest.mark.parametrize(
    "text",
    ["", "Large", "Default Title", "8 ft", "0x0", "5x7 cm", "90 x 120 m", "5x7 round", "5x7 oval"],
)
def test_parse_size_rejects_incomplete_or_implausible_size(text):
    with pytest.raises(InvalidSizeError, match="size"):
        parse_size(text)


@pytest.mark.parametrize(
    ("width_cm", "length_cm", "size_band"),
    [
        (120, 180, SizeBand.SMALL),
        (120, 181, SizeBand.MEDIUM),
        (180, 270, SizeBand.MEDIUM),
        (270, 360, SizeBand.LARGE),
        (300, 420, SizeBand.OVERSIZE),
    ],
)
def test_size_band_upper_bounds_are_inclusive(width_cm, length_cm, size_band):
    assert get_size_band(width_cm, length_cm) == size_band


@pytest.mark.parametrize(
    ("width_cm", "length_cm", "shape", "expected_text"),
    [
        (240, 300, Shape.RECTANGLE, "8\u2032 \u00d7 10\u2032"),
        (160, 230, Shape.RECTANGLE, "5\u20323\u2033 \u00d7 7\u20327\u2033"),
        (75, 240, Shape.RUNNER, "2\u20326\u2033 \u00d7 8\u2032"),
        (180, 180, Shape.ROUND, "6\u2032 round"),
    ],
)
def test_format_size_feet_uses_trade_labels(width_cm, length_cm, shape, expected_text):
    assert format_size_feet(width_cm, length_cm, shape) == expected_text


@given(width_cm=st.integers(20, 1000), extra_length_cm=st.integers(0, 1000))
def test_size_formatted_in_centimeters_parses_to_the_same_sides(width_cm, extra_length_cm):
    length_cm = width_cm + extra_length_cm

    text = format_size_cm(width_cm, length_cm, Shape.RUNNER)

    assert parse_size(f"{text} runner") == RugSize(width_cm, length_cm, Shape.RUNNER)
