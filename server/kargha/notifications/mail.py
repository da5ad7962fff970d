"""Renders an email as text and HTML and sends it over SMTP."""

import smtplib
import ssl
from pathlib import Path

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message
from jinja2 import Environment, FileSystemLoader, select_autoescape

from kargha.core.settings import Settings, get_settings
from kargha.notifications.content import EmailContent
from kargha.notifications.errors import DeliveryError

FIRST_PERMANENT_REPLY_CODE = 500

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=select_autoescape()
)


class VerifiedConnection(Connection):
    """Flask-Mail 0.10 connects without a timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        server, port, timeout = self.mail.server, self.mail.port, settings.smtp_timeout_seconds
        host = (
            smtplib.SMTP_SSL(server, port, timeout=timeout, context=ssl.create_default_context())
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=timeout)
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USE_TLS=settings.smtp_security == "starttls",
        MAIL_USE_SSL=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
        MAIL_SUPPRESS_SEND=False,
    )
    Mail(app)


def send_email(recipient: str, content: EmailContent) -> None:
    """Raise DeliveryError on failure, without the server's reply, which quotes `recipient`."""
    message = Message(
        # A header cannot hold a line break.
        subject=" ".join(content.subject.split()),
        recipients=[recipient],
        body=templates.get_template("email.txt").render(content=content),
        html=templates.get_template("email.html").render(content=content),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        raise _build_rejection_error("recipient", reply_code) from None
    except smtplib.SMTPDataError as error:
        raise _build_rejection_error("message", error.smtp_code) from None
    except OSError as error:
        raise DeliveryError(f"SMTP failed with {type(error).__name__}") from None


def _build_rejection_error(rejected_part: str, reply_code: int) -> DeliveryError:
    return DeliveryError(
        f"SMTP rejected the {rejected_part} with code {reply_code}",
        is_retryable=reply_code < FIRST_PERMANENT_REPLY_CODE,
    )
