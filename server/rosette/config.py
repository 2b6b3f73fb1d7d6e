"""Settings, read from the environment and from `server/.env`."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any

from dotenv import load_dotenv

SERVER_DIRECTORY = Path(__file__).parent.parent
MIN_SECRET_LENGTH = 32
REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}

DEFAULT_SETTINGS: dict[str, str | None] = {
    "SECRET_KEY": None,
    "DATABASE_URL": "postgresql:///rosette_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_NAMESPACE": "rosette",
    "STORAGE_URL": str(SERVER_DIRECTORY / "instance" / "images"),
    "PROXY_COUNT": "0",
    "LOG_LEVEL": "INFO",
    "ANALYSIS_THREAD_COUNT": "1",
    "FX_FEED_URL": None,
    "CHECKOUT_URL": None,
    "MANAGE_PLAN_URL": None,
    "BILLING_EVENT_SECRET": None,
    "PLAN_CURRENCY": "USD",
    "MONTHLY_PRICE": "6.99",
    "ANNUAL_PRICE": "39.99",
    "MAIL_SERVER": None,
    "MAIL_PORT": "587",
    "MAIL_USERNAME": None,
    "MAIL_PASSWORD": None,
    "MAIL_DEFAULT_SENDER": None,
    "ACCOUNT_RATE_LIMIT": "20/hour",
    "UPLOAD_RATE_LIMIT": "60/minute;600/day",
    "REANALYSIS_RATE_LIMIT": "10/minute;100/day",
    "CODE_RATE_LIMIT": "5/hour;10/day",
    "EXPORT_RATE_LIMIT": "20/hour",
}
NUMERIC_SETTINGS = {
    "PROXY_COUNT": int,
    "ANALYSIS_THREAD_COUNT": int,
    "MAIL_PORT": int,
    "MONTHLY_PRICE": float,
    "ANNUAL_PRICE": float,
}


def load_config(overrides: dict[str, Any]) -> dict[str, Any]:
    """Return the Flask configuration. `overrides` take precedence over the environment."""
    load_dotenv(SERVER_DIRECTORY / ".env")
    settings: dict[str, Any] = {
        name: os.environ.get(name) or default for name, default in DEFAULT_SETTINGS.items()
    }
    settings |= overrides
    for name, parse_number in NUMERIC_SETTINGS.items():
        try:
            settings[name] = parse_number(settings[name])
        except ValueError:
            raise SystemExit(f"{name} must be a number, got {settings[name]!r}") from None
    return _derive_library_config(settings) | settings


def require_secret_key(config: dict[str, Any]) -> None:
    if len(config["SECRET_KEY"] or "") < MIN_SECRET_LENGTH:
        raise SystemExit(f"SECRET_KEY must be set to at least {MIN_SECRET_LENGTH} characters")


def _derive_library_config(settings: dict[str, Any]) -> dict[str, Any]:
    return {
        "SQLALCHEMY_DATABASE_URI": settings["DATABASE_URL"].replace(
            "postgres://", "postgresql://", 1
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
        },
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=365),
        "MAX_CONTENT_LENGTH": 9 * 2**20,
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_TIMEOUTS),
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_KEY_PREFIX": settings["REDIS_NAMESPACE"],
    }
