"""Reads one line with both recognizer heads."""

from rosette.analysis.geometry import warp_quad
from rosette.analysis.images import Pixels, Points
from rosette.analysis.reading.ctc import NumeralDecoder, decode_greedy
from rosette.analysis.reading.lines import Line
from rosette.analysis.reading.recognizer import Recognizer
from rosette.analysis.reading.script_head import ScriptHead

MAX_NUMERAL_FRAME_COUNT = 48


class LineReader:
    def __init__(self, thread_count: int = 1) -> None:
        self._recognizer = Recognizer(thread_count)
        self._script_head = ScriptHead(thread_count)
        self._stock_numerals = NumeralDecoder(self._recognizer.symbols)
        self._script_numerals = NumeralDecoder(self._script_head.symbols)

    def read_line(self, pixels: Pixels, corners: Points, *, is_window: bool = False) -> Line:
        stock, features = self._recognizer.run_line(warp_quad(pixels, corners))
        other = self._script_head.run_features(features)
        readings = (
            decode_greedy(stock, self._recognizer.symbols),
            self._script_head.decode_reading(other),
        )
        numerals: dict[str, float] = {}
        if len(stock) <= MAX_NUMERAL_FRAME_COUNT:
            numerals = self._stock_numerals.decode_numerals(stock)
            for digits, probability in self._script_numerals.decode_numerals(other).items():
                numerals[digits] = max(numerals.get(digits, 0), probability)
        return Line(corners, readings, numerals, is_window)
