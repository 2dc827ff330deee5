import smtplib

import pytest

from dev.processes import find_free_port
from swathline.mail.message import SignInMail
from swathline.mail.smtp import deliver_mail
from swathline.settings import WorkerSettings
from tests.support.constants import OWNER_EMAIL, PUBLIC_URL
from tests.support.smtp_server import run_smtp_server

MAIL = SignInMail(OWNER_EMAIL, f"{PUBLIC_URL}/sign-in/link?token={'t' * 43}", "042913")


def create_settings(**overrides):
    return WorkerSettings(
        database_url="postgresql://127.0.0.1/unused",
        redis_url="unused",
        mail_from="sign-in@example.com",
        smtp_host="127.0.0.1",
        **{"smtp_port": find_free_port(), **overrides},
    )


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_holds_the_link_and_the_code(subtype):
    settings = create_settings(smtp_security="none")
    with run_smtp_server(settings.smtp_port) as inbox:
        deliver_mail(settings, MAIL)
    content = inbox.wait_for_message().get_body([subtype]).get_content()
    assert MAIL.link in content
    assert MAIL.code in content


def test_mail_is_not_sent_unencrypted_by_default():
    settings = create_settings()
    with run_smtp_server(settings.smtp_port), pytest.raises(smtplib.SMTPNotSupportedError):
        deliver_mail(settings, MAIL)


def test_smtp_outage_raises_an_error_that_the_worker_retries():
    with pytest.raises(ConnectionRefusedError):
        deliver_mail(create_settings(), MAIL)


@pytest.mark.parametrize(
    ("security", "port", "expected_port"),
    [("tls", None, 465), ("starttls", None, 587), ("tls", 2465, 2465)],
)
def test_default_port_follows_the_security(security, port, expected_port):
    assert create_settings(smtp_security=security, smtp_port=port).get_smtp_port() == expected_port
