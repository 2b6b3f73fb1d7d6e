"""Condition and photo quality of one side, as stored with the findings."""

from msgspec import Struct


class SideMeasurements(Struct, frozen=True, kw_only=True):
    """Null means that the photo does not show the property."""

    sharpness: float | None = None
    brightness: float | None = None
