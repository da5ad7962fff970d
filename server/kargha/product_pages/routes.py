"""The web page that a shared link opens on a device without the app."""

from http import HTTPStatus

from flask import Blueprint, Response, render_template

from kargha.cart.pricing import DISCOUNT_TIERS
from kargha.catalog.lookup import get_published_rug
from kargha.catalog.sizes import format_size_cm, format_size_feet
from kargha.core.errors import NotFoundError
from kargha.core.money import format_dollars
from kargha.core.settings import get_settings
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url
from kargha.storefront.home import list_new_rugs
from kargha.storefront.rug_detail import build_rug_detail
from kargha.storefront.similar import find_similar_rugs

SUGGESTION_COUNT = 4
CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' {}"

blueprint = Blueprint("product_pages", __name__, template_folder="templates")


@blueprint.get("/products/<slug>")
def get_product_page(slug: str) -> Response:
    if not slug.isprintable():
        raise NotFoundError(f"slug {slug!r} contains a control character")
    rug = get_published_rug(slug)
    return render_page(
        "product.html" if rug.active else "retired.html",
        HTTPStatus.OK if rug.active else HTTPStatus.GONE,
        rug=build_rug_detail(rug),
        share_image_url=build_image_url(str(rug.image_key), Rendition.SHARE),
        suggestions=find_similar_rugs(rug)[:SUGGESTION_COUNT],
        discount_tiers=DISCOUNT_TIERS,
    )


@blueprint.errorhandler(NotFoundError)
def handle_unknown_rug(_error: NotFoundError) -> Response:
    suggestions = list_new_rugs()[:SUGGESTION_COUNT]
    return render_page("not_found.html", HTTPStatus.NOT_FOUND, suggestions=suggestions)


def render_page(template_name: str, status: HTTPStatus, **context: object) -> Response:
    settings = get_settings()
    html = render_template(
        f"product_pages/{template_name}",
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
        format_price=format_price,
        format_size_cm=format_size_cm,
        format_size_feet=format_size_feet,
        **context,
    )
    policy = CONTENT_SECURITY_POLICY.format(settings.public_url)
    return Response(html, status, {"Content-Security-Policy": policy})


def format_price(amount_cents: int) -> str:
    return format_dollars(amount_cents).removesuffix(".00")
