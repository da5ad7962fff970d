import pytest
from PIL import Image

from kargha.catalog.colors import classify_color, get_color_family, measure_colors
from kargha.catalog.enums import ColorFamily

NAVY, MADDER, GOLD = "#1f2d4d", "#8c2a2b", "#d6a93e"


def build_striped_image(*colors):
    image = Image.new("RGBA", (100 * len(colors), 100))
    for index, color in enumerate(colors):
        image.paste(color, (100 * index, 0, 100 * (index + 1), 100))
    return image


def test_colors_are_sorted_by_share():
    colors = measure_colors(build_striped_image(MADDER, NAVY, NAVY, NAVY))

    assert colors == [{"hex": NAVY, "share": 0.75}, {"hex": MADDER, "share": 0.25}]


def test_transparent_pixels_are_ignored():
    assert measure_colors(build_striped_image(NAVY, "#ff000000")) == [{"hex": NAVY, "share": 1}]


def test_fully_transparent_image_has_no_colors():
    assert measure_colors(Image.new("RGBA", (10, 10))) == []


def test_many_colors_reduce_to_five_that_cover_image():
    colors = measure_colors(Image.linear_gradient("L"))

    assert len(colors) == 5
    assert sum(color["share"] for color in colors) == pytest.approx(1, abs=0.005)


@pytest.mark.parametrize(
    ("hex_color", "expected_family"),
    [
        (NAVY, "blue"),
        ("#a6bfd8", "blue"),
        ("#0000ff", "blue"),
        ("#008080", "teal"),
        ("#8f9e82", "green"),
        ("#6b7030", "green"),
        (MADDER, "red"),
        ("#ff0000", "red"),
        ("#b05f42", "orange"),
        ("#ff8c00", "orange"),
        (GOLD, "yellow"),
        ("#ffff00", "yellow"),
        ("#d6a59b", "pink"),
        ("#ff69b4", "pink"),
        ("#4a294f", "purple"),
        ("#5e412e", "brown"),
        ("#cdb998", "beige"),
        ("#ebe4d6", "white"),
        ("#97999c", "grey"),
        ("#26262a", "black"),
    ],
)
def test_color_is_classified_as_shoppers_name_it(hex_color, expected_family):
    assert classify_color(hex_color) == expected_family


def test_family_adds_shares_of_its_shades():
    shares = {MADDER: 0.4, NAVY: 0.3, "#a6bfd8": 0.3}
    colors = [{"hex": hex_color, "share": share} for hex_color, share in shares.items()]

    assert get_color_family(colors) is ColorFamily.BLUE


@pytest.mark.parametrize(("share", "expected_family"), [(0.35, "blue"), (0.34, "multi")])
def test_family_needs_35_percent(share, expected_family):
    shares = {NAVY: share, MADDER: 0.33, GOLD: 0.67 - share}
    colors = [{"hex": hex_color, "share": share} for hex_color, share in shares.items()]

    assert get_color_family(colors) == expected_family
