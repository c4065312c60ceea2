from brushbook.database.pagination import Page
from brushbook.search import operations, schemas
from brushbook.search.results import Result
from brushbook.sync.edits import Values
from brushbook.web.artist import ArtistBlueprint, get_current_business

blueprint = ArtistBlueprint("search", __name__, url_prefix="/search")


@blueprint.get("")
@blueprint.arguments(schemas.SearchQuerySchema, location="query")
@blueprint.response(200, schemas.SearchResultPageSchema)
def search_records(query: Values) -> Page[Result]:
    return Page(operations.search_records(get_current_business(), query["q"]), next_cursor=None)
