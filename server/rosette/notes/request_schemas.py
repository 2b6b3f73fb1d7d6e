"""What an owner may say about a note."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from rosette.analysis.report import Category, ManualEntry, PrintingError, Traits
from rosette.catalog import get_catalog
from rosette.catalog.entries import Grade
from rosette.market.schemas import MoneySchema, require_past_date
from rosette.notes.models import Certificate
from rosette.schemas import RequestSchema, create_enum_field, describe_field, match_pattern

YEAR_RANGE = validate.Range(1600, 2100)


def require_catalog_type(type_id: str) -> None:
    if type_id not in get_catalog().types:
        raise ValidationError("Is not the id of a catalog type.")


def _create_name_field(max_length: int) -> fields.String:
    return fields.String(
        required=True, validate=[validate.Length(1, max_length), validate.Regexp(r"\s*\S")]
    )


class TraitsSchema(RequestSchema):
    star = fields.Boolean(required=True)
    replacement = fields.Boolean(required=True)
    error = create_enum_field(PrintingError, required=True, allow_none=True)

    @post_load
    def create_traits(self, data: dict[str, Any], **_options: Any) -> Traits:
        return Traits(**data)


class ManualEntrySchema(RequestSchema):
    country = _create_name_field(80)
    country_code = fields.String(required=True, allow_none=True, validate=match_pattern("[A-Z]{2}"))
    denomination = _create_name_field(80)
    pick_number = fields.String(
        required=True,
        allow_none=True,
        validate=validate.Length(1, 20),
        metadata=describe_field('Without the "P-" prefix.'),
    )

    @post_load
    def create_entry(self, data: dict[str, Any], **_options: Any) -> ManualEntry:
        return ManualEntry(**data)


class CertificateSchema(RequestSchema):
    company = _create_name_field(60)
    grade = _create_name_field(40)
    number = fields.String(required=True, validate=validate.Length(max=40))

    @post_load
    def create_certificate(self, data: dict[str, Any], **_options: Any) -> Certificate:
        return Certificate(**data)


class IdentityFields(RequestSchema):
    catalog_type_id = fields.String(
        attribute="type_id", allow_none=True, validate=require_catalog_type
    )
    manual_entry = fields.Nested(ManualEntrySchema, allow_none=True)
    year = fields.Integer(allow_none=True, strict=True, validate=YEAR_RANGE)

    @validates_schema
    def reject_two_identities(self, data: dict[str, Any], **_options: Any) -> None:
        if data.get("type_id") and data.get("manual_entry"):
            raise ValidationError("Cannot be combined with catalogTypeId.", "manual_entry")


class NoteIdentitySchema(IdentityFields):
    @validates_schema
    def require_identity(self, data: dict[str, Any], **_options: Any) -> None:
        if not (data.get("type_id") or data.get("manual_entry")):
            raise ValidationError("Required unless manualEntry is given.", "catalog_type_id")


class CorrectionsSchema(IdentityFields):
    serial = fields.String(
        allow_none=True,
        validate=validate.Length(max=30),
        metadata=describe_field("An empty string says that the note has no serial."),
    )
    grade = create_enum_field(Grade, allow_none=True)
    traits = fields.Nested(TraitsSchema, allow_none=True)


class NoteUpdateSchema(RequestSchema):
    category = create_enum_field(
        Category,
        attribute="category_override",
        allow_none=True,
        metadata=describe_field("Null returns to the automatic category."),
    )
    user_notes = fields.String(validate=validate.Length(max=2000))
    corrections = fields.Nested(
        CorrectionsSchema, metadata=describe_field("Merged into the stored ones; null removes one.")
    )
    checklist_answers = fields.Dict(
        keys=fields.String(),
        values=fields.Boolean(allow_none=True),
        metadata=describe_field(
            "By checklist item id: true if seen, false if not there, null to clear."
        ),
    )
    own_value = fields.Nested(MoneySchema, allow_none=True)
    certificate = fields.Nested(CertificateSchema, allow_none=True)
    price_paid = fields.Nested(MoneySchema, allow_none=True)
    acquired_on = fields.Date(allow_none=True, validate=require_past_date)
    storage_location = fields.String(validate=validate.Length(max=200))
