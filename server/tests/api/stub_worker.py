"""A real Celery worker whose analysis waits while the file at `PAUSE_FILE` exists."""

import os
from pathlib import Path

from dev.processes import wait_until
from rosette.app import create_app
from rosette.task_queue import celery
from rosette.worker_setup import configure_worker
from tests.api.support import StubAnalyzer

__all__ = ["celery"]


def create_analyzer():
    analyzer = StubAnalyzer()
    analyzer.on_analyze = lambda: wait_until(lambda: not Path(os.environ["PAUSE_FILE"]).exists())
    return analyzer


configure_worker(create_app(), __name__, create_analyzer)
