"""The input and the output of a photo check."""

from dataclasses import dataclass

from rosette.analysis.assessment.identity import Identity, get_shared_value
from rosette.analysis.findings import SerialCopy, SideFindings
from rosette.analysis.report import CheckOutcome
from rosette.catalog.entries import SerialFormat

CheckResult = tuple[CheckOutcome, str]
"""An outcome, and the sentence that tells the owner about it."""


@dataclass(frozen=True, kw_only=True)
class Evidence:
    """`serial_copies` is empty once the owner has corrected the serial, which overrules them."""

    identity: Identity
    sides: tuple[SideFindings, ...]
    sides_agree: bool | None
    serial_copies: tuple[SerialCopy, ...]
    is_serial_corrected: bool

    @property
    def serial_format(self) -> SerialFormat | None:
        return self.identity.note_type.serial if self.identity.note_type else None

    @property
    def expects_serial_copies(self) -> bool:
        """Whether the type prints its serial more than once."""
        return self.serial_format is not None and (self.serial_format.copies or 1) >= 2

    @property
    def unanimous_serial(self) -> str | None:
        """The text of the serial's copies if there are several and all read the same."""
        texts = [copy.text.upper() for copy in self.serial_copies]
        return get_shared_value(texts) if len(texts) >= 2 else None

    @property
    def matched_sides(self) -> tuple[SideFindings, ...]:
        """The sides, unless their inscriptions and colors were compared with another type."""
        return self.sides if self.identity.is_matched_type else ()

    @property
    def clear_sides(self) -> list[SideFindings]:
        return [side for side in self.sides if side.measurements.is_clear]
