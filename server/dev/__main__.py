"""`python -m dev`: the processes behind `npm run dev`."""

import logging
from importlib import import_module
from tempfile import TemporaryDirectory

import click

from dev.app import create_development_app
from dev.services import prepare_services
from rosette.extensions import socketio
from rosette.preloading import preload_process
from rosette.task_queue import celery


@click.group()
def cli() -> None:
    """Run the server for development."""


@cli.command("prepare")
def prepare_database() -> None:
    """Create and migrate the database, and check that Redis is reachable."""
    prepare_services(create_development_app())


@cli.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=5000, show_default=True)
@click.option("--reload", "uses_reloader", is_flag=True, help="Restart when a source file changes.")
def run_api(host: str, port: int, uses_reloader: bool) -> None:
    """Serve the API with the development routes."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_development_app()
    preload_process()
    socketio.run(app, host, port, use_reloader=uses_reloader, allow_unsafe_werkzeug=True)


@cli.command("worker")
def run_worker() -> None:
    """Run one analysis process and the scheduler."""
    import_module("dev.worker")
    with TemporaryDirectory() as schedule_directory:
        options = ["--concurrency=1", "--beat", f"--schedule={schedule_directory}/schedule"]
        celery.worker_main(["--quiet", "worker", *options, "--without-mingle", "--without-gossip"])


if __name__ == "__main__":
    cli()
