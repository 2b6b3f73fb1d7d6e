from marshmallow import fields, validate

from rosette.album.listing import NoteSort
from rosette.analysis.report import Category
from rosette.notes.request_schemas import YEAR_RANGE
from rosette.notes.schemas import NoteSummarySchema
from rosette.schemas import (
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
    create_enum_field,
    describe_field,
)


class FacetQuerySchema(RequestSchema):
    category = create_enum_field(Category)


class NoteQuerySchema(FacetQuerySchema, PageQuerySchema):
    country = fields.String(metadata=describe_field("A `country` from /album/facets."))
    year_from = fields.Integer(validate=YEAR_RANGE)
    year_to = fields.Integer(validate=YEAR_RANGE)
    search = fields.String(
        validate=validate.Length(max=100),
        metadata=describe_field(
            "Words in the country, denomination, year, serial or the user's text."
        ),
    )
    sort = create_enum_field(NoteSort, load_default=NoteSort.NEWEST)


class NotePageSchema(PageSchema):
    items = fields.List(fields.Nested(NoteSummarySchema))
    total_value_usd = fields.Float(metadata=describe_field("Of all notes that pass the filter."))


class GroupTotalFields(ResponseSchema):
    note_count = fields.Integer()
    value_usd = fields.Float(metadata=describe_field("The sum of the midpoints."))


class CategoryTotalSchema(GroupTotalFields):
    category = create_enum_field(Category)


class CountryTotalSchema(GroupTotalFields):
    country = fields.String()
    country_code = fields.String(allow_none=True)


class DecadeTotalSchema(GroupTotalFields):
    decade = fields.Integer(metadata=describe_field("Its first year, such as 1920."))


class AlbumSchema(ResponseSchema):
    note_count = fields.Integer()
    country_count = fields.Integer()
    total_value_usd = fields.Float()
    categories = fields.List(
        fields.Nested(CategoryTotalSchema), metadata=describe_field("All seven.")
    )


class AlbumFacetsSchema(ResponseSchema):
    countries = fields.List(
        fields.Nested(CountryTotalSchema), metadata=describe_field("Most notes first.")
    )
    decades = fields.List(
        fields.Nested(DecadeTotalSchema), metadata=describe_field("Oldest first.")
    )


class PurchaseTotalSchema(ResponseSchema):
    note_count = fields.Integer(
        metadata=describe_field("Notes with both a price paid and a value.")
    )
    paid_usd = fields.Float()
    estimated_usd = fields.Float()


class InsightsSchema(AlbumFacetsSchema):
    categories = fields.List(fields.Nested(CategoryTotalSchema))
    most_valuable = fields.List(fields.Nested(NoteSummarySchema))
    purchases = fields.Nested(PurchaseTotalSchema)
