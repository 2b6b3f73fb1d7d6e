"""The development entry point and its sample data. The release does not need this package."""
