"""The production API: `gunicorn rosette.wsgi:app`."""

from rosette.app import create_app
from rosette.catalog import get_catalog
from rosette.config import require_secret_key
from rosette.logs import configure_json_logging

app = create_app()
require_secret_key(app.config)
configure_json_logging(app.config["LOG_LEVEL"])
get_catalog()  # Loaded now, so that no request waits for it.
