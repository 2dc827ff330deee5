import pytest
from sqlalchemy import Engine, event, make_url, select

from dev.processes import find_free_port
from swathline import database
from swathline.auth.models import User
from swathline.mail.queue import QueueMailer
from tests.support.accounts import Account
from tests.support.constants import OWNER_EMAIL
from tests.support.pages import get_page_text, submit_form
from tests.support.tcp_proxy import TcpProxy
from tests.support.uploads import rename_job


@pytest.fixture
def proxy(database_url):
    url = make_url(database_url)
    with TcpProxy((url.host or "localhost", url.port or 5432)) as proxy:
        yield proxy


@pytest.fixture
def proxied_owner(proxy, create_client, database_url, owner):
    """The owner, on a worker that reaches PostgreSQL through `proxy`."""
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port)
    client = create_client(database_url=url.render_as_string(hide_password=False))
    client.get("/health").raise_for_status()
    return Account(client, owner.access_token)


@pytest.fixture
def client_without_redis(create_client):
    return create_client(mailer=QueueMailer(f"redis://127.0.0.1:{find_free_port()}"))


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/jobs", "/weather?lat=0&lon=0"])
def test_database_outage_is_a_503_and_not_a_401(proxied_owner, proxy, path):
    proxy.is_available = False
    response = proxied_owner.request("GET", path)
    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_stalled_database_is_a_503(proxied_owner, proxy, monkeypatch):
    monkeypatch.setattr(database, "RESPONSE_TIMEOUT_S", 0.1)
    proxy.is_stalled = True
    response = proxied_owner.request("GET", "/jobs")
    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_statement_that_waits_for_a_lock_is_cancelled(
    create_client, owner, job_path, engine, monkeypatch, caplog
):
    monkeypatch.setattr(database, "STATEMENT_TIMEOUT_MS", 500)
    account = Account(create_client(), owner.access_token)
    with engine.begin() as connection:
        connection.execute(select(User).with_for_update())
        assert account.request("DELETE", job_path).status_code == 503
    assert "QueryCanceled" in caplog.text


def test_database_outage_does_not_show_a_link_as_revoked(proxied_owner, proxy, share_path):
    proxy.is_available = False
    response = proxied_owner.client.get(share_path, headers={"Accept": "text/html"})
    assert "Reload this page in a few minutes" in get_page_text(response)


def test_database_outage_asks_a_socket_to_reconnect(proxied_owner, proxy, share_path):
    proxy.is_available = False
    with proxied_owner.client.websocket_connect(f"{share_path}/live") as socket:
        assert socket.receive()["code"] == 1013


@pytest.mark.usefixtures("job_path")
def test_outage_before_commit_keeps_the_stored_job_and_allows_a_retry(proxied_owner, proxy, upload):
    def drop_connection(statement, **_):
        if statement.startswith("UPDATE jobs"):
            proxy.is_available = False

    event.listen(Engine, "after_cursor_execute", drop_connection, named=True)
    assert proxied_owner.upload_job(rename_job(upload, "Renamed", 1)).status_code == 503
    event.remove(Engine, "after_cursor_execute", drop_connection)
    proxy.is_available = True

    assert proxied_owner.list_job_names() == ["North quarter"]
    assert proxied_owner.upload_job(rename_job(upload, "Renamed", 1)).json()["revision"] == 2


def test_redis_outage_refuses_sign_in_mail(client_without_redis):
    response = client_without_redis.post("/auth/request", json={"email": OWNER_EMAIL})
    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_redis_outage_is_explained_on_the_sign_in_page(client_without_redis):
    response = submit_form(client_without_redis, "/", email=OWNER_EMAIL)
    assert "Try again in a few minutes" in get_page_text(response)


def test_redis_outage_does_not_stop_backup(client_without_redis, owner, upload):
    assert Account(client_without_redis, owner.access_token).upload_job(upload).status_code == 200
