from marshmallow import fields

from rosette.database import ID_PATTERN
from rosette.images.schemas import ImageSchema, create_guide_frame_field, create_photo_field
from rosette.scans.models import ScanErrorCode, ScanStatus
from rosette.schemas import (
    RequestSchema,
    ResponseSchema,
    create_enum_field,
    describe_field,
    match_pattern,
)


class ScanUploadSchema(RequestSchema):
    id = fields.String(
        required=True,
        validate=match_pattern(ID_PATTERN),
        metadata=describe_field("A nanoid made by the client. Sending it again is a free replay."),
    )
    front = create_photo_field(required=True)
    back = create_photo_field()
    front_guide_frame = create_guide_frame_field()
    back_guide_frame = create_guide_frame_field()


class BackUploadSchema(RequestSchema):
    back = create_photo_field(required=True)
    back_guide_frame = create_guide_frame_field()


class ScanSchema(ResponseSchema):
    id = fields.String()
    status = create_enum_field(ScanStatus)
    error_code = create_enum_field(ScanErrorCode, allow_none=True)
    note_id = fields.String(attribute="note.id", dump_default=None, allow_none=True)
    is_reanalysis = fields.Boolean(
        metadata=describe_field("True when the latest analysis was of an existing note.")
    )
    thumbnail = fields.Nested(ImageSchema, allow_none=True)
    created_at = fields.DateTime()
    completed_at = fields.DateTime(allow_none=True)
