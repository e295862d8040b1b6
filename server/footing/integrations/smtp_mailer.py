"""A Mailer that delivers over SMTP with Flask-Mail, configured by the MAIL_* settings."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from footing.integrations.mailer import MailMessage

SMTP_TIMEOUT_SECONDS = 30


class SmtpMailer:
    def send_message(self, message: MailMessage) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(message.subject, recipients=[message.to], body=message.body))


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host
