"""Removes the Premium values from a free user's report. What the owner entered stays."""

from enum import StrEnum

from msgspec.structs import replace

from rosette.analysis.report import CheckOutcome, Corrections, Report


class LockedSection(StrEnum):
    PICK_NUMBER = "pickNumber"
    GRADE = "grade"
    RARITY = "rarity"
    SOLD_LISTINGS = "soldListings"
    SECURITY_CHECKS = "securityChecks"


def lock_report(report: Report, corrections: Corrections) -> Report:
    authenticity = report.authenticity
    failed_checks = tuple(
        check for check in authenticity.photo_checks if check.outcome is CheckOutcome.FAILED
    )
    return replace(
        report,
        pick_number=corrections.manual_entry.pick_number if corrections.manual_entry else None,
        grade=report.grade if corrections.grade else None,
        rarity=None,
        authenticity=replace(authenticity, photo_checks=failed_checks, checklist=()),
    )


def list_locked_sections(full_report: Report, locked_report: Report) -> list[LockedSection]:
    """Leave out a section whose value is unknown, so that Unlock does not promise one."""
    is_withheld = {
        LockedSection.PICK_NUMBER: full_report.pick_number != locked_report.pick_number,
        LockedSection.GRADE: full_report.grade != locked_report.grade,
        LockedSection.RARITY: full_report.rarity != locked_report.rarity,
        LockedSection.SOLD_LISTINGS: True,
        LockedSection.SECURITY_CHECKS: full_report.authenticity != locked_report.authenticity,
    }
    return [section for section, withheld in is_withheld.items() if withheld]
