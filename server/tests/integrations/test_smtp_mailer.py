import smtplib
import ssl

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from flask import Flask
from flask_mail import Mail
from werkzeug.serving import generate_adhoc_ssl_context

from footing.integrations.mailer import MailMessage
from footing.integrations.smtp_mailer import SmtpMailer
from tests.ports import find_unused_port


def send_over_tls(server_tls_context):
    port = find_unused_port()
    app = Flask(__name__)
    app.config.update(MAIL_SERVER="127.0.0.1", MAIL_PORT=port, MAIL_USE_TLS=True)
    Mail(app)
    controller = Controller(Sink(), "127.0.0.1", port, tls_context=server_tls_context)
    controller.start()
    try:
        with app.app_context():
            SmtpMailer().send_message(MailMessage("sam@example.com", "Subject", "Body"))
    finally:
        controller.stop()


def test_server_without_starttls_is_refused():
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_over_tls(server_tls_context=None)


def test_server_with_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        send_over_tls(generate_adhoc_ssl_context())
