from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, select

from swathline.auth.models import AccessGrant, SignInToken, User
from swathline.jobs.models import StoredJob
from swathline.purge import purge_expired_rows
from swathline.rate_limits.models import RateLimitWindow
from tests.support.accounts import Account, request_mail, sign_in_account
from tests.support.constants import OWNER_EMAIL


@pytest.fixture
def owner(client, mailer):
    """Signed in through the routes, whose tokens and rows these tests check."""
    return sign_in_account(client, mailer, OWNER_EMAIL)


def count_rows(engine, *models):
    with engine.connect() as connection:
        return [connection.scalar(select(func.count()).select_from(model)) for model in models]


@pytest.mark.parametrize(
    "route",
    [
        "POST /auth/logout",
        "DELETE /account",
        "GET /jobs",
        "PUT /jobs/{id}",
        "GET /jobs/{id}",
        "DELETE /jobs/{id}",
        "POST /jobs/{id}/share",
        "DELETE /jobs/{id}/share",
    ],
)
def test_route_needs_an_access_token(client, route):
    method, path = route.format(id=uuid4()).split()
    response = client.request(method, path)
    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(client, owner, key, algorithm):
    claims = jwt.decode(owner.access_token, options={"verify_signature": False})
    account = Account(client, jwt.encode(claims, key, algorithm))
    assert account.request("GET", "/jobs").status_code == 401


@pytest.mark.parametrize(("days", "expected_status"), [(179, 200), (180, 401)])
def test_token_lasts_180_days(owner, clock, days, expected_status):
    clock.advance_time(days=days)
    assert owner.request("GET", "/jobs").status_code == expected_status


def test_signing_out_revokes_that_token_only(client, mailer, owner):
    second_device = sign_in_account(client, mailer, OWNER_EMAIL)
    assert owner.request("POST", "/auth/logout").status_code == 204
    assert owner.request("GET", "/jobs").status_code == 401
    assert second_device.request("GET", "/jobs").status_code == 200


@pytest.mark.usefixtures("share_path")
def test_account_deletion_removes_all_its_rows(client, mailer, owner, engine):
    request_mail(client, mailer, OWNER_EMAIL)
    assert owner.request("DELETE", "/account").status_code == 204
    assert count_rows(engine, User, StoredJob, AccessGrant, SignInToken) == [0, 0, 0, 0]


@pytest.mark.usefixtures("job_path")
def test_account_deletion_leaves_other_accounts(owner, other_user):
    other_user.request("DELETE", "/account")
    assert owner.list_job_names() == ["North quarter"]


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(
    ("days", "expected_counts"), [(0, [1, 1, 3]), (2, [0, 1, 0]), (180, [0, 0, 0])]
)
def test_purge_removes_expired_rows_only(client, mailer, engine, clock, days, expected_counts):
    request_mail(client, mailer, OWNER_EMAIL)
    clock.advance_time(days=days)
    purge_expired_rows(engine, clock.get_time())
    assert count_rows(engine, SignInToken, AccessGrant, RateLimitWindow) == expected_counts
