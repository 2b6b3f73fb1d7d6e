from collections.abc import Sequence
from typing import Any

from flask_jwt_extended import jwt_required

from rosette.accounts.auth import get_user, limit_per_user
from rosette.analysis.report import Corrections
from rosette.api import Blueprint
from rosette.notes.request_schemas import NoteIdentitySchema
from rosette.notes.schemas import NoteSchema
from rosette.notes.views import build_note_view
from rosette.scans import service
from rosette.scans.models import Scan
from rosette.scans.schemas import BackUploadSchema, ScanSchema, ScanUploadSchema

blueprint = Blueprint("scans", __name__)


@blueprint.route("/scans", methods=["POST"])
@jwt_required()
@limit_per_user("UPLOAD_RATE_LIMIT")
@blueprint.arguments(ScanUploadSchema, location="files")
@blueprint.response(202, ScanSchema)
def create_scan(parts: dict[str, Any]) -> Scan:
    """Upload one or two photos for analysis, which uses one scan of today's quota."""
    return service.submit_scan(get_user(), parts["id"], _list_uploads(parts))


@blueprint.route("/scans")
@jwt_required()
@blueprint.response(200, ScanSchema(many=True))
def list_scans() -> Sequence[Scan]:
    """List the newest 200 pending and failed scans that have no note."""
    return service.list_unfinished_scans(get_user())


@blueprint.route("/scans/<id:scan_id>")
@jwt_required()
@blueprint.response(200, ScanSchema)
def get_scan(scan_id: str) -> Scan:
    """Get the state of a scan."""
    return service.get_scan(get_user(), scan_id)


@blueprint.route("/scans/<id:scan_id>", methods=["DELETE"])
@jwt_required()
@blueprint.response(204)
def discard_scan(scan_id: str) -> None:
    """Delete a scan that has no note, with its images."""
    service.discard_scan(get_user(), scan_id)


@blueprint.route("/scans/<id:scan_id>/retry", methods=["POST"])
@jwt_required()
@limit_per_user("UPLOAD_RATE_LIMIT")
@blueprint.response(202, ScanSchema)
def retry_scan(scan_id: str) -> Scan:
    """Analyze a failed scan again, which uses one scan of today's quota."""
    return service.retry_scan(get_user(), scan_id)


@blueprint.route("/scans/<id:scan_id>/note", methods=["POST"])
@jwt_required()
@blueprint.arguments(NoteIdentitySchema, as_kwargs=True)
@blueprint.response(201, NoteSchema)
def file_scan(scan_id: str, **identity: Any) -> dict[str, Any]:
    """File a failed scan as a catalog type or a manual entry. It is free."""
    note = service.file_scan(get_user(), scan_id, Corrections(**identity))
    return build_note_view(get_user(), note)


@blueprint.route("/notes/<id:note_id>/analysis", methods=["POST"])
@jwt_required()
@limit_per_user("REANALYSIS_RATE_LIMIT")
@blueprint.response(202, ScanSchema)
def reanalyze_note(note_id: str) -> Scan:
    """Analyze a note's photos again. A failure leaves the note unchanged.

    It uses one scan of today's quota only if no analysis of the note has succeeded.
    """
    return service.reanalyze_note(get_user(), note_id)


@blueprint.route("/notes/<id:note_id>/back", methods=["POST"])
@jwt_required()
@limit_per_user("REANALYSIS_RATE_LIMIT")
@blueprint.arguments(BackUploadSchema, location="files")
@blueprint.response(202, ScanSchema)
def add_note_back(parts: dict[str, Any], note_id: str) -> Scan:
    """Add the missing side and analyze both. A failure drops the new photo.

    It uses one scan of today's quota only if no analysis of the note has succeeded.
    """
    (upload,) = _list_uploads(parts)
    return service.add_missing_side(get_user(), note_id, upload)


def _list_uploads(parts: dict[str, Any]) -> list[service.PhotoUpload]:
    return [
        service.PhotoUpload(name, parts[name].stream, parts.get(f"{name}_guide_frame"))
        for name in ("front", "back")
        if name in parts
    ]
