"""The declarative base and the column conventions of all models."""

import secrets
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

from rosette.clock import get_now

ID_PATTERN = r"[A-Za-z0-9_-]{16,32}"


def generate_id() -> str:
    return secrets.token_hex(12)


GeneratedId = Annotated[str, mapped_column(primary_key=True, default=generate_id)]
OwnerId = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]
Timestamp = Annotated[datetime, mapped_column(default=get_now)]
JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        # Values in a text column: a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
