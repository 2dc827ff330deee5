from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

SIGN_IN_LIFETIME = timedelta(minutes=15)
SIGN_IN_SUBJECT = "Sign in to Swathline"

templates = Environment(
    loader=PackageLoader("swathline.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


@dataclass(frozen=True)
class SignInMail:
    recipient: str
    link: str
    code: str


class Mailer(Protocol):
    def send_sign_in_mail(self, mail: SignInMail) -> None:
        """Accept the mail for delivery, or raise an `ApiError`."""


def compose_message(mail: SignInMail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["Subject"] = SIGN_IN_SUBJECT
    message["From"] = formataddr(("Swathline", sender))
    message["To"] = mail.recipient
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    values = {"mail": mail, "lifetime_minutes": SIGN_IN_LIFETIME // timedelta(minutes=1)}
    message.set_content(templates.get_template("sign_in.txt").render(values))
    message.add_alternative(templates.get_template("sign_in.html").render(values), subtype="html")
    return message
