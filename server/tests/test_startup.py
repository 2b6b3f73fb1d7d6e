"""The entry points, each in a fresh interpreter whose services are unreachable."""

import os
import subprocess
import sys

import pytest

from dev.processes import LOOPBACK_HOST, find_free_port
from rosette.config import SERVER_DIRECTORY, load_config


def run_python(*arguments, **settings):
    closed_address = f"{LOOPBACK_HOST}:{find_free_port()}"
    unreachable_services = {
        "DATABASE_URL": f"postgresql://{closed_address}/rosette",
        "REDIS_URL": f"redis://{closed_address}/0",
        "SECRET_KEY": "",
    }
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | unreachable_services | settings,
        capture_output=True,
        text=True,
        check=False,
    )


@pytest.mark.parametrize("module", ["rosette.wsgi", "rosette.worker"])
def test_production_entry_refuses_to_start_without_a_secret(module):
    result = run_python("-c", f"import {module}")

    assert result.returncode == 1
    assert result.stderr.startswith("SECRET_KEY must be set")


def test_api_loads_neither_the_analysis_libraries_nor_development_code():
    script = "import sys, rosette.wsgi; print({'cv2', 'onnxruntime', 'dev'} & set(sys.modules))"

    assert run_python("-c", script, SECRET_KEY="k" * 32).stdout == "set()\n"


def test_command_line_needs_no_service_or_secret():
    assert run_python("-m", "flask", "openapi", "print").stdout.startswith("{")


def test_unreachable_database_gives_one_line_that_names_the_setting():
    (line,) = run_python("-m", "dev", "prepare").stderr.splitlines()

    assert "DATABASE_URL" in line


def test_postgres_scheme_is_accepted():
    config = load_config({"DATABASE_URL": "postgres://host/rosette"})

    assert config["SQLALCHEMY_DATABASE_URI"] == "postgresql://host/rosette"


def test_malformed_number_names_its_setting():
    with pytest.raises(SystemExit, match="PROXY_COUNT must be a number, got 'two'"):
        load_config({"PROXY_COUNT": "two"})
