from datetime import timedelta

from flask import current_app
from sqlalchemy import delete

from rosette.accounts.codes import CODE_LIFETIME, derive_code
from rosette.accounts.models import RecoveryChallenge, Session
from rosette.clock import get_now
from rosette.extensions import db
from rosette.mailer import send_mail
from rosette.task_queue import celery

CODE_MAIL_BODY = """\
Your Rosette code is {code}

Enter it in the app within {minutes} minutes. Never share it: it opens your album.

If you didn't ask for a code, you can ignore this email.
"""


@celery.task(autoretry_for=(OSError,), retry_backoff=5, max_retries=4)
def send_recovery_code(challenge_id: str) -> None:
    challenge = db.session.get(RecoveryChallenge, challenge_id)
    if challenge is None:
        return
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    body = CODE_MAIL_BODY.format(code=derive_code(challenge), minutes=minutes)
    send_mail(challenge.email, "Your Rosette code", body)


@celery.task
def delete_expired_credentials() -> None:
    session_cutoff = get_now() - current_app.config["JWT_ACCESS_TOKEN_EXPIRES"]
    db.session.execute(delete(Session).where(Session.created_at < session_cutoff))
    code_cutoff = get_now() - CODE_LIFETIME
    db.session.execute(delete(RecoveryChallenge).where(RecoveryChallenge.created_at < code_cutoff))
    db.session.commit()
