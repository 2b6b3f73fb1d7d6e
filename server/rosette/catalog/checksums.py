"""Check digits of serial numbers."""

from typing import Literal


def has_valid_checksum(name: Literal["euro"], serial: str) -> bool:
    return _CHECKS[name](serial)


def _has_valid_euro_checksum(serial: str) -> bool:
    """With each letter replaced by its ASCII code, a euro serial is divisible by 9."""
    total = sum(int(character) if character.isdecimal() else ord(character) for character in serial)
    return total % 9 == 0


_CHECKS = {"euro": _has_valid_euro_checksum}
