import re
from html import unescape

import pytest

from tests.support.accounts import get_link_token, request_mail
from tests.support.constants import OWNER_EMAIL, PUBLIC_URL
from tests.support.pages import get_page_text, sign_in_browser, submit_form


def test_mailed_code_signs_in(client, mailer):
    submit_form(client, "/", email=" Owner@Example.com")
    response = submit_form(client, "/sign-in/code", email=OWNER_EMAIL, code=mailer.mails[0].code)
    assert "No backed-up jobs yet" in get_page_text(response)


def test_mailed_link_signs_in(client, mailer):
    assert sign_in_browser(client, mailer, OWNER_EMAIL).url.path == "/backups"


def test_invalid_address_is_explained_and_kept(client):
    response = submit_form(client, "/", email="owner@example")
    assert "Enter an email address like" in get_page_text(response)
    assert 'value="owner@example"' in response.text


def test_rate_limit_is_explained(client):
    responses = [submit_form(client, "/", email=OWNER_EMAIL) for _ in range(6)]
    assert "Too many emails" in get_page_text(responses[-1])


@pytest.mark.parametrize("code", ["", "12", "\0"])
def test_wrong_code_is_explained(client, code):
    response = submit_form(client, "/sign-in/code", email=OWNER_EMAIL, code=code)
    assert "That code is wrong" in get_page_text(response)


def test_landing_page_links_to_the_app(client, mailer):
    link = request_mail(client, mailer, OWNER_EMAIL).link
    assert f'href="swathline://sign-in?token={get_link_token(link)}"' in client.get(link).text


def test_landing_page_consumes_nothing(client, mailer):
    link = request_mail(client, mailer, OWNER_EMAIL).link
    client.get(link)
    assert client.post("/auth/verify", json={"token": get_link_token(link)}).status_code == 200


def test_landing_page_leads_with_the_browser_when_a_browser_asked(client, mailer):
    submit_form(client, "/", email=OWNER_EMAIL)
    text = get_page_text(client.get(mailer.mails[0].link))
    assert text.index("in this browser") < text.index("Open in the Swathline app")


@pytest.mark.parametrize("query", ["", "token=unknown", "token=%00"])
def test_bad_link_gets_the_expired_page(client, query):
    assert "This link has expired" in get_page_text(client.get(f"/sign-in/link?{query}"))


def test_submitting_a_bad_link_gets_the_expired_page(client):
    assert "This link has expired" in get_page_text(submit_form(client, "/sign-in/link", token="x"))


@pytest.mark.parametrize("path", ["/", "/sign-in/code", "/sign-in/link", "/sign-out"])
@pytest.mark.parametrize("csrf_token", ["", "another", "é"])
def test_form_without_the_csrf_token_is_refused(client, path, csrf_token):
    client.get("/")
    response = client.post(path, data={"csrf_token": csrf_token, "email": OWNER_EMAIL})
    assert response.status_code == 403


def test_form_without_the_csrf_cookie_is_refused(client):
    assert client.post("/", data={"csrf_token": "", "email": OWNER_EMAIL}).status_code == 403


def test_access_cookie_is_restricted(client, mailer):
    cookie = (
        sign_in_browser(client, mailer, OWNER_EMAIL).history[0].headers.get_list("Set-Cookie")[0]
    )
    assert cookie.startswith("__Host-")
    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(cookie.split("; "))


def test_access_cookie_does_not_authorize_the_api(client, mailer):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    assert client.delete("/account").status_code == 401


def test_signing_out_revokes_the_cookie(client, mailer):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    signed_in_cookies = dict(client.cookies)
    submit_form(client, "/sign-out")
    client.cookies = signed_in_cookies
    assert client.get("/backups").url.path == "/"


@pytest.mark.parametrize(
    ("path", "email"),
    [("/", OWNER_EMAIL), ("/", "owner"), ("/sign-in/code", OWNER_EMAIL), ("/sign-in/link", "")],
)
def test_every_form_answers_with_a_redirect(client, path, email):
    response = submit_form(client, path, email=email, code="0", token="x")
    assert [step.status_code for step in response.history] == [303]


def test_reloading_the_code_page_sends_no_mail(client, mailer):
    code_page = submit_form(client, "/", email=OWNER_EMAIL)
    assert OWNER_EMAIL in get_page_text(client.get(code_page.url))
    assert len(mailer.mails) == 1


def test_code_page_without_an_address_starts_over(client):
    assert client.get("/sign-in/code").url.path == "/"


def submit_page_form(client, page, **fields):
    action = unescape(re.search(r'action="([^"]+)"', page.text)[1])
    return submit_form(client, action, **fields)


def test_code_returns_to_the_requested_page_also_after_a_wrong_one(client, mailer, job_path):
    page_path = job_path.replace("/jobs/", "/backups/") + "?units=m%2F2"
    page = submit_page_form(client, client.get(page_path), email=OWNER_EMAIL)
    for code in ("0", mailer.mails[0].code):
        page = submit_page_form(client, page, email=OWNER_EMAIL, code=code)
    assert page.url == PUBLIC_URL + page_path


def test_link_returns_to_the_requested_page_in_another_browser(client, mailer, job_path):
    page_path = job_path.replace("/jobs/", "/backups/")
    submit_page_form(client, client.get(page_path), email=OWNER_EMAIL)
    client.cookies.clear()
    link = mailer.mails[0].link
    page = submit_page_form(client, client.get(link), token=get_link_token(link))
    assert page.url.path == page_path


@pytest.mark.parametrize(
    "return_path",
    [
        "https://other.example.com",
        "//other.example.com",
        "/\\other.example.com",
        "/\t/other.example.com",
        "/.//other.example.com",
        "/backups/..//other.example.com",
        "javascript:alert(1)",
        "/backups\r\nSet-Cookie: a=b",
        "/" + "a" * 1000,
    ],
    ids=lambda value: repr(value)[:40],
)
def test_return_address_stays_on_this_site(client, mailer, return_path):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    response = client.get("/", params={"next": return_path}, follow_redirects=False)
    assert response.headers["Location"] == "/backups"
