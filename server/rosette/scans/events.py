"""Tells a user's open sockets that a scan has finished."""

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError
from sqlalchemy import select

from rosette.accounts.models import DeviceCredential, Session
from rosette.extensions import db, socketio
from rosette.scans.models import Scan
from rosette.scans.schemas import ScanSchema

SCAN_FINISHED_EVENT = "scan_finished"


def authenticate_socket(auth: object = None) -> bool:
    """Put the socket in the room of its session, which receives nothing once it is revoked."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        session = db.session.get(Session, decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException):
        return False
    if session is None:
        return False
    join_room(session.id)
    return True


def publish_scan_finished(scan: Scan) -> None:
    payload = ScanSchema().dump(scan)
    query = select(Session.id).join(DeviceCredential).filter_by(user_id=scan.user_id)
    for session_id in db.session.scalars(query).all():
        socketio.emit(SCAN_FINISHED_EVENT, payload, to=session_id)
