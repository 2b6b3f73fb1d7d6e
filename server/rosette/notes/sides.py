"""The images of each photographed side, and where the serials are on them."""

from collections.abc import Sequence
from dataclasses import dataclass

from rosette.analysis.findings import Box, Findings
from rosette.catalog import get_catalog
from rosette.catalog.entries import Side
from rosette.images.models import ImageKind, StoredImage
from rosette.scans.models import Scan

WHOLE_IMAGE = Box(0, 0, 1, 1)
USUAL_SERIAL_COPY_COUNT = 2


@dataclass(frozen=True)
class NoteSide:
    side: Side
    image: StoredImage
    original: StoredImage
    thumbnail: StoredImage
    serial_boxes: Sequence[Box]
    cover_boxes: Sequence[Box]
    is_serial_located: bool


def list_sides(scan: Scan, findings: Findings | None) -> list[NoteSide]:
    images = {(image.side, image.kind): image for image in scan.images}
    serial_copies = findings.serial_copies if findings else ()
    cover_boxes = {side.side: side.cover_boxes for side in findings.sides} if findings else {}
    return [
        NoteSide(
            side=original.side,
            image=images.get((original.side, ImageKind.RECTIFIED), original),
            original=original,
            thumbnail=images[original.side, ImageKind.THUMBNAIL],
            serial_boxes=[copy.box for copy in serial_copies if copy.side == original.side],
            # In a photo that was never analyzed, the serial may be anywhere.
            cover_boxes=cover_boxes.get(original.side, [WHOLE_IMAGE]),
            is_serial_located=findings is not None and _is_serial_located(findings, original.side),
        )
        for original in scan.list_images(ImageKind.ORIGINAL)
    ]


def _is_serial_located(findings: Findings, side: Side) -> bool:
    """Either the matched type says where its serials are, or all their copies were found."""
    note_type = get_catalog().types.get(findings.identification.type_id or "")
    serial_format = note_type.serial if note_type else None
    if serial_format and (serial_format.side != side or serial_format.regions):
        return True
    expected_count = (serial_format and serial_format.copies) or USUAL_SERIAL_COPY_COUNT
    return sum(copy.side == side for copy in findings.serial_copies) >= expected_count
