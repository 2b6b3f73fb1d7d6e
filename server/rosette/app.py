"""The application factory."""

from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from rosette import health
from rosette.accounts import routes as account_routes
from rosette.accounts.commands import accounts_group
from rosette.album import routes as album_routes
from rosette.analysis_commands import identify_images
from rosette.api import create_api
from rosette.billing import routes as billing_routes
from rosette.billing.commands import plans_group
from rosette.catalog_api import routes as catalog_routes
from rosette.catalog_commands import catalog_group
from rosette.config import load_config
from rosette.error_handlers import register_error_handlers
from rosette.extensions import db, jwt, limiter, mail, migrate, socketio
from rosette.images import routes as image_routes
from rosette.logs import init_request_logging
from rosette.market import routes as market_routes
from rosette.market.commands import sales_group
from rosette.notes import routes as note_routes
from rosette.notes.commands import notes_group
from rosette.scans import routes as scan_routes
from rosette.scans.events import authenticate_socket
from rosette.storage import ImageStorage
from rosette.task_queue import init_task_queue

BLUEPRINTS = (
    account_routes.blueprint,
    scan_routes.blueprint,
    album_routes.blueprint,
    note_routes.blueprint,
    image_routes.blueprint,
    catalog_routes.blueprint,
    market_routes.blueprint,
    billing_routes.blueprint,
    health.blueprint,
)
COMMANDS = (accounts_group, catalog_group, identify_images, notes_group, plans_group, sales_group)


def create_app(config_overrides: dict[str, Any] | None = None) -> Flask:
    """Build the application. It opens no connection, so offline commands work without services."""
    app = Flask("rosette", static_folder=None)
    app.config.update(load_config(config_overrides or {}))
    app.extensions["storage"] = ImageStorage(app.config["STORAGE_URL"])

    init_request_logging(app)
    db.init_app(app)
    migrate.init_app(app, db)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_task_queue(app)
    _init_sockets(app)
    if proxy_count := app.config["PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]

    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    for command in COMMANDS:
        app.cli.add_command(command)
    return app


def _init_sockets(app: Flask) -> None:
    # Redis pub/sub ignores the database number, so the channel includes it.
    database_number = app.config["REDIS_URL"].rpartition("/")[2]
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        message_queue=app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_NAMESPACE']}-{database_number}",
        async_mode="threading",
        transports=["websocket"],
        # The token travels in the handshake, so another origin gains nothing from cookies.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", authenticate_socket)
