"""Serial masks.

A mask has one token per character: `#` is a digit of any script, `@` a Latin letter, `[A-L]` a
class, and any other character stands for itself. `*` is a star. Spaces group the serial for
display and are not part of it.
"""

import re
import string
from dataclasses import dataclass
from functools import cache

_TOKEN_PATTERN = re.compile(r"\[[^\]]+\]|.")
_RANGE_PATTERN = re.compile(r"(.)-(.)")
_SHORTHANDS = {"#": string.digits, "@": string.ascii_uppercase}


@dataclass(frozen=True)
class SerialMask:
    """The allowed characters per position, and the positions that follow a space."""

    positions: tuple[str, ...]
    group_starts: frozenset[int]

    def matches(self, serial: str) -> bool:
        return len(serial) == len(self.positions) and all(
            character in allowed for character, allowed in zip(serial, self.positions, strict=True)
        )

    def format_serial(self, serial: str) -> str:
        return "".join(
            f" {character}" if index in self.group_starts else character
            for index, character in enumerate(serial)
        )


@cache
def parse_mask(mask: str) -> SerialMask:
    positions: list[str] = []
    group_starts: set[int] = set()
    for token in _TOKEN_PATTERN.findall(mask):
        if token == " ":  # noqa: S105
            group_starts.add(len(positions))
        elif len(token) > 1:
            positions.append(_RANGE_PATTERN.sub(_expand_range, token[1:-1]))
        else:
            positions.append(_SHORTHANDS.get(token, token))
    return SerialMask(tuple(positions), frozenset(group_starts))


def find_matching_mask(masks: tuple[str, ...], serial: str) -> SerialMask | None:
    return next((mask for mask in map(parse_mask, masks) if mask.matches(serial)), None)


def _expand_range(match: re.Match[str]) -> str:
    return "".join(map(chr, range(ord(match[1]), ord(match[2]) + 1)))
