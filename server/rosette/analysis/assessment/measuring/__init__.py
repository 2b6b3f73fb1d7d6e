"""Measures the condition of a note and the quality of its photo."""

from rosette.analysis.assessment.measuring.side import measure_side

__all__ = ["measure_side"]
