"""Reads one line with both recognizer heads."""

from rosette.analysis.geometry import warp_quad
from rosette.analysis.images import Pixels, Points
from rosette.analysis.reading.ctc import NumeralDecoder, decode_greedy
from rosette.analysis.reading.lines import Line
from rosette.analysis.reading.recognizer import Quality, Recognizer
from rosette.analysis.reading.script_head import ScriptHead
from rosette.catalog.text import get_digit_script

MAX_NUMERAL_FRAME_COUNT = 48
SCRIPT_HEAD_FACTOR = 0.7


class LineReader:
    def __init__(self, thread_count: int, quality: Quality) -> None:
        self._recognizer = Recognizer(thread_count, quality)
        self._script_head = ScriptHead(thread_count)
        self._stock_numerals = NumeralDecoder(self._recognizer.symbols)
        symbols = self._script_head.symbols
        self._script_numerals = {
            script: NumeralDecoder(symbols, script)
            for script in sorted(
                {get_digit_script(symbol) for symbol in symbols if symbol.isdecimal()}
            )
        }

    def read_line(self, pixels: Pixels, corners: Points, *, is_window: bool = False) -> Line:
        stock, features = self._recognizer.run_line(warp_quad(pixels, corners))
        other = self._script_head.run_features(features)
        readings = (
            decode_greedy(stock, self._recognizer.symbols),
            self._script_head.decode_reading(other),
        )
        if len(stock) > MAX_NUMERAL_FRAME_COUNT:
            return Line(corners, readings, is_window=is_window)
        numerals = {
            script: decoder.decode_numerals(other)
            for script, decoder in self._script_numerals.items()
        }
        # The second head has seen outlined digits that the stock head misses, but is less exact.
        western = {digits: p**2 * SCRIPT_HEAD_FACTOR for digits, p in numerals[""].items()}
        for digits, probability in self._stock_numerals.decode_numerals(stock).items():
            western[digits] = max(western.get(digits, 0), probability)
        # A Western 20 also resembles the 20 of other scripts, and must not count twice.
        numerals = {
            script: {digits: p for digits, p in found.items() if western.get(digits, 0) < 0.8}
            for script, found in numerals.items()
        }
        numerals[""] = western
        return Line(
            corners, readings, {s: found for s, found in numerals.items() if found}, is_window
        )
