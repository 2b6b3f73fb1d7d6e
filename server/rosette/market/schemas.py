from datetime import date, timedelta
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from rosette.clock import get_today
from rosette.market.models import Money
from rosette.market.rates import load_snapshot
from rosette.schemas import RequestSchema, ResponseSchema, describe_field

MIN_PRICE = 0.01
MAX_AMOUNT = 1e12
EARLIEST_DATE = date(1900, 1, 1)


def create_currency_field(**options: Any) -> fields.String:
    metadata = describe_field("An ISO 4217 code from /fx.")
    return fields.String(validate=_require_known_currency, metadata=metadata, **options)


def require_past_date(value: date) -> None:
    # The user's local date may be one day ahead of UTC.
    if not EARLIEST_DATE <= value <= get_today() + timedelta(days=1):
        raise ValidationError(f"Must be between {EARLIEST_DATE} and today.")


def _require_known_currency(code: str) -> None:
    if code not in load_snapshot():
        raise ValidationError("Is not a currency code with an exchange rate.")


def _require_price(price: Money) -> None:
    if price.amount < MIN_PRICE:
        raise ValidationError(f"The amount must be at least {MIN_PRICE}.")


class MoneySchema(RequestSchema):
    amount = fields.Float(required=True, validate=validate.Range(0, MAX_AMOUNT))
    currency = create_currency_field(required=True)

    @post_load
    def create_money(self, data: dict[str, Any], **_options: Any) -> Money:
        return Money(**data)


class SaleRequestSchema(RequestSchema):
    title = fields.String(required=True, validate=validate.Length(1, 200))
    price = fields.Nested(MoneySchema, required=True, validate=_require_price)
    sold_date = fields.Date(required=True, validate=require_past_date)
    source_name = fields.String(required=True, validate=validate.Length(1, 100))
    url = fields.URL(
        schemes={"http", "https"}, load_default=None, validate=validate.Length(max=2000)
    )


class FxRateSchema(ResponseSchema):
    currency = fields.String()
    per_usd = fields.Float()
    as_of = fields.Date()
    name = fields.String()
    symbol = fields.String()
    minor_units = fields.Integer()


class FxRatesSchema(ResponseSchema):
    rates = fields.List(fields.Nested(FxRateSchema))
