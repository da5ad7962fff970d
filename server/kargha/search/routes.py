from kargha.core.database import use_autocommit
from kargha.core.routing import create_blueprint
from kargha.search.listing import list_rug_page
from kargha.search.schemas import (
    RugListPage,
    RugListQuery,
    SearchQuery,
    SearchResults,
    SuggestionQuery,
    Suggestions,
)
from kargha.search.service import search_catalog
from kargha.search.suggestions import build_suggestions

blueprint = create_blueprint("search", __name__)
blueprint.flask_blueprint.before_request(use_autocommit)


@blueprint.get("/rugs")
def list_rugs(query: RugListQuery) -> RugListPage:
    """List the rugs for sale that pass the filters."""
    return list_rug_page(query)


@blueprint.get("/search")
def search_rugs(query: SearchQuery) -> SearchResults:
    """Search with free text and filters, with facet counts and the interpretation of the text."""
    return search_catalog(query)


@blueprint.get("/search/suggestions")
def list_suggestions(query: SuggestionQuery) -> Suggestions:
    """Complete a partly typed query."""
    return build_suggestions(query.q)
