"""The input and the output of a photo check."""

from dataclasses import dataclass

from rosette.analysis.assessment.identity import Identity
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
    def clear_sides(self) -> list[SideFindings]:
        return [side for side in self.sides if side.measurements.is_clear]
