"""Plans, entitlements and the daily scan quota."""
