"""The deployed processes together: uvicorn workers, Celery, Redis and an SMTP server."""

import json
import os
import re
import secrets
from contextlib import ExitStack
from datetime import UTC, datetime

import httpx
import pytest
from celery import Celery
from sqlalchemy import insert, select
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import TIMEOUT_S, find_free_port, run_module, run_production_server, wait_until
from swathline.auth.models import SignInToken
from swathline.live.stream import ACCESS_ENDED_CLOSE_CODE
from tests.support.accounts import Account, get_link_token
from tests.support.constants import PUBLIC_URL
from tests.support.smtp_server import run_smtp_server
from tests.support.uploads import rename_job

pytestmark = pytest.mark.production

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
WORKER_COUNT = 3
# Enough connections for the kernel to spread them over the workers.
SOCKET_COUNT = 12


@pytest.fixture(scope="module")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def client(database_url, log_directory, smtp_port):
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "PUBLIC_URL": PUBLIC_URL,
        "SECRET_KEY": secrets.token_hex(32),
        "MAIL_FROM": "sign-in@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }
    celery_arguments = [
        *("celery", "--app", "swathline.worker", "worker", "--beat", "--concurrency", "1"),
        *("--loglevel", "info", "--schedule", str(log_directory / "schedule")),
    ]
    # Without keep-alive, consecutive requests can reach different workers.
    limits = httpx.Limits(max_keepalive_connections=0)
    with (
        run_module(celery_arguments, environment, log_directory / "celery.log"),
        run_production_server(environment, WORKER_COUNT, log_directory / "uvicorn.log") as url,
        httpx.Client(base_url=url, limits=limits, timeout=TIMEOUT_S, trust_env=False) as client,
    ):
        yield client


@pytest.fixture
def email():
    return f"{secrets.token_hex(4)}@example.com"


@pytest.fixture
def link(client, smtp_port, email):
    with run_smtp_server(smtp_port) as inbox:
        client.post("/auth/request", json={"email": email}).raise_for_status()
        return wait_for_link(inbox, email)


@pytest.fixture
def owner(client, link):
    response = client.post("/auth/verify", json={"token": get_link_token(link)})
    return Account(client, response.json()["accessToken"])


def wait_for_link(inbox, email):
    # Redis may hold mail from an interrupted run.
    while (message := inbox.wait_for_message())["To"] != email:
        pass
    return re.search(r"https://\S+", message.get_body(["plain"]).get_content())[0]


def connect_socket(client, share_path):
    return connect(
        str(client.base_url.copy_with(scheme="ws", path=f"{share_path}/live")), proxy=None
    )


def test_mailed_link_signs_in(owner):
    assert owner.request("GET", "/jobs").status_code == 200


def test_mail_is_delivered_after_an_smtp_outage(client, smtp_port, email, log_directory):
    client.post("/auth/request", json={"email": email}).raise_for_status()
    log_path = log_directory / "celery.log"
    wait_until(lambda: "ConnectionRefusedError" in log_path.read_text(), "delivery fails")
    with run_smtp_server(smtp_port) as inbox:
        token = get_link_token(wait_for_link(inbox, email))
    assert client.post("/auth/verify", json={"token": token}).json()["email"] == email
    assert token not in log_path.read_text()


def test_sockets_on_all_workers_see_an_upload_and_a_revocation(
    client, owner, upload, job_path, share_path
):
    with ExitStack() as stack:
        sockets = [
            stack.enter_context(connect_socket(client, share_path)) for _ in range(SOCKET_COUNT)
        ]
        assert {json.loads(socket.recv(TIMEOUT_S))["version"] for socket in sockets} == {1}

        owner.upload_job(rename_job(upload, "Renamed", 1))
        assert {json.loads(socket.recv(TIMEOUT_S))["version"] for socket in sockets} == {3}

        owner.request("DELETE", f"{job_path}/share")
        for socket in sockets:
            with pytest.raises(ConnectionClosed, match=str(ACCESS_ENDED_CLOSE_CODE)):
                socket.recv(TIMEOUT_S)


def test_request_log_holds_no_token(client, link, share_path, log_directory):
    client.get(link.removeprefix(PUBLIC_URL))
    client.get(share_path)
    with connect_socket(client, share_path) as socket:
        socket.recv(TIMEOUT_S)
    log = (log_directory / "uvicorn.log").read_text()
    assert "GET /sign-in/link?[redacted]" in log
    assert "WebSocket /s/[redacted]/live" in log
    assert get_link_token(link) not in log
    assert share_path not in log


@pytest.mark.usefixtures("client")
def test_worker_purges_an_expired_token(engine, email):
    row = {"token_hash": b"1", "code_hash": b"2", "email": email, "expires_at": datetime.now(UTC)}
    with engine.begin() as connection:
        connection.execute(insert(SignInToken).values(row))

    def is_purged():
        with engine.connect() as connection:
            return not connection.scalar(select(SignInToken.email).filter_by(email=email))

    assert not is_purged()
    Celery(broker=REDIS_URL).send_task("purge_expired_tokens")
    wait_until(is_purged, "the token is purged")
