import ssl
from contextlib import ExitStack
from smtplib import SMTPNotSupportedError

import pytest
import trustme
from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, find_free_port
from rosette.mailer import send_mail


class Inbox(list):
    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.append(envelope)
        return "250 OK"


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def start_mail_server(app, authority, monkeypatch):
    def start(*, has_tls=True):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
        inbox, port = Inbox(), find_free_port()
        server = Controller(
            inbox, LOOPBACK_HOST, port, tls_context=tls_context if has_tls else None
        )
        server.start()
        cleanup.callback(server.stop)
        for name, value in {"server": LOOPBACK_HOST, "port": port, "suppress": False}.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        return inbox

    with ExitStack() as cleanup, app.app_context():
        yield start


def test_mail_is_delivered_over_trusted_tls(start_mail_server, authority, monkeypatch, tmp_path):
    inbox = start_mail_server()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    send_mail("ada@example.com", "Subject", "Body")

    assert inbox[0].rcpt_tos == ["ada@example.com"]


def test_untrusted_certificate_is_refused(start_mail_server):
    start_mail_server()

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail("ada@example.com", "Subject", "Body")


def test_server_without_tls_is_refused(start_mail_server):
    start_mail_server(has_tls=False)

    with pytest.raises(SMTPNotSupportedError):
        send_mail("ada@example.com", "Subject", "Body")
