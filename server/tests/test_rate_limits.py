import pytest

from tests.support.accounts import get_link_token, request_mail
from tests.support.constants import OWNER_EMAIL


def request_sign_in(client, email=OWNER_EMAIL):
    return client.post("/auth/request", json={"email": email})


def verify_code(client, code):
    return client.post("/auth/verify", json={"email": OWNER_EMAIL, "code": code})


def test_mail_limit_is_shared_by_workers(create_client):
    workers = [create_client(), create_client(address="192.0.2.2")]
    statuses = [request_sign_in(workers[index % 2]).status_code for index in range(6)]
    assert statuses == [202] * 5 + [429]


def test_limit_ends_after_retry_after(client, clock):
    rejection = [request_sign_in(client) for _ in range(6)][-1]
    clock.advance_time(seconds=int(rejection.headers["Retry-After"]))
    assert request_sign_in(client).status_code == 202


def test_one_client_cannot_mail_many_addresses(create_client):
    client = create_client(sign_ins_per_client_hour=2)
    statuses = [request_sign_in(client, f"{name}@example.com").status_code for name in "abc"]
    assert statuses == [202, 202, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 202),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 202),
        ("2001:db8::1", "2001:db8::2", 429),
    ],
)
def test_client_is_an_ipv4_address_or_ipv6_prefix(
    create_client, first_address, second_address, expected_status
):
    request_sign_in(create_client(address=first_address, sign_ins_per_client_hour=1))
    second_client = create_client(address=second_address, sign_ins_per_client_hour=1)
    assert request_sign_in(second_client).status_code == expected_status


def test_correct_code_is_refused_after_five_wrong_ones(client, mailer):
    mail = request_mail(client, mailer, OWNER_EMAIL)
    statuses = [verify_code(client, code).status_code for code in ["wrong"] * 5 + [mail.code]]
    assert statuses == [400] * 5 + [429]


def test_link_works_when_code_attempts_are_used_up(client, mailer):
    mail = request_mail(client, mailer, OWNER_EMAIL)
    for _ in range(6):
        verify_code(client, "wrong")
    assert client.post("/auth/verify", json={"token": get_link_token(mail.link)}).status_code == 200


def test_code_attempts_have_a_daily_limit(client, clock):
    statuses = []
    for _ in range(21):
        statuses.append(verify_code(client, "wrong").status_code)
        clock.advance_time(minutes=15)
    assert statuses == [400] * 20 + [429]
