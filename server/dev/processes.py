"""Runs the server's real processes, for tests and benchmarks."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from http.client import HTTPConnection
from typing import TypeVar

from rosette.config import SERVER_DIRECTORY

T = TypeVar("T")

LOOPBACK_HOST = "127.0.0.1"


def wait_until(get_result: Callable[[], T | None], timeout_seconds: float = 60) -> T:
    """Return the first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} gave no result within {timeout_seconds} s")
        time.sleep(0.05)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as probe:
        return int(probe.getsockname()[1])


@contextmanager
def run_module(arguments: list[str], settings: Mapping[str, str]) -> Iterator[int]:
    """Run `python -m` in a process group, yield the group's id, and kill the group at the end."""
    process = subprocess.Popen(  # noqa: S603
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | settings,
        start_new_session=True,
    )
    try:
        yield process.pid
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_api(settings: Mapping[str, str], process_count: int = 1) -> Iterator[str]:
    """Run the production API on a free port and yield its address."""
    port = find_free_port()
    options = [f"--bind={LOOPBACK_HOST}:{port}", f"--workers={process_count}"]
    with run_module(["gunicorn", *options, "--log-level=warning"], settings):
        wait_until(lambda: _is_healthy(port))
        yield f"http://{LOOPBACK_HOST}:{port}"


@contextmanager
def run_worker(entry_module: str, settings: Mapping[str, str]) -> Iterator[int]:
    node_name = f"{secrets.token_hex(4)}@%h"
    options = [f"--hostname={node_name}", "--concurrency=1", "--without-mingle", "--without-gossip"]
    with run_module(["celery", "-q", "-A", entry_module, "worker", *options], settings) as group_id:
        yield group_id


def _is_healthy(port: int) -> bool:
    connection = HTTPConnection(LOOPBACK_HOST, port, timeout=5)
    try:
        connection.request("GET", "/health")
        return connection.getresponse().status == 200
    except OSError:
        return False
    finally:
        connection.close()
