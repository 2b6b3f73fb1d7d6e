"""The development worker."""

from dev.app import create_development_app
from rosette.analysis.pipeline import Analyzer
from rosette.catalog import get_catalog
from rosette.task_queue import celery
from rosette.worker_setup import configure_worker

__all__ = ["celery"]

THREAD_COUNT = 2

configure_worker(
    create_development_app(), __name__, lambda: Analyzer(get_catalog(), thread_count=THREAD_COUNT)
)
