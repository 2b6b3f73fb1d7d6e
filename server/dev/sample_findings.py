"""Findings such as the analysis gives for a clear photo of a catalog type."""

from random import Random

from rosette.analysis.findings import (
    Box,
    Findings,
    Identification,
    MatchLevel,
    SerialCopy,
    SideFindings,
)
from rosette.analysis.measurements import SideMeasurements
from rosette.catalog import NoteType, get_catalog
from rosette.catalog.checksums import has_valid_checksum
from rosette.catalog.entries import SIDES, Side
from rosette.catalog.masks import parse_mask

DEFAULT_ASPECT_RATIO = 2.2
SERIAL_BOXES = (Box(0.17, 0.25, 0.23, 0.09), Box(0.68, 0.66, 0.23, 0.09))
CLEAR_PHOTO = SideMeasurements(
    resolution=1500,
    sharpness=0.6,
    brightness=0.8,
    color_spread=12,
    fold_count=1,
    soiling=0.01,
    corner_loss=0.004,
    edge_loss=0.002,
)


def create_findings(
    note_type: NoteType,
    *,
    serial: str | None = None,
    match_level: MatchLevel = MatchLevel.STRONG,
    sides: tuple[Side, ...] = SIDES,
) -> Findings:
    serial_format = note_type.serial
    serial_side = serial_format.side if serial_format else "front"
    copy_count = (serial_format and serial_format.copies) or 1
    serial_boxes = SERIAL_BOXES[:copy_count] if serial and serial_side in sides else ()
    return Findings(
        identification=_identify(note_type, match_level),
        sides=tuple(
            _describe_side(note_type, side, serial_boxes if side == serial_side else ())
            for side in sides
        ),
        serial=serial,
        serial_copies=tuple(
            SerialCopy(serial or "", 0.9, serial_side, box) for box in serial_boxes
        ),
        sides_agree=True if len(sides) == len(SIDES) else None,
    )


def generate_serial(note_type: NoteType, random: Random, *, is_star: bool = False) -> str | None:
    serial_format = note_type.serial
    if serial_format is None:
        return None
    masks = (is_star and serial_format.replacement) or serial_format.masks
    prefix = note_type.varieties[-1].serial_prefix or ""
    while True:
        serial = "".join(random.choice(allowed) for allowed in parse_mask(masks[0]).positions)
        serial = prefix + serial[len(prefix) :]
        if not serial_format.checksum or has_valid_checksum(serial_format.checksum, serial):
            return serial


def get_aspect_ratio(note_type: NoteType) -> float:
    return (
        note_type.size_mm[0] / note_type.size_mm[1] if note_type.size_mm else DEFAULT_ASPECT_RATIO
    )


def _identify(note_type: NoteType, match_level: MatchLevel) -> Identification:
    is_partial = match_level is MatchLevel.PARTIAL
    variety = note_type.varieties[-1]
    currencies = note_type.issuer.currencies
    return Identification(
        match_level=match_level,
        issuer_id=note_type.issuer.id,
        face_value=note_type.face_value,
        currency_key=next(key for key, item in currencies.items() if item == note_type.currency),
        type_id=None if is_partial else note_type.id,
        alternative_type_ids=_list_rivals(note_type) if match_level is MatchLevel.LIKELY else (),
        year=variety.year,
        series_name=None if is_partial else variety.name,
    )


def _list_rivals(note_type: NoteType) -> tuple[str, ...]:
    rivals = [
        other
        for other in get_catalog().types.values()
        if other.issuer is note_type.issuer
        and other.face_value == note_type.face_value
        and other is not note_type
    ]
    rivals.sort(key=lambda other: abs(other.years[0] - note_type.years[0]))
    return tuple(other.id for other in rivals[:2])


def _describe_side(note_type: NoteType, side: Side, cover_boxes: tuple[Box, ...]) -> SideFindings:
    return SideFindings(
        side=side,
        lines=(),
        aspect_ratio=get_aspect_ratio(note_type),
        color_shares={},
        color_agreement=0.9,
        found_inscriptions=note_type.get_face(side).text,
        missing_inscriptions=(),
        cover_boxes=cover_boxes,
        measurements=CLEAR_PHOTO,
    )
