"""Reads serial numbers by the format of their series."""
