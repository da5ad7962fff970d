import io
from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image
from sqlalchemy import select

from dev.media_store import DemoMediaStore
from dev.seed import reviews, rugs
from dev.seed.image_plan import FEATURED_SPECS
from dev.seed.logins import CUSTOMER_EMAIL, STAFF_EMAIL
from dev.seed.manifest import load_manifest
from dev.seed.payments import register_seeded_payments
from dev.seed.shop import seed_demo_catalog, seed_shop
from kargha.accounts.models import User
from kargha.catalog.enums import ColorFamily, Material, Shape
from kargha.catalog.models import Category, Rug
from kargha.core.database import db
from kargha.orders.enums import OrderStatus
from kargha.reviews.models import Review
from tests.factories.accounts import create_auth_headers

SMALL_RUG_COUNT = 2


@pytest.fixture
def demo_media_store(app, settings, monkeypatch):
    with ThreadPoolExecutor(1) as executor:
        store = DemoMediaStore(settings.media_directory, executor)
        monkeypatch.setitem(app.extensions, "media_store", store)
        yield store


@pytest.fixture
def customer_headers(app, stack):
    seed_demo_catalog(SMALL_RUG_COUNT)
    stack.directory.mkdir(parents=True, exist_ok=True)
    register_seeded_payments(stack)
    return create_auth_headers(db.session.scalar(select(User).filter_by(email=CUSTOMER_EMAIL)))


def list_rows(model):
    return db.session.scalars(select(model)).all()


def fetch_image(client, url):
    with client.get(url) as response:
        return Image.open(io.BytesIO(response.data))


def test_featured_rugs_cover_every_filter_value(app):
    seed_demo_catalog(len(FEATURED_SPECS))

    seeded_rugs = list_rows(Rug)
    category_ids = {category_id for rug in seeded_rugs for category_id in rug.style_category_ids}
    assert category_ids == {category.id for category in list_rows(Category)}
    assert {rug.shape for rug in seeded_rugs} == set(Shape)
    assert {material for rug in seeded_rugs for material in rug.materials} == set(Material)
    assert {rug.color_family for rug in seeded_rugs} == set(ColorFamily)


def test_most_rugs_start_at_89_dollars(app):
    rugs.seed_rugs(60)

    assert sum(rug.from_price_cents == 8900 for rug in list_rows(Rug)) > 30


def test_every_rug_has_four_to_seven_sizes(app):
    rugs.seed_rugs(60)

    assert {len(rug.variants) for rug in list_rows(Rug)} == {4, 5, 6, 7}


def test_rugs_beyond_manifest_are_numbered_editions(app, monkeypatch):
    monkeypatch.setattr(rugs, "load_manifest", lambda: load_manifest()[:1])

    rugs.seed_rugs(2)

    assert {rug.name for rug in list_rows(Rug)} == {"Amer Medallion", "Amer Medallion No. 2"}


def test_reviews_are_labelled_samples_on_delivered_orders(app):
    seed_demo_catalog(SMALL_RUG_COUNT)

    assert {
        (review.author_name, review.order_line.order.status) for review in list_rows(Review)
    } == {(reviews.SAMPLE_AUTHOR_NAME, OrderStatus.DELIVERED)}


def test_customer_has_order_in_every_status(client, customer_headers):
    orders = client.get("/orders", headers=customer_headers).json["items"]

    assert {order["status"] for order in orders} == set(OrderStatus)


def test_customer_has_rug_to_review(client, customer_headers):
    lines = client.get("/reviews/lines", headers=customer_headers).json["items"]

    assert (lines[0]["rugName"], lines[0]["review"]) == ("Amer Medallion", None)


def test_empty_shop_has_only_staff_login(app):
    seed_shop(0)

    assert [(user.email, user.is_staff) for user in list_rows(User)] == [(STAFF_EMAIL, True)]
    assert list_rows(Rug) == []


@pytest.mark.usefixtures("demo_media_store")
def test_texture_is_rendered_on_first_read(client):
    rugs.seed_rugs(1)
    db.session.commit()

    texture = fetch_image(client, client.get("/rugs/amer-medallion").json["textureUrl"])

    assert texture.width / texture.height == pytest.approx(160 / 230, abs=0.005)


@pytest.mark.usefixtures("demo_media_store")
def test_sample_photo_is_rendered_on_first_read(client):
    seed_shop(1)
    review = client.get("/rugs/amer-medallion/reviews?hasPhotos=true").json["items"][0]

    photo = fetch_image(client, review["photos"][0]["url"])

    assert photo.width / photo.height == pytest.approx(4 / 5, abs=0.005)


@pytest.mark.usefixtures("demo_media_store")
def test_unknown_demo_key_returns_404(client):
    assert client.get("/media/images/demo-photo-404-0-x/card.webp").status_code == 404
