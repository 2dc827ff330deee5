import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from anyio import to_thread

from dev.processes import wait_until
from swathline.web import job_view
from tests.support.constants import OWNER_EMAIL
from tests.support.pages import sign_in_browser

THREAD_COUNT = 2


@pytest.fixture
def client(create_client):
    """An application of its own, whose thread limit the test lowers."""
    return create_client()


def limit_request_threads():
    to_thread.current_default_thread_limiter().total_tokens = THREAD_COUNT


@pytest.mark.parametrize("page_path", ["{share_path}", "/backups/{job_id}"])
@pytest.mark.parametrize("suffix", ["", "/coverage.geojson"])
def test_slow_job_views_leave_threads_for_other_routes(
    client, mailer, upload, share_path, monkeypatch, page_path, suffix
):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    path = page_path.format(share_path=share_path, job_id=upload["job"]["id"]) + suffix
    limit = client.app.state.context.job_view_limit
    read_outline = job_view.read_outline_json
    released = threading.Event()

    def read_outline_after_release(stored_job):
        released.wait()
        return read_outline(stored_job)

    monkeypatch.setattr(job_view, "read_outline_json", read_outline_after_release)
    client.portal.call(limit_request_threads)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        views = executor.map(client.get, [path] * THREAD_COUNT)
        try:
            wait_until(lambda: limit.count_requests() == THREAD_COUNT, "a view is queued")
            assert client.get("/health").status_code == 200
        finally:
            released.set()
    assert [view.status_code for view in views] == [200] * THREAD_COUNT
