from kargha.cart.pricing import DISCOUNT_TIERS
from kargha.catalog.categories import list_category_tiles
from kargha.catalog.lookup import get_published_rug
from kargha.catalog.shop import get_shop_settings
from kargha.core.routing import create_blueprint
from kargha.storefront.home import build_home
from kargha.storefront.rug_detail import build_rug_detail
from kargha.storefront.schemas import (
    CategoryList,
    Home,
    RugDetail,
    RugPath,
    Shop,
    ShopDiscountTier,
    ShopPolicy,
    SimilarRugs,
)
from kargha.storefront.similar import find_similar_rugs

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
