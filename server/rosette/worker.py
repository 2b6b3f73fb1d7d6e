"""The production worker and scheduler: `celery -A rosette.worker worker`, and `beat`."""

from celery.signals import setup_logging

from rosette.analysis.pipeline import Analyzer
from rosette.app import create_app
from rosette.catalog import get_catalog
from rosette.config import require_secret_key
from rosette.logs import configure_json_logging
from rosette.task_queue import celery
from rosette.worker_setup import configure_worker

__all__ = ["celery"]

flask_app = create_app()
require_secret_key(flask_app.config)
configure_worker(
    flask_app,
    __name__,
    lambda: Analyzer(get_catalog(), thread_count=flask_app.config["ANALYSIS_THREAD_COUNT"]),
)


@setup_logging.connect
def configure_logging(**_signal_arguments: object) -> None:
    configure_json_logging(flask_app.config["LOG_LEVEL"])
