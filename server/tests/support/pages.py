import re
from html import unescape

from tests.support.accounts import get_link_token, request_mail


def get_page_text(response):
    """Return the visible text with single spaces between words."""
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def submit_form(client, path, **fields):
    csrf_token = re.search(r'name="csrf_token" value="([^"]+)"', client.get("/").text)[1]
    return client.post(path, data={"csrf_token": csrf_token, **fields})


def sign_in_browser(client, mailer, email):
    token = get_link_token(request_mail(client, mailer, email).link)
    return submit_form(client, "/sign-in/link", token=token)
