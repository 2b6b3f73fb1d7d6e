"""The HTTP interface of the catalog."""
