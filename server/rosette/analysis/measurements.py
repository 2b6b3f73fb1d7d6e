"""Condition and photo quality of one side, as stored with the findings."""

from msgspec import Struct

MIN_CLEAR_RESOLUTION = 500
MIN_CLEAR_SHARPNESS = 0.25
MIN_CLEAR_BRIGHTNESS = 0.35


class SideMeasurements(Struct, frozen=True, kw_only=True):
    """Null means that the photo does not show the property.

    `resolution` is the note's long edge in photo pixels. `sharpness` and `brightness` (of the
    paper) run from 0 to 1. `color_spread` is the variation of hue and saturation in CIELAB units,
    and near 0 for a monochrome image under any light. `soiling` is the stained share of the bare
    paper. `corner_loss` and `edge_loss` are the depth of missing paper, and `margins` the blank
    top and bottom margins, all in fractions of the short edge.
    """

    resolution: int | None = None
    sharpness: float | None = None
    brightness: float | None = None
    color_spread: float | None = None
    fold_count: int | None = None
    soiling: float | None = None
    corner_loss: float | None = None
    edge_loss: float | None = None
    margins: tuple[float, float] | None = None

    @property
    def is_clear(self) -> bool:
        """Whether the photo is good enough for a discrepancy to be blamed on the note."""
        return (
            (self.resolution or 0) >= MIN_CLEAR_RESOLUTION
            and (self.sharpness or 0) >= MIN_CLEAR_SHARPNESS
            and (self.brightness or 0) >= MIN_CLEAR_BRIGHTNESS
        )
