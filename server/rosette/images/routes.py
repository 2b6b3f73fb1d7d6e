from flask import Response
from flask_jwt_extended import jwt_required
from sqlalchemy import select

from rosette.accounts.auth import get_user
from rosette.api import Blueprint
from rosette.errors import NotFoundError
from rosette.extensions import db
from rosette.images.models import StoredImage
from rosette.scans.models import Scan
from rosette.storage import get_storage

blueprint = Blueprint("images", __name__)


@blueprint.route("/images/<id:key>")
@jwt_required()
@blueprint.file_response("image/jpeg")
def get_image(key: str) -> Response:
    """Download one of the user's images."""
    query = select(StoredImage.key).filter_by(key=key).join(Scan).filter_by(user_id=get_user().id)
    if db.session.scalar(query) is None:
        raise NotFoundError("Image", key)
    try:
        data = get_storage().read(key)
    except FileNotFoundError:
        raise NotFoundError("Image", key) from None
    # The app has its own cache, which it clears on sign-out; an HTTP cache would outlive that.
    return Response(data, mimetype="image/jpeg", headers={"Cache-Control": "no-store"})
