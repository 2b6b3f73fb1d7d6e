"""Uploaded scans and their way through the analysis."""
