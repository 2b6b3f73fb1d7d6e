"""The second recognizer head, for scripts that the stock head lacks."""

import re
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import onnx

from rosette.analysis.images import Floats
from rosette.analysis.reading.ctc import decode_greedy
from rosette.analysis.reading.lines import Reading
from rosette.analysis.reading.runtime import create_session
from rosette.catalog.text import fold_look_alikes, get_script

MODEL_DIRECTORY = Path(__file__).parent.parent / "models"
RIGHT_TO_LEFT_SCRIPTS = ("ARABIC", "HEBREW")
_RUN_PATTERN = re.compile(r"\d+|.")


class ScriptHead:
    def __init__(self, thread_count: int = 1) -> None:
        self._session = create_session(
            onnx.load(MODEL_DIRECTORY / "script_head.onnx"), thread_count
        )
        self._input_name = self._session.get_inputs()[0].name
        symbol_file = MODEL_DIRECTORY / "script_head_symbols.txt"
        self.symbols = ["", *symbol_file.read_text(encoding="utf-8").splitlines()]
        symbol_scripts = [_classify_symbol(symbol) for symbol in self.symbols]
        self._scripts = sorted(set(symbol_scripts) - {""})
        self._script_masks = np.array(
            [[own == script for own in symbol_scripts] for script in self._scripts], np.float32
        )
        self._common_mask = np.array([own == "" for own in symbol_scripts], np.float32)
        self._look_alikes = {
            "CYRILLIC": _pair_look_alikes(self.symbols, "CYRILLIC", "GREEK"),
            "GREEK": _pair_look_alikes(self.symbols, "GREEK", "CYRILLIC"),
        }

    def run_features(self, features: Floats) -> Floats:
        """Return the probabilities [frames, symbols]."""
        probabilities: Floats = np.exp(self._session.run(None, {self._input_name: features})[0][0])
        return probabilities

    def decode_reading(self, probabilities: Floats) -> Reading:
        """Decode within the likeliest script, because a free decoding mixes their digits."""
        index = int(np.argmax(self._script_masks @ probabilities.sum(axis=0)))
        allowed = probabilities * (self._script_masks[index] + self._common_mask)
        script = self._scripts[index]
        if script in self._look_alikes:
            own_indexes, other_indexes = self._look_alikes[script]
            allowed[:, own_indexes] += probabilities[:, other_indexes]
        visual = decode_greedy(allowed, self.symbols)
        if script not in RIGHT_TO_LEFT_SCRIPTS or not any(map(str.isalpha, visual.text)):
            return Reading(visual.text, visual.confidences, script)
        # Numbers run left to right inside right-to-left text.
        runs = reversed(list(_RUN_PATTERN.finditer(visual.text)))
        order = [position for run in runs for position in range(*run.span())]
        text = "".join(visual.text[position] for position in order)
        return Reading(text, tuple(visual.confidences[position] for position in order), script)


def _pair_look_alikes(
    symbols: Sequence[str], script: str, other_script: str
) -> tuple[list[int], list[int]]:
    """Return the indexes of the letters that look alike: engravers often draw Л as the Greek Λ."""
    own, other = (
        {
            fold_look_alikes(s): index
            for index, s in enumerate(symbols)
            if _classify_symbol(s) == name
        }
        for name in (script, other_script)
    )
    shapes = sorted(own.keys() & other.keys())
    return [own[shape] for shape in shapes], [other[shape] for shape in shapes]


def _classify_symbol(symbol: str) -> str:
    """Return the symbol's script, or "" for the blank, Western digits and punctuation."""
    if symbol.isascii():
        return "LATIN" if symbol.isalpha() else ""
    return get_script(symbol)
