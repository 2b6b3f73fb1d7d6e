"""The catalog's regions as boxes on the upright note."""

from rosette.analysis.findings import Box
from rosette.catalog.entries import Region, Zone

CORNERS: tuple[Zone, ...] = ("top-left", "top-right", "bottom-left", "bottom-right")
_ZONE_CELLS: dict[Zone, tuple[int, int]] = {
    "top-left": (0, 0), "top": (1, 0), "top-right": (2, 0),
    "left": (0, 1), "center": (1, 1), "right": (2, 1),
    "bottom-left": (0, 2), "bottom": (1, 2), "bottom-right": (2, 2),
}  # fmt: skip
# Heights of the windows tried in a zone, and their distance from the edge, in short edges.
_NUMERAL_WINDOWS = ((0.2, 0.035), (0.3, 0.04))


def get_region_box(region: Region) -> Box:
    if isinstance(region, tuple):
        return Box(*region)
    column, row = _ZONE_CELLS[region]
    return Box(column / 3, row / 3, 1 / 3, 1 / 3)


def list_numeral_boxes(region: Region, digit_count: int, width_per_height: float) -> list[Box]:
    """Return boxes likely to hold the numeral alone. `width_per_height` is the note's."""
    if isinstance(region, tuple):
        return [Box(*region)]
    column, row = _ZONE_CELLS[region]
    x_scale, y_scale = min(1, 1 / width_per_height), min(1, width_per_height)
    boxes = []
    for height, inset in _NUMERAL_WINDOWS:
        w, h = min(0.6, height * (0.55 + 0.42 * digit_count) * x_scale), height * y_scale
        x = (inset * x_scale, (1 - w) / 2, 1 - w - inset * x_scale)[column]
        y = (inset * y_scale, (1 - h) / 2, 1 - h - inset * y_scale)[row]
        boxes.append(Box(x, y, w, h))
    return boxes
