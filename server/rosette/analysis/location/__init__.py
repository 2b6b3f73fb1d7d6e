"""Finds the note in a photo."""
