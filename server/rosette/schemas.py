"""Base schemas, and the fields that several resources share."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Generic, TypeVar

from marshmallow import Schema, ValidationError, fields, validate

from rosette.catalog.entries import SIDES
from rosette.errors import ErrorCode

T = TypeVar("T")

# PostgreSQL stores neither NUL nor, as UTF-8, an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def create_enum_field(enum: type[StrEnum], **options: Any) -> fields.Enum[Any]:
    return fields.Enum(enum, by_value=fields.String, **options)


def create_side_field(**options: Any) -> fields.String:
    return fields.String(validate=validate.OneOf(SIDES), **options)


def describe_field(description: str) -> dict[str, str]:
    """Return the `metadata` that documents a field in the OpenAPI file."""
    return {"description": description}


def match_pattern(pattern: str) -> validate.Regexp:
    """Return a full-match validator. The lookahead stops `$` from allowing a final newline."""
    return validate.Regexp(rf"^{pattern}$(?!\n)", error="Must match {regex}.")


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield each dotted field name of a nested `ValidationError.messages` with its messages."""
    if isinstance(messages, dict):
        for name, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(name)))
    else:
        yield ".".join(path), messages


def _reject_unstorable_text(text: str) -> None:
    if UNSTORABLE_CHARACTERS.search(text):
        raise ValidationError("Must not contain NUL or unpaired surrogates.")


class RequestSchema(Schema):
    """Reads camelCase keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_name)
        if isinstance(field_obj, fields.String):
            field_obj.validators = [*field_obj.validators, _reject_unstorable_text]


class ResponseSchema(Schema):
    """Writes camelCase keys. Every key is always present; an unknown value is null."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_name)
        field_obj.required = True


class ApiErrorSchema(ResponseSchema):
    code = create_enum_field(ErrorCode)
    message = fields.String(
        metadata=describe_field("For developers; the app maps `code` to its text.")
    )
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    retry_at = fields.DateTime(allow_none=True, metadata=describe_field("Set with status 429."))


@dataclass(frozen=True)
class Page(Generic[T]):
    items: list[T]
    page: int
    page_size: int
    total_count: int

    @property
    def next_page(self) -> int | None:
        return self.page + 1 if self.page * self.page_size < self.total_count else None


class PageQuerySchema(RequestSchema):
    page = fields.Integer(load_default=1, validate=validate.Range(1, 100_000))
    page_size = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class PageSchema(ResponseSchema):
    page = fields.Integer()
    next_page = fields.Integer(allow_none=True)
    total_count = fields.Integer()


class TupleSchema(ResponseSchema):
    """Dumps a tuple whose items are in the order of the declared fields."""

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        return obj[list(self.fields).index(attr)]


class YearRangeSchema(TupleSchema):
    first = fields.Integer()
    last = fields.Integer(allow_none=True, metadata=describe_field("Null while still issued."))
