import asyncio
from uuid import uuid4

import anyio
import pytest
from fastapi import Request

from swathline.errors import ApiError
from swathline.transfers import pacing, uploads
from swathline.transfers.admission import AdmissionLimit, ServerBusyError

BODY = bytes(3 * pacing.CHUNK_BYTES)


def test_key_at_its_limit_leaves_room_for_another():
    limit = AdmissionLimit(total_count=2, count_per_key=1)
    with limit.admit_request("a"):
        with pytest.raises(ServerBusyError), limit.admit_request("a"):
            pass
        with limit.admit_request("b"), pytest.raises(ServerBusyError), limit.admit_request("c"):
            pass


@pytest.mark.parametrize(
    ("limit_name", "method", "path"),
    [
        ("upload_limit", "PUT", "{job_path}"),
        ("upload_limit", "POST", "/documents/write"),
        ("download_limit", "GET", "{job_path}"),
        ("download_limit", "POST", "/documents/read"),
        ("job_view_limit", "GET", "{share_path}"),
        ("job_view_limit", "GET", "{share_path}/coverage.geojson"),
    ],
)
def test_request_over_a_limit_gets_503(owner, job_path, share_path, limit_name, method, path):
    getattr(owner.client.app.state.context, limit_name).total_count = 0
    response = owner.request(method, path.format(job_path=job_path, share_path=share_path))
    assert (response.status_code, response.json()["code"]) == (503, "server_busy")
    assert response.headers["Retry-After"] == "5"


def test_failed_requests_release_their_admission(owner):
    context = owner.client.app.state.context
    for method in ("GET", "PUT"):
        owner.request(method, f"/jobs/{uuid4()}")
    assert context.upload_limit.count_requests() + context.download_limit.count_requests() == 0


def test_upload_that_stalls_times_out(monkeypatch, tmp_path):
    monkeypatch.setattr(uploads, "RECEIVE_TIMEOUT_S", 0)
    request = Request({"type": "http"}, anyio.sleep_forever)
    with (tmp_path / "body").open("wb") as file, pytest.raises(ApiError) as error:
        asyncio.run(uploads.receive_body(request, file))
    assert error.value.status_code == 408


def send_paced_body(send):
    async def respond(scope, receive, send):
        await send({"type": "http.response.body", "body": BODY})

    asyncio.run(pacing.ResponsePacingMiddleware(respond)({"type": "http"}, None, send))


def test_response_is_abandoned_when_its_client_stops_reading(monkeypatch):
    monkeypatch.setattr(pacing, "SEND_TIMEOUT_S", 0)
    sent_lengths = []

    async def send(message):
        sent_lengths.append(len(message["body"]))
        await anyio.sleep_forever()

    send_paced_body(send)
    assert sent_lengths == [pacing.CHUNK_BYTES]
