"""Findings for a clear photo of an ordinary note in a small catalog, with overrides."""

from pathlib import Path

from msgspec.structs import replace

from rosette.analysis.assessment import build_report
from rosette.analysis.findings import (
    Box,
    Findings,
    Identification,
    MatchLevel,
    SerialCopy,
    SideFindings,
    TextLine,
)
from rosette.analysis.measurements import SideMeasurements
from rosette.analysis.report import Corrections
from rosette.catalog.loader import load_catalog

CATALOG = load_catalog(sorted((Path(__file__).parent / "issuers").glob("*.yaml")))
UNITS_PER_USD = {"EUR": 0.8, "DEM": 0.001}
SERIAL = "PF90853557B"
CLEAR_PHOTO = SideMeasurements(
    resolution=1500,
    sharpness=0.6,
    brightness=0.8,
    color_spread=20,
    fold_count=0,
    soiling=0,
    corner_loss=0,
    edge_loss=0,
    margins=(0.05, 0.05),
)
BLURRY_PHOTO = SideMeasurements(resolution=1500, sharpness=0.1, brightness=0.8, color_spread=20)


def make_line(text, confidence=0.99, height=0.05):
    return TextLine(text, confidence, Box(0.1, 0.1, 0.3, height))


def make_copy(text, confidence=0.99, is_inverted=False):
    return SerialCopy(text, confidence, "front", Box(0.1, 0.2, 0.2, 0.05), is_inverted)


def make_measurements(**overrides):
    return replace(CLEAR_PHOTO, **overrides)


def make_side(**overrides):
    side = SideFindings(
        side="front",
        lines=(),
        aspect_ratio=156 / 66,
        color_shares={"green": 0.5},
        color_agreement=0.9,
        found_inscriptions=("RESERVE BANK", "TWENTY DOLLARS"),
        missing_inscriptions=(),
        cover_boxes=(),
        measurements=CLEAR_PHOTO,
    )
    return replace(side, **overrides)


def make_findings(
    type_id="modern-20", serial=SERIAL, copies=None, sides=None, sides_agree=None, **identification
):
    note_type = CATALOG.types[type_id or "modern-20"]
    defaults = {
        "match_level": MatchLevel.STRONG if type_id else MatchLevel.PARTIAL,
        "issuer_id": note_type.issuer.id,
        "face_value": note_type.face_value,
        "type_id": type_id,
    }
    if copies is None:
        copies = [make_copy(serial), make_copy(serial)] if serial else []
    return Findings(
        identification=Identification(**defaults | identification),
        sides=tuple(sides or [make_side()]),
        serial=serial,
        serial_copies=tuple(copies),
        sides_agree=sides_agree,
    )


def make_findings_with_text(*lines, **overrides):
    return make_findings(sides=[make_side(lines=lines)], **overrides)


def make_report(findings, **corrections):
    return build_report(findings, Corrections(**corrections), CATALOG, UNITS_PER_USD)


def get_outcome(report, check_id):
    outcomes = {check.id: check.outcome for check in report.authenticity.photo_checks}
    return outcomes.get(check_id)
