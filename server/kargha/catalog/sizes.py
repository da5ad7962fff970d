"""Classification and formatting of rug sizes.

Sizes are stored in trade centimeters: the rug trade counts 30 cm per foot, so 8 ft by 10 ft is
240 cm by 300 cm.
"""

from collections.abc import Iterable

from kargha.catalog.enums import Shape, SizeBand

MIN_SIDE_CM = 20
MAX_SIDE_CM = 2000
EQUAL_SIDED_SHAPES = frozenset({Shape.ROUND, Shape.SQUARE})
TRADE_CM_PER_INCH = 2.5

# Inclusive upper bounds in ascending order; a larger area is SizeBand.OVERSIZE.
# RugVariant.size_band_bit is generated from them, so a change needs a migration.
MAX_AREA_CM2_BY_SIZE_BAND = {
    SizeBand.SMALL: 120 * 180,
    SizeBand.MEDIUM: 180 * 270,
    SizeBand.LARGE: 270 * 360,
}

# These values are stored in Rug.size_band_mask and RugVariant.size_band_bit.
BIT_BY_SIZE_BAND = {SizeBand.SMALL: 1, SizeBand.MEDIUM: 2, SizeBand.LARGE: 4, SizeBand.OVERSIZE: 8}

_EXACT_CM_PER_INCH = 2.54
_HALF_FOOT_CM = 15
_MIN_RUNNER_ASPECT_RATIO = 2.2


def infer_shape(width_cm: int, length_cm: int) -> Shape:
    if width_cm == length_cm:
        return Shape.SQUARE
    if length_cm / width_cm >= _MIN_RUNNER_ASPECT_RATIO:
        return Shape.RUNNER
    return Shape.RECTANGLE


def get_size_band(width_cm: int, length_cm: int) -> SizeBand:
    for size_band, max_area_cm2 in MAX_AREA_CM2_BY_SIZE_BAND.items():
        if width_cm * length_cm <= max_area_cm2:
            return size_band
    return SizeBand.OVERSIZE


def compute_size_band_mask(sizes_cm: Iterable[tuple[int, int]]) -> int:
    """Combine the bits of the bands that the (width, length) pairs in `sizes_cm` fall in."""
    return sum({BIT_BY_SIZE_BAND[get_size_band(*size_cm)] for size_cm in sizes_cm})


def format_size_feet(width_cm: int, length_cm: int, shape: Shape) -> str:
    if shape == Shape.ROUND:
        return f"{_format_feet(width_cm)} round"
    return f"{_format_feet(width_cm)} \u00d7 {_format_feet(length_cm)}"


def format_size_cm(width_cm: int, length_cm: int, shape: Shape) -> str:
    if shape == Shape.ROUND:
        return f"{width_cm} cm round"
    return f"{width_cm} \u00d7 {length_cm} cm"


def _format_feet(length_cm: int) -> str:
    # Metric sizes are labeled by exact conversion: 160 cm is 5'3", not the trade 5'4".
    cm_per_inch = TRADE_CM_PER_INCH if length_cm % _HALF_FOOT_CM == 0 else _EXACT_CM_PER_INCH
    feet, inches = divmod(round(length_cm / cm_per_inch), 12)
    return f"{feet}\u2032{inches}\u2033" if inches else f"{feet}\u2032"
