"""Display names of denominations."""

from rosette.catalog.entries import Currency

_SCALE_NAMES = ((10**12, "Trillion"), (10**9, "Billion"))


def format_denomination(face_value: float, currency: Currency) -> str:
    """Return, for example, "1 Dollar", "10,000 Yen" or "100 Trillion Dollars"."""
    unit = currency.unit if face_value == 1 else currency.plural
    for scale, scale_name in _SCALE_NAMES:
        if face_value >= scale:
            return f"{face_value / scale:,.15g} {scale_name} {unit}"
    return f"{face_value:,.15g} {unit}"
