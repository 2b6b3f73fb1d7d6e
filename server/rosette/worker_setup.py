"""What a worker needs beyond the application: the schedule and the analyzer."""

from collections.abc import Callable
from datetime import timedelta
from functools import cache

from celery.signals import beat_init, worker_process_init
from flask import Flask

from rosette.accounts.tasks import delete_expired_credentials
from rosette.images.tasks import purge_images
from rosette.notes.tasks import refresh_exchange_rates, refresh_stale_notes
from rosette.preloading import preload_process
from rosette.scans.processing import PhotoAnalyzer
from rosette.scans.tasks import delete_failed_scans, recover_stale_scans
from rosette.task_queue import celery, enqueue_task

SCHEDULE = {
    recover_stale_scans: timedelta(seconds=15),
    purge_images: timedelta(minutes=5),
    refresh_stale_notes: timedelta(hours=1),
    refresh_exchange_rates: timedelta(hours=1),
    delete_failed_scans: timedelta(hours=1),
    delete_expired_credentials: timedelta(hours=1),
}


def configure_worker(
    app: Flask, entry_module: str, create_analyzer: Callable[[], PhotoAnalyzer]
) -> None:
    """A spawned pool process imports `entry_module` again, and so gets the same application."""
    celery.conf.update(
        include=[entry_module],
        beat_schedule={
            task.name: {
                "task": task.name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for task, interval in SCHEDULE.items()
        },
    )

    get_analyzer = app.extensions["get_analyzer"] = cache(create_analyzer)

    @worker_process_init.connect(weak=False)
    def load_analyzer(**_signal_arguments: object) -> None:
        """Load the models before the first scan arrives."""
        get_analyzer()
        preload_process()


@beat_init.connect
def enqueue_scheduled_tasks(**_signal_arguments: object) -> None:
    """Run each job at start too, so that a new catalog or feed takes effect at once."""
    for task in SCHEDULE:
        enqueue_task(task)
