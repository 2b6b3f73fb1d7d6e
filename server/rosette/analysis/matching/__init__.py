"""Ranks catalog types by what was read. It has no rule for any particular country."""
