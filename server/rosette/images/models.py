from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from rosette.catalog.entries import Side
from rosette.database import Base, JsonObject


class ImageKind(StrEnum):
    ORIGINAL = "original"
    RECTIFIED = "rectified"
    THUMBNAIL = "thumbnail"
    ADDED = "added"
    """A photo added to an existing note. It becomes an original when its analysis succeeds."""


class StoredImage(Base):
    """One immutable file. Its row is written before the file and deleted after it.

    A row without `scan_id` is garbage, unless `reserved_until` says that an upload in progress
    may still attach it. So no crash and no cascading delete leaves a file without a row.
    """

    __tablename__ = "images"

    key: Mapped[str] = mapped_column(primary_key=True)
    scan_id: Mapped[str | None] = mapped_column(
        ForeignKey("scans.id", ondelete="SET NULL"), index=True
    )
    reserved_until: Mapped[datetime | None]
    side: Mapped[Side] = mapped_column(Text)
    kind: Mapped[ImageKind]
    width: Mapped[int]
    height: Mapped[int]
    guide_frame: Mapped[JsonObject | None]
