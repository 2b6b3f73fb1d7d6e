"""Outgoing mail, over verified TLS only."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

IMPLICIT_TLS_PORT = 465
TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    """Flask-Mail's own connection checks no certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        server, port = self.mail.server, self.mail.port
        host: smtplib.SMTP
        if port == IMPLICIT_TLS_PORT:
            host = smtplib.SMTP_SSL(server, port, timeout=TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(server, port, timeout=TIMEOUT_SECONDS)
            host.starttls(context=context)
        if self.mail.username:
            host.login(self.mail.username, self.mail.password or "")
        return host


def is_mail_configured() -> bool:
    return bool(current_app.config["MAIL_SERVER"] and current_app.config["MAIL_DEFAULT_SENDER"])


def send_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
