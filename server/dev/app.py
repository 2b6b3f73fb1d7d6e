"""The application with development settings and routes."""

import logging
from typing import Any

from flask import Flask
from flask_mail import Message, email_dispatched

from dev import routes
from rosette.app import create_app

logger = logging.getLogger(__name__)

DEVELOPMENT_CONFIG = {
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "RATELIMIT_ENABLED": False,
    "MAIL_SERVER": "localhost",
    "MAIL_DEFAULT_SENDER": "rosette@example.com",
    "MAIL_SUPPRESS_SEND": True,
}


def create_development_app(config_overrides: dict[str, Any] | None = None) -> Flask:
    app = create_app(DEVELOPMENT_CONFIG | (config_overrides or {}))
    app.register_blueprint(routes.blueprint)
    email_dispatched.connect(_log_mail, app)
    return app


def _log_mail(_app: Flask, message: Message) -> None:
    logger.warning("Mail to %s: %s\n%s", message.recipients[0], message.subject, message.body)
