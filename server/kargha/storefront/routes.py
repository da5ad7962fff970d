import gzip
from http import HTTPStatus

from flask import Response, request

from kargha.cart.pricing import DISCOUNT_TIERS
from kargha.catalog.categories import list_category_tiles
from kargha.catalog.lookup import get_published_rug
from kargha.catalog.schemas import RugPath
from kargha.catalog.shop import get_shop_settings
from kargha.core.routing import create_blueprint
from kargha.media.store import get_media_store
from kargha.storefront.catalog_index import build_index_json, compute_index_etag
from kargha.storefront.home import build_home
from kargha.storefront.rug_detail import build_rug_detail
from kargha.storefront.schemas import (
    CatalogIndex,
    CategoryList,
    Home,
    RugDetail,
    Shop,
    ShopDiscountTier,
    ShopPolicy,
    SimilarRugs,
)
from kargha.storefront.similar import find_similar_rugs

INDEX_GZIP_LEVEL = 6

blueprint = create_blueprint("storefront", __name__)


@blueprint.get("/home")
def get_home() -> Home:
    return build_home()


@blueprint.get("/shop")
def get_shop() -> Shop:
    policy = ShopPolicy.model_validate(get_shop_settings())
    tiers = [ShopDiscountTier.model_validate(tier) for tier in DISCOUNT_TIERS]
    return Shop(**dict(policy), discount_tiers=tiers)


@blueprint.get("/categories")
def list_categories() -> CategoryList:
    return CategoryList.from_items(list_category_tiles())


@blueprint.get("/rugs/<rugId>")
def get_rug(path: RugPath) -> RugDetail:
    return build_rug_detail(get_published_rug(path.rug_id))


@blueprint.get("/rugs/<rugId>/similar")
def list_similar_rugs(path: RugPath) -> SimilarRugs:
    return SimilarRugs.from_items(find_similar_rugs(get_published_rug(path.rug_id)))


@blueprint.get(
    "/catalog/index", responses={HTTPStatus.OK: CatalogIndex, HTTPStatus.NOT_MODIFIED: None}
)
def get_catalog_index() -> Response:
    """Every rug for sale. Send the ETag back as If-None-Match to get 304 while it is unchanged."""
    # Computed before the body, so that a concurrent edit can only cause an extra download.
    etag = compute_index_etag()
    if request.if_none_match.contains_weak(etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = _build_compressed_response(build_index_json())
    # A weak ETag is valid for every content encoding.
    response.set_etag(etag, weak=True)
    response.cache_control.no_cache = True
    return response


def _build_compressed_response(json_body: bytes) -> Response:
    """Flask-Compress would compress megabytes on the event loop, stalling every other request."""
    response = Response(json_body, mimetype="application/json")
    if request.accept_encodings["gzip"]:
        response.data = get_media_store().run_in_executor(
            gzip.compress, json_body, INDEX_GZIP_LEVEL
        )
        response.content_encoding = "gzip"
    return response
