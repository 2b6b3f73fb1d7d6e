from typing import Any

from flask_jwt_extended import jwt_required

from rosette.accounts.auth import get_user
from rosette.api import Blueprint
from rosette.billing.entitlements import has_premium
from rosette.catalog import get_catalog
from rosette.catalog.search import search_catalog
from rosette.catalog_api.schemas import (
    CatalogCountrySchema,
    CatalogSearchSchema,
    CatalogTypePageSchema,
)
from rosette.catalog_api.views import build_type_view, list_countries
from rosette.schemas import Page

blueprint = Blueprint("catalog", __name__, url_prefix="/catalog")


@blueprint.route("/types")
@jwt_required()
@blueprint.arguments(CatalogSearchSchema, location="query", as_kwargs=True)
@blueprint.response(200, CatalogTypePageSchema)
def search_catalog_types(query: str, page: int, page_size: int) -> Page[dict[str, Any]]:
    """Search the catalog, best match first. Pick numbers match for Premium users only."""
    is_premium = has_premium(get_user())
    note_types = search_catalog(get_catalog(), query, include_pick_numbers=is_premium)
    page_types = note_types[(page - 1) * page_size : page * page_size]
    items = [build_type_view(note_type, is_premium=is_premium) for note_type in page_types]
    return Page(items, page, page_size, total_count=len(note_types))


@blueprint.route("/countries")
@jwt_required()
@blueprint.response(200, CatalogCountrySchema(many=True))
def list_catalog_countries() -> list[dict[str, Any]]:
    """List the catalog's countries with their currencies, for a manual entry."""
    return list_countries()
