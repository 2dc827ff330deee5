from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from swathline.auth.models import SignInToken
from tests.support.accounts import get_link_token, request_mail
from tests.support.constants import OWNER_EMAIL, PUBLIC_URL


@pytest.fixture
def mail(client, mailer):
    return request_mail(client, mailer, OWNER_EMAIL)


def verify_link(client, mail):
    return client.post("/auth/verify", json={"token": get_link_token(mail.link)})


def verify_code(client, code, email=OWNER_EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_mail_links_to_the_landing_page_at_the_public_url(mail):
    assert mail.link.startswith(f"{PUBLIC_URL}/sign-in/link?token=")


def test_link_signs_in(client, mail):
    result = verify_link(client, mail).json()
    assert result.keys() == {"userId", "email", "accessToken"}
    assert result["email"] == OWNER_EMAIL


@pytest.mark.parametrize("separator", ["", " ", "-"])
def test_code_signs_in_as_typed(client, mail, separator):
    code = f" {mail.code[:3]}{separator}{mail.code[3:]} "
    assert verify_code(client, code).json()["email"] == OWNER_EMAIL


def test_spellings_of_an_address_share_one_account(client, mailer, mail):
    second_mail = request_mail(client, mailer, "  Owner@EXAMPLE.com ")
    user_ids = {verify_link(client, item).json()["userId"] for item in (mail, second_mail)}
    assert len(user_ids) == 1


@pytest.mark.usefixtures("owner")
def test_known_and_unknown_addresses_get_the_same_response(client):
    known = client.post("/auth/request", json={"email": OWNER_EMAIL})
    unknown = client.post("/auth/request", json={"email": "new@example.com"})
    assert known.status_code == unknown.status_code == 202
    assert (known.content, known.headers) == (unknown.content, unknown.headers)


@pytest.mark.parametrize(
    "email", ["", "owner", "a@b", "a\0@example.com", "a@example.com\nBcc: b@example.com", None]
)
def test_invalid_address_is_refused(client, mailer, email):
    assert client.post("/auth/request", json={"email": email}).status_code == 422
    assert mailer.mails == []


def test_address_that_a_mail_header_decodes_to_another_is_refused(client):
    response = client.post("/auth/request", json={"email": "=?utf-8?q?owner?=@example.com"})
    assert response.status_code == 422


@pytest.mark.parametrize("path", ["/auth/verify", "/auth/inspect"])
@pytest.mark.parametrize(
    "body",
    ["{}", '{"token": NaN}', r'{"token": "\u0000"}', r'{"token": "\ud800"}', r'{"\ud800": 1}', "{"],
)
def test_malformed_credentials_are_refused(client, path, body):
    response = client.post(path, content=body, headers={"Content-Type": "application/json"})
    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("body", [b"\xff", b"[" * 10_000], ids=["not UTF-8", "deeply nested"])
def test_unparsable_body_is_refused(client, body):
    headers = {"Content-Type": "application/json"}
    assert client.post("/auth/verify", content=body, headers=headers).is_client_error


@pytest.mark.parametrize("path", ["/auth/verify", "/auth/inspect"])
def test_unknown_link_is_a_400(client, path):
    response = client.post(path, json={"token": "unknown"})
    assert (response.status_code, response.json()["code"]) == (400, "invalid_link")


def test_link_works_once_among_concurrent_requests(client, mail):
    with ThreadPoolExecutor(8) as executor:
        statuses = executor.map(lambda _: verify_link(client, mail).status_code, range(8))
    assert sorted(statuses) == [200] + [400] * 7


def test_using_the_link_consumes_the_code(client, mail):
    verify_link(client, mail)
    assert verify_code(client, mail.code).json()["code"] == "invalid_code"


def test_code_does_not_sign_in_another_address(client, mail):
    assert verify_code(client, mail.code, "other@example.com").status_code == 400


def test_link_and_code_expire_after_15_minutes(client, clock, mail):
    clock.advance_time(minutes=15)
    assert verify_link(client, mail).status_code == 400
    assert verify_code(client, mail.code).status_code == 400


def test_inspect_names_the_address_and_consumes_nothing(client, mail):
    response = client.post("/auth/inspect", json={"token": get_link_token(mail.link)})
    assert response.json() == {"email": OWNER_EMAIL}
    assert verify_link(client, mail).status_code == 200


def test_database_holds_neither_token_nor_code(engine, mail):
    with engine.connect() as connection:
        row = connection.execute(select(SignInToken.token_hash, SignInToken.code_hash)).one()
    assert get_link_token(mail.link).encode() not in row.token_hash
    assert mail.code.encode() not in row.code_hash
