from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

from rosette.analysis.findings import Box
from rosette.schemas import ResponseSchema, describe_field


class ImageSchema(ResponseSchema):
    key = fields.String(
        metadata=describe_field("Fetch it from /images/{key}; the content never changes.")
    )
    width = fields.Integer()
    height = fields.Integer()


class BoxSchema(ResponseSchema):
    """A rectangle in fractions of the image's width and height."""

    x = fields.Float()
    y = fields.Float()
    w = fields.Float()
    h = fields.Float()


def create_photo_field(**options: Any) -> Any:
    metadata = describe_field("JPEG, at most 2400 px on the long edge and at most 4 MB.")
    return Upload(validate=_require_file_part, metadata=metadata, **options)


def create_guide_frame_field() -> fields.String:
    metadata = describe_field("Where the camera asked for the note: `x,y,w,h`, each from 0 to 1.")
    return fields.String(post_load=_parse_guide_frame, metadata=metadata)


def _require_file_part(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise ValidationError("Must be a file part with a file name.")


def _parse_guide_frame(text: str) -> Any:
    error = ValidationError("Must be x,y,w,h, each from 0 to 1, with w and h above 0.")
    try:
        x, y, w, h = map(float, text.split(","))
    except ValueError:
        raise error from None
    if not (0 <= x < 1 and 0 <= y < 1 and 0 < w <= 1 and 0 < h <= 1):
        raise error
    return Box(x, y, w, h)
