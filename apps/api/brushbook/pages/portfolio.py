"""The public gallery and its lightbox. Both are plain pages, so they work without JavaScript."""

from flask import render_template, request

from brushbook.errors import NotFoundError
from brushbook.pages.blueprint import PageBlueprint
from brushbook.pages.book.selection import read_empty_selection
from brushbook.portfolio.gallery import PublicItem, list_public_items

blueprint = PageBlueprint("gallery", __name__, url_prefix="/book/<slug>/portfolio")


@blueprint.get("")
def show_gallery(slug: str) -> str:
    selection = read_empty_selection(slug)
    all_items = list_public_items(selection.business)
    category, items = _filter_by_requested_category(all_items)
    return render_template(
        "portfolio/gallery.html",
        business=selection.business,
        selection=selection,
        categories=list(dict.fromkeys(item.category for item in all_items if item.category)),
        category=category,
        items=items,
    )


@blueprint.get("/<token>")
def show_look(slug: str, token: str) -> str:
    selection = read_empty_selection(slug)
    category, items = _filter_by_requested_category(list_public_items(selection.business))
    index = next((index for index, item in enumerate(items) if item.token == token), None)
    if index is None:
        raise NotFoundError("The portfolio item does not exist or is not public")
    return render_template(
        "portfolio/look.html",
        business=selection.business,
        selection=selection,
        category=category,
        items=items,
        index=index,
    )


def _filter_by_requested_category(items: list[PublicItem]) -> tuple[str | None, list[PublicItem]]:
    """Return the category and its items. An unknown category, as in an old link, shows every item."""
    category = request.args.get("category") or None
    matching_items = [item for item in items if item.category == category]
    return (category, matching_items) if matching_items else (None, items)
