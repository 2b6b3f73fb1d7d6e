from typing import Any

from flask_jwt_extended import jwt_required

from rosette.accounts.auth import get_user
from rosette.api import Blueprint
from rosette.market.models import Money
from rosette.market.schemas import SaleRequestSchema
from rosette.notes import service
from rosette.notes.request_schemas import NoteUpdateSchema
from rosette.notes.schemas import NoteSchema
from rosette.notes.views import build_note_view

blueprint = Blueprint("notes", __name__, url_prefix="/notes")


@blueprint.route("/<id:note_id>")
@jwt_required()
@blueprint.response(200, NoteSchema)
def get_note(note_id: str) -> dict[str, Any]:
    """Get the report of a note."""
    return build_note_view(get_user(), service.get_note(get_user(), note_id))


@blueprint.route("/<id:note_id>", methods=["PATCH"])
@jwt_required()
@blueprint.arguments(NoteUpdateSchema)
@blueprint.response(200, NoteSchema)
def update_note(changes: dict[str, Any], note_id: str) -> dict[str, Any]:
    """Change the fields that are sent. Value, category and checklist follow."""
    return build_note_view(get_user(), service.update_note(get_user(), note_id, changes))


@blueprint.route("/<id:note_id>", methods=["DELETE"])
@jwt_required()
@blueprint.response(204)
def delete_note(note_id: str) -> None:
    """Delete a note with its scan, images and recorded sales."""
    service.delete_note(get_user(), note_id)


@blueprint.route("/<id:note_id>/sales", methods=["POST"])
@jwt_required()
@blueprint.arguments(SaleRequestSchema, as_kwargs=True)
@blueprint.response(201, NoteSchema)
def add_note_sale(note_id: str, price: Money, **sale_values: Any) -> dict[str, Any]:
    """Record a sale that the owner saw. It affects this note only."""
    note = service.add_own_sale(get_user(), note_id, price, sale_values)
    return build_note_view(get_user(), note)


@blueprint.route("/<id:note_id>/sales/<id:sale_id>", methods=["DELETE"])
@jwt_required()
@blueprint.response(200, NoteSchema)
def remove_note_sale(note_id: str, sale_id: str) -> dict[str, Any]:
    """Remove a sale that the owner recorded."""
    return build_note_view(get_user(), service.remove_own_sale(get_user(), note_id, sale_id))
