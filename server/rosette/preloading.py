"""One-time work that a process does at start, so that no request or scan waits for it."""

import gc

from sqlalchemy.orm import configure_mappers

from rosette.catalog import get_catalog


def preload_process() -> None:
    get_catalog()
    configure_mappers()
    # What is loaded by now lives until exit. Without this, each full garbage collection
    # traverses the whole catalog, which pauses the process for about 0.2 s.
    gc.freeze()
