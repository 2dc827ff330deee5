from contextlib import ExitStack
from unittest.mock import Mock

import pytest
from sqlalchemy import text
from starlette.testclient import WebSocketDenialResponse
from starlette.websockets import WebSocketDisconnect

from dev.sample_jobs import generate_upload
from swathline.live import stream
from swathline.live.stream import ACCESS_ENDED_CLOSE_CODE
from tests.support.constants import OWNER_EMAIL, PUBLIC_URL, SOCKET_URL
from tests.support.pages import sign_in_browser, submit_form
from tests.support.uploads import rename_job


@pytest.fixture
def second_worker(create_client):
    return create_client()


@pytest.fixture
def shared_socket(second_worker, share_path):
    with second_worker.websocket_connect(f"{share_path}/live") as socket:
        assert socket.receive_json() == {"version": 1}
        yield socket


@pytest.fixture
def list_socket(second_worker, mailer):
    sign_in_browser(second_worker, mailer, OWNER_EMAIL)
    with connect_to_list(second_worker) as socket:
        assert socket.receive_json() == {"version": 0}
        yield socket


def connect_to_list(client, origin=PUBLIC_URL):
    return client.websocket_connect(f"{SOCKET_URL}/backups/live", headers={"Origin": origin})


def test_shared_page_receives_the_new_version_and_no_job_data(shared_socket, owner, upload):
    owner.upload_job(rename_job(upload, "Renamed", 1))
    assert shared_socket.receive_json() == {"version": 3}


def test_shared_page_is_not_told_of_other_jobs(shared_socket, owner, job_path):
    owner.upload_job(generate_upload())
    owner.request("DELETE", job_path)
    assert shared_socket.receive()["type"] == "websocket.close"


@pytest.mark.parametrize("deleted_path", ["{job_path}/share", "{job_path}", "/account"])
def test_shared_page_closes_when_its_link_is_revoked(shared_socket, owner, job_path, deleted_path):
    owner.request("DELETE", deleted_path.format(job_path=job_path))
    assert shared_socket.receive()["code"] == ACCESS_ENDED_CLOSE_CODE


def test_unknown_link_closes_at_once(client):
    with client.websocket_connect("/s/unknown/live") as socket:
        assert socket.receive()["code"] == ACCESS_ENDED_CLOSE_CODE


def test_change_during_a_listener_outage_is_delivered(shared_socket, owner, upload, engine):
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )
    owner.upload_job(rename_job(upload, "Renamed", 1))
    assert shared_socket.receive_json() == {"version": 3}


def test_list_receives_a_new_version_at_an_upload(list_socket, owner, upload):
    owner.upload_job(upload)
    assert list_socket.receive_json() == {"version": 1}


def test_list_is_not_told_of_other_accounts(list_socket, second_worker, other_user, upload):
    other_user.upload_job(upload)
    submit_form(second_worker, "/sign-out")
    assert list_socket.receive()["code"] == ACCESS_ENDED_CLOSE_CODE


def test_list_socket_closes_when_signed_out(client):
    with connect_to_list(client) as socket:
        assert socket.receive()["code"] == ACCESS_ENDED_CLOSE_CODE


def test_list_socket_refuses_another_origin(client, mailer):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    with pytest.raises(WebSocketDisconnect), connect_to_list(client, "https://other.example.com"):
        pass


def test_sockets_of_an_account_share_one_query_for_a_change(
    second_worker, owner, upload, share_path, monkeypatch
):
    read_versions = Mock(wraps=stream.read_page_versions)
    monkeypatch.setattr(stream, "read_page_versions", read_versions)
    with ExitStack() as stack:
        sockets = []
        for _ in range(10):
            sockets.append(
                stack.enter_context(second_worker.websocket_connect(f"{share_path}/live"))
            )
            sockets[-1].receive_json()
        read_versions.reset_mock()
        owner.upload_job(rename_job(upload, "Renamed", 1))
        assert [socket.receive_json() for socket in sockets] == [{"version": 3}] * 10
    # The listener may have connected only now, which counts as another change.
    assert read_versions.call_count <= 2


@pytest.mark.usefixtures("shared_socket")
def test_socket_over_the_limit_is_refused(second_worker, share_path):
    second_worker.app.state.context.socket_limit.count_per_key = 1
    with (
        pytest.raises(WebSocketDenialResponse) as denial,
        second_worker.websocket_connect(f"{share_path}/live"),
    ):
        pass
    assert (denial.value.status_code, denial.value.headers["Retry-After"]) == (503, "5")
