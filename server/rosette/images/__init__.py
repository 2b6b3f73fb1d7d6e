"""Validation, storage and delivery of photos."""
