"""The health check for load balancers."""

from flask import current_app
from marshmallow import fields
from redis import Redis, RedisError
from sqlalchemy import select

from rosette.api import Blueprint
from rosette.config import REDIS_TIMEOUTS
from rosette.extensions import db
from rosette.schemas import ResponseSchema, describe_field

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    is_queue_reachable = fields.Boolean(
        metadata=describe_field("While false, scans are accepted and analyzed once Redis returns.")
    )


@blueprint.route("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def check_health() -> dict[str, bool]:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"is_queue_reachable": _ping_redis()}


def _ping_redis() -> bool:
    try:
        with Redis.from_url(current_app.config["REDIS_URL"], **REDIS_TIMEOUTS) as client:
            return bool(client.ping())
    except RedisError:
        return False
