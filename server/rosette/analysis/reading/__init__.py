"""Finds and reads lines of text."""
