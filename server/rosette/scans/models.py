from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosette.catalog.entries import SIDES
from rosette.clock import get_now
from rosette.database import Base, OwnerId, Timestamp
from rosette.images.models import ImageKind, StoredImage

if TYPE_CHECKING:
    from rosette.notes.models import Note


class ScanStatus(StrEnum):
    QUEUED = "queued"
    ANALYZING = "analyzing"
    DONE = "done"
    FAILED = "failed"


class ScanErrorCode(StrEnum):
    NOT_BANKNOTE = "not_banknote"
    UNREADABLE_PHOTO = "unreadable_photo"
    UNIDENTIFIED = "unidentified"
    ANALYSIS_ERROR = "analysis_error"


class Scan(Base):
    """The photos of one note and the state of their latest analysis.

    `charged_on` is the UTC date to refund if the pending analysis fails. It is null for a free
    re-analysis and once the scan has ended.
    """

    __tablename__ = "scans"
    __table_args__ = (
        Index(
            "ix_scans_unfinished", "status_changed_at", postgresql_where=text("status <> 'done'")
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId]
    status: Mapped[ScanStatus] = mapped_column(default=ScanStatus.QUEUED)
    status_changed_at: Mapped[Timestamp]
    error_code: Mapped[ScanErrorCode | None]
    is_reanalysis: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    charged_on: Mapped[date | None]
    created_at: Mapped[Timestamp]

    images: Mapped[list[StoredImage]] = relationship(viewonly=True)
    note: Mapped["Note | None"] = relationship(viewonly=True)

    @property
    def is_pending(self) -> bool:
        return self.status in (ScanStatus.QUEUED, ScanStatus.ANALYZING)

    @property
    def completed_at(self) -> datetime | None:
        return None if self.is_pending else self.status_changed_at

    @property
    def thumbnail(self) -> StoredImage | None:
        return next(iter(self.list_images(ImageKind.THUMBNAIL)), None)

    def list_images(self, *kinds: ImageKind) -> list[StoredImage]:
        """Return the images of these kinds, front first."""
        images = (image for image in self.images if image.kind in kinds)
        return sorted(images, key=lambda image: SIDES.index(image.side))

    def set_status(self, status: ScanStatus, error_code: ScanErrorCode | None = None) -> None:
        self.status = status
        self.error_code = error_code
        self.status_changed_at = get_now()
