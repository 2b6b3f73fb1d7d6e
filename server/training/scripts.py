"""The scripts that the head learns, as declared in scripts.yaml."""

from functools import cache
from pathlib import Path

import msgspec

SCRIPTS_PATH = Path(__file__).with_name("scripts.yaml")


class Script(msgspec.Struct, frozen=True, kw_only=True, forbid_unknown_fields=True):
    """A writing system and the material to render it from.

    `weight` is its relative share of the lines. `fonts` and `held_out_fonts` are glob patterns of
    file names; a file that matches `held_out_fonts` is used only for evaluation. The first of
    `digits` is the default. `has_shaping` forbids drawing the letters one by one.
    """

    name: str
    weight: float
    digits: tuple[str, ...]
    fonts: tuple[str, ...]
    held_out_fonts: tuple[str, ...]
    letters: str = ""
    serial_letters: str = ""
    languages: tuple[str, ...] = ()
    dictionaries: tuple[str, ...] = ()
    vocabulary: str = ""
    number_share: float = 1.0
    is_right_to_left: bool = False
    has_shaping: bool = False


@cache
def load_scripts() -> tuple[Script, ...]:
    return msgspec.yaml.decode(SCRIPTS_PATH.read_bytes(), type=tuple[Script, ...])
