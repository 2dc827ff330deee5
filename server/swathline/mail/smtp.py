import smtplib
import ssl

from swathline.mail.message import SignInMail, compose_message
from swathline.settings import WorkerSettings

SMTP_TIMEOUT_S = 20


def connect_to_smtp(settings: WorkerSettings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.get_smtp_port(),
            timeout=SMTP_TIMEOUT_S,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.get_smtp_port(), timeout=SMTP_TIMEOUT_S)


def deliver_mail(settings: WorkerSettings, mail: SignInMail) -> None:
    """Send by SMTP. Network, TLS and SMTP failures all raise subclasses of `OSError`."""
    with connect_to_smtp(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(compose_message(mail, settings.mail_from))
