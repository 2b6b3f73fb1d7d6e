from typing import get_args

from marshmallow import fields, validate

from rosette.catalog.entries import Color
from rosette.schemas import (
    PageQuerySchema,
    PageSchema,
    ResponseSchema,
    YearRangeSchema,
    describe_field,
)


class CatalogSearchSchema(PageQuerySchema):
    query = fields.String(required=True, validate=validate.Length(max=100))


class CatalogTypeSchema(ResponseSchema):
    id = fields.String()
    country = fields.String()
    country_code = fields.String(allow_none=True)
    issuer = fields.String()
    denomination = fields.String()
    series = fields.String()
    years = fields.Nested(YearRangeSchema)
    colors = fields.List(
        fields.String(validate=validate.OneOf(get_args(Color))),
        metadata=describe_field("Of the front."),
    )
    front_subject = fields.String(allow_none=True)
    back_subject = fields.String(allow_none=True)
    pick_number = fields.String(allow_none=True, metadata=describe_field("Null for free users."))


class CatalogTypePageSchema(PageSchema):
    items = fields.List(fields.Nested(CatalogTypeSchema))


class CatalogCurrencySchema(ResponseSchema):
    unit = fields.String()
    plural = fields.String()
    code = fields.String(allow_none=True)


class CatalogCountrySchema(ResponseSchema):
    country = fields.String()
    country_code = fields.String(allow_none=True)
    currencies = fields.List(fields.Nested(CatalogCurrencySchema))
