"""The report of a note, and its row in lists."""

from marshmallow import fields

from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import Category, CheckOutcome, FancySerial, Verdict
from rosette.catalog.entries import CheckMethod, Grade, Rarity, Tender
from rosette.catalog_api.schemas import CatalogTypeSchema
from rosette.images.schemas import BoxSchema, ImageSchema
from rosette.market.pricing import Trend
from rosette.market.schemas import MoneySchema
from rosette.notes.locking import LockedSection
from rosette.notes.models import NoteValueBasis
from rosette.notes.request_schemas import CertificateSchema, CorrectionsSchema, TraitsSchema
from rosette.scans.schemas import ScanSchema
from rosette.schemas import (
    ResponseSchema,
    TupleSchema,
    YearRangeSchema,
    create_enum_field,
    create_side_field,
    describe_field,
)


class ValueRangeSchema(ResponseSchema):
    low_usd = fields.Float()
    high_usd = fields.Float()
    basis = create_enum_field(NoteValueBasis)
    exact = fields.Nested(
        MoneySchema,
        allow_none=True,
        metadata=describe_field(
            "The value in its own currency, when it is face or the owner's figure."
        ),
    )


class NoteValueSchema(ValueRangeSchema):
    explanation = fields.String(
        allow_none=True, metadata=describe_field("For `face` and `estimate`.")
    )
    as_of = fields.Date(
        allow_none=True, metadata=describe_field("Of the estimate or the latest sale.")
    )
    sale_count = fields.Integer(allow_none=True, metadata=describe_field("For `sales`."))


class NoteHeadingFields(ResponseSchema):
    country = fields.String()
    country_code = fields.String(allow_none=True)
    denomination = fields.String()
    year = fields.Integer(allow_none=True)
    type_years = fields.Nested(
        YearRangeSchema, allow_none=True, metadata=describe_field("Shown when `year` is null.")
    )
    traits = fields.Nested(TraitsSchema)
    match_level = create_enum_field(
        MatchLevel,
        allow_none=True,
        metadata=describe_field("Null when the owner identified the note."),
    )


class NoteSummarySchema(NoteHeadingFields):
    id = fields.String()
    scan_id = fields.String()
    category = create_enum_field(Category)
    value = fields.Nested(ValueRangeSchema, allow_none=True)
    thumbnail = fields.Nested(ImageSchema)
    created_at = fields.DateTime()


class NoteSideSchema(ResponseSchema):
    side = create_side_field()
    image = fields.Nested(
        ImageSchema,
        metadata=describe_field("The rectified image, or the original if there is none."),
    )
    original = fields.Nested(ImageSchema)
    thumbnail = fields.Nested(ImageSchema)
    serial_boxes = fields.List(fields.Nested(BoxSchema), metadata=describe_field("On `image`."))
    cover_boxes = fields.List(
        fields.Nested(BoxSchema),
        metadata=describe_field("Every place on `image` that may hold a serial."),
    )
    is_serial_located = fields.Boolean(
        metadata=describe_field("Whether `coverBoxes` are known to hold every serial on this side.")
    )


class ExplainedFactSchema(ResponseSchema):
    name = fields.String()
    description = fields.String()


class SecurityFeatureSchema(ExplainedFactSchema):
    id = fields.String()


class SizeSchema(TupleSchema):
    w = fields.Float(metadata=describe_field("The long edge."))
    h = fields.Float()


class PointSchema(TupleSchema):
    x = fields.Float()
    y = fields.Float()


class SerialLetterSchema(ResponseSchema):
    letter = fields.String()
    label = fields.String()
    meaning = fields.String()


class GradeRangeSchema(ResponseSchema):
    low = create_enum_field(Grade)
    high = create_enum_field(Grade)
    explanation = fields.String()


class PhotoCheckSchema(ResponseSchema):
    id = fields.String()
    outcome = create_enum_field(CheckOutcome)
    summary = fields.String()


class ChecklistItemSchema(ResponseSchema):
    id = fields.String(attribute="feature.id")
    name = fields.String(attribute="feature.name")
    method = create_enum_field(CheckMethod, attribute="feature.method")
    check = fields.String(attribute="feature.check", metadata=describe_field("How to check it."))
    is_key = fields.Boolean(attribute="feature.is_key")
    side = create_side_field(attribute="feature.side", allow_none=True)
    position = fields.Nested(PointSchema, attribute="feature.position", allow_none=True)
    is_seen = fields.Boolean(allow_none=True)


class AuthenticitySchema(ResponseSchema):
    score = fields.Integer(allow_none=True)
    verdict = create_enum_field(Verdict)
    photo_checks = fields.List(
        fields.Nested(PhotoCheckSchema),
        metadata=describe_field("Only the failed ones while locked."),
    )
    checklist = fields.List(fields.Nested(ChecklistItemSchema))


class SoldListingSchema(ResponseSchema):
    id = fields.String()
    title = fields.String()
    price = fields.Nested(MoneySchema)
    price_usd = fields.Float()
    sold_date = fields.Date()
    source_name = fields.String()
    url = fields.String(allow_none=True)
    is_own = fields.Boolean(metadata=describe_field("Recorded by the owner, who may remove it."))


class NoteSchema(NoteHeadingFields):
    """Dumps the result of `build_note_view`."""

    id = fields.String(attribute="note.id")
    scan = fields.Nested(
        ScanSchema,
        attribute="note.scan",
        metadata=describe_field("The state of the latest analysis."),
    )
    created_at = fields.DateTime(attribute="note.created_at")
    updated_at = fields.DateTime(attribute="note.updated_at")
    category = create_enum_field(Category, attribute="note.category")
    category_overridden = fields.Boolean()
    analysis_uses_scan = fields.Boolean(
        metadata=describe_field("Whether Analyze again and Add back use one of today's scans.")
    )
    locked_sections = fields.List(
        create_enum_field(LockedSection),
        metadata=describe_field("Their values are null or left out."),
    )
    sides = fields.List(
        fields.Nested(NoteSideSchema), metadata=describe_field("One or two, front first.")
    )
    sides_agree = fields.Boolean(allow_none=True)

    catalog_type_id = fields.String(attribute="type_id", allow_none=True)
    alternatives = fields.List(fields.Nested(CatalogTypeSchema))
    issuer = fields.String(allow_none=True)
    face_value = fields.Float(allow_none=True)
    currency_code = fields.String(allow_none=True)
    series = fields.String(allow_none=True)
    pick_number = fields.String(
        allow_none=True, metadata=describe_field('Without the "P-" prefix.')
    )
    signatures = fields.List(fields.String())
    printer = fields.Nested(ExplainedFactSchema, allow_none=True)
    material = fields.Nested(ExplainedFactSchema, allow_none=True)
    size_mm = fields.Nested(SizeSchema, allow_none=True)
    front_subject = fields.String(allow_none=True)
    back_subject = fields.String(allow_none=True)
    security_features = fields.List(fields.Nested(SecurityFeatureSchema))
    tender = create_enum_field(Tender, allow_none=True)
    history = fields.String(allow_none=True)

    serial = fields.String(allow_none=True, metadata=describe_field("No spaces; `*` for a star."))
    formatted_serial = fields.String(allow_none=True)
    serial_letters = fields.List(fields.Nested(SerialLetterSchema))
    fancy_serials = fields.List(create_enum_field(FancySerial))
    is_specimen = fields.Boolean()
    duplicate_note_ids = fields.List(
        fields.String(), metadata=describe_field("The user's other notes with the same serial.")
    )

    grade = fields.Nested(GradeRangeSchema, allow_none=True)
    rarity = create_enum_field(Rarity, allow_none=True)
    value = fields.Nested(NoteValueSchema, allow_none=True)
    trend = create_enum_field(
        Trend, allow_none=True, metadata=describe_field("Null with too few sales.")
    )
    sold_listings = fields.List(fields.Nested(SoldListingSchema))
    authenticity = fields.Nested(AuthenticitySchema)

    user_notes = fields.String(attribute="note.user_notes")
    corrections = fields.Nested(CorrectionsSchema, attribute="note.corrections")
    own_value = fields.Nested(MoneySchema, attribute="note.own_value", allow_none=True)
    certificate = fields.Nested(CertificateSchema, attribute="note.certificate", allow_none=True)
    price_paid = fields.Nested(MoneySchema, attribute="note.price_paid", allow_none=True)
    acquired_on = fields.Date(attribute="note.acquired_on", allow_none=True)
    storage_location = fields.String(attribute="note.storage_location")
