from collections.abc import Iterator
from typing import Any

from flask import Response, stream_with_context
from flask_jwt_extended import jwt_required

from rosette.accounts.auth import get_user, limit_per_user
from rosette.album import export, listing, statistics
from rosette.album.schemas import (
    AlbumFacetsSchema,
    AlbumSchema,
    FacetQuerySchema,
    InsightsSchema,
    NotePageSchema,
    NoteQuerySchema,
)
from rosette.analysis.report import Category
from rosette.api import Blueprint
from rosette.billing.entitlements import has_premium
from rosette.clock import get_today

blueprint = Blueprint("album", __name__)


@blueprint.route("/notes")
@jwt_required()
@blueprint.arguments(NoteQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotePageSchema)
def list_notes(
    sort: listing.NoteSort, page: int, page_size: int, **filters: Any
) -> listing.NotePage:
    """List a page of notes, with the count and value of all that pass the filter."""
    return listing.list_notes(get_user(), listing.NoteFilter(**filters), sort, page, page_size)


@blueprint.route("/album")
@jwt_required()
@blueprint.response(200, AlbumSchema)
def get_album() -> dict[str, Any]:
    """Get the totals of the album and of each category."""
    return statistics.get_album_totals(get_user())


@blueprint.route("/album/facets")
@jwt_required()
@blueprint.arguments(FacetQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AlbumFacetsSchema)
def get_album_facets(category: Category | None = None) -> dict[str, Any]:
    """Get the countries and decades by which the notes can be filtered."""
    return statistics.get_facets(get_user(), category)


@blueprint.route("/album/insights")
@jwt_required()
@blueprint.response(200, InsightsSchema)
def get_insights() -> dict[str, Any]:
    """Get the album's breakdowns, its most valuable notes, and paid against estimated."""
    return statistics.get_insights(get_user())


@blueprint.route("/album/export.csv")
@jwt_required()
@limit_per_user("EXPORT_RATE_LIMIT")
@blueprint.file_response("text/csv")
def export_csv() -> Response:
    """Download all notes as CSV."""
    chunks = export.stream_csv(get_user().id, is_premium=has_premium(get_user()))
    return _send_download(chunks, "text/csv", "csv")


@blueprint.route("/album/export.zip")
@jwt_required()
@limit_per_user("EXPORT_RATE_LIMIT")
@blueprint.file_response("application/zip")
def export_archive() -> Response:
    """Download the CSV file and all photos as a ZIP archive."""
    chunks = export.stream_archive(get_user().id, is_premium=has_premium(get_user()))
    return _send_download(chunks, "application/zip", "zip")


def _send_download(chunks: Iterator[bytes], mimetype: str, extension: str) -> Response:
    response = Response(stream_with_context(chunks), mimetype=mimetype)
    file_name = f"rosette-{get_today()}.{extension}"
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    response.cache_control.no_store = True
    return response
