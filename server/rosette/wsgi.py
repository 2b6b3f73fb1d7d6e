"""The production API: `gunicorn rosette.wsgi:app`."""

from rosette.app import create_app
from rosette.config import require_secret_key
from rosette.logs import configure_json_logging
from rosette.preloading import preload_process

app = create_app()
require_secret_key(app.config)
configure_json_logging(app.config["LOG_LEVEL"])
preload_process()
