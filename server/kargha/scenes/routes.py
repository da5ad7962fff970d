from kargha.catalog.lookup import get_published_rug
from kargha.catalog.schemas import RugPath
from kargha.core.routing import create_blueprint
from kargha.scenes.pictures import list_sample_rooms
from kargha.scenes.reel import prepare_reel
from kargha.scenes.schemas import Reel, VariantSceneList, VariantScenesPath

blueprint = create_blueprint("scenes", __name__)


@blueprint.get("/rugs/<rugId>/reel")
def get_reel(path: RugPath) -> Reel:
    """The rug's clips. Asking starts the rendering of those whose `videoUrl` is null."""
    return Reel.from_items(prepare_reel(get_published_rug(path.rug_id)))


@blueprint.get("/variants/<variantId>/scenes")
def list_variant_scenes(path: VariantScenesPath) -> VariantSceneList:
    """The sample rooms, each with a picture of the variant at exact size."""
    return VariantSceneList.from_items(list_sample_rooms(path.variant_id))
