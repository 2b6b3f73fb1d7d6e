from flask_jwt_extended import jwt_required

from rosette.api import Blueprint
from rosette.market.rates import Rate, list_rates
from rosette.market.schemas import FxRatesSchema

blueprint = Blueprint("fx", __name__)


@blueprint.route("/fx")
@jwt_required()
@blueprint.response(200, FxRatesSchema)
def get_fx_rates() -> dict[str, list[Rate]]:
    """Get the latest rate of every currency, each with its own date."""
    return {"rates": list_rates()}
