"""Trains the recognizer's second head on rendered text. See docs/scripts.md."""
