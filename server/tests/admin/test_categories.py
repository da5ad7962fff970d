from kargha.catalog.categories import list_all_categories
from tests.factories.catalog import create_category, create_rug
from tests.support.back_office import get_page_text


def test_category_id_comes_from_its_name(staff):
    staff.post("/admin/categories/add", {"name": "Art Deco", "sort_order": 1})

    assert [category.id for category in list_all_categories()] == ["art-deco"]


def test_duplicate_name_is_refused(staff):
    create_category("floral")

    response = staff.post("/admin/categories/add", {"name": "FLORAL", "sort_order": 1})

    assert "Another category has this name" in get_page_text(response)


def test_related_categories_can_be_chosen(staff):
    create_category("oriental")
    floral = create_category("floral")
    fields = {"name": "Floral", "sort_order": 1, "related_category_ids": ["oriental"]}

    staff.post("/admin/categories/edit/floral", fields)

    assert floral.related_category_ids == ["oriental"]


def test_tile_image_can_be_removed(staff):
    floral = create_category("floral", hero_image_key="tile")
    fields = {"name": "Floral", "sort_order": 1, "should_remove_hero_image": "y"}

    staff.post("/admin/categories/edit/floral", fields)

    assert floral.hero_image_key is None


def test_category_with_rugs_cannot_be_deleted(staff):
    create_category("oriental")
    create_rug(style_category_ids=["oriental"])

    staff.post("/admin/categories/delete/oriental")

    assert len(list_all_categories()) == 1


def test_deleted_category_is_no_longer_related(staff):
    create_category("oriental")
    floral = create_category("floral", related_category_ids=["oriental"])

    staff.post("/admin/categories/delete/oriental")

    assert floral.related_category_ids == []
