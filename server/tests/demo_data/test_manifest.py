import pytest

from dev.rug_images.designs import DESIGN_FACTORIES
from dev.seed.build_manifest import build_manifest_entry
from dev.seed.design_profiles import DESIGN_PROFILES
from dev.seed.image_plan import plan_images
from dev.seed.manifest import load_manifest
from dev.seed.names import generate_names
from kargha.catalog.colors import get_color_family
from kargha.core.pagination import DEFAULT_PAGE_SIZE


def test_manifest_matches_image_plan():
    assert [entry.spec for entry in load_manifest()] == plan_images()


def test_manifest_families_match_current_classification():
    for entry in load_manifest():
        assert get_color_family(entry.colors) == entry.color_family, entry.spec


def test_every_design_has_profile():
    assert DESIGN_PROFILES.keys() == DESIGN_FACTORIES.keys()


@pytest.mark.parametrize("design_name", DESIGN_FACTORIES)
def test_design_renders_colors_that_manifest_records(design_name):
    entry = next(entry for entry in load_manifest() if entry.spec.design_name == design_name)

    rendered_entry = build_manifest_entry(entry.spec)

    assert rendered_entry.color_family == entry.color_family
    assert rendered_entry.body_box == entry.body_box


def test_no_two_rugs_share_design_and_palette():
    pairs = {(entry.spec.design_name, entry.spec.palette_name) for entry in load_manifest()}

    assert len(pairs) == len(load_manifest())


def test_first_page_repeats_no_design():
    design_names = {entry.spec.design_name for entry in load_manifest()[:DEFAULT_PAGE_SIZE]}

    assert len(design_names) == DEFAULT_PAGE_SIZE


def test_names_are_distinct():
    names = set(generate_names(entry.spec.design_name for entry in load_manifest()))

    assert len(names) == len(load_manifest())
