"""The one-time codes that prove ownership of an email address."""

import hmac
from datetime import timedelta

from flask import current_app

from rosette.accounts.models import RecoveryChallenge

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


def derive_code(challenge: RecoveryChallenge) -> str:
    """Derive the code from the secret key, so that neither database nor broker holds it."""
    secret_key = current_app.config["SECRET_KEY"].encode()
    digest = hmac.digest(secret_key, f"recovery-code:{challenge.id}".encode(), "sha256")
    return str(int.from_bytes(digest) % 10**CODE_LENGTH).zfill(CODE_LENGTH)
