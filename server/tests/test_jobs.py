import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dev.sample_jobs import generate_upload
from swathline.jobs.schemas import JobSnapshot
from tests.support.accounts import Account
from tests.support.uploads import rename_job, replace_member

SNAPSHOT_MEMBERS = ("job", "passes", "outline", "summary")
JOB_ROUTES = [("GET", ""), ("DELETE", ""), ("POST", "/share"), ("DELETE", "/share")]


def select_snapshot(body):
    return {member: body[member] for member in SNAPSHOT_MEMBERS}


@pytest.mark.parametrize(
    ("path", "value"),
    [
        ("job.name", "Pré d'été 🌽 <b>"),
        ("job.guidanceLine", None),
        ("job.createdAt", "2026-05-14T14:05:00.123Z"),
        ("job.products.0.rate", 0.1 + 0.2),
        ("passes.0.isExcluded", True),
        ("passes.0.trimIndex", 4),
        ("passes.0.points.headingDeg.3", None),
        ("outline.covered", []),
        ("passes", []),
    ],
)
def test_download_equals_upload(owner, upload, path, value):
    upload = replace_member(upload, path, value)
    job_id = owner.upload_job(upload).json()["id"]
    assert select_snapshot(owner.request("GET", f"/jobs/{job_id}").json()) == select_snapshot(
        upload
    )


@pytest.mark.parametrize(
    "headers", [{"Content-Encoding": "gzip"}, {"Content-Type": "application/gzip"}]
)
def test_upload_may_be_gzipped(owner, upload, headers):
    body = gzip.compress(json.dumps(upload).encode())
    response = owner.request("PUT", f"/jobs/{upload['job']['id']}", headers, content=body)
    assert response.json()["name"] == "North quarter"


def test_30000_points_download_in_less_than_1_mb(owner):
    job_id = owner.upload_job(generate_upload(30_000)).json()["id"]
    assert 0 < owner.request("GET", f"/jobs/{job_id}").num_bytes_downloaded < 1_000_000


def test_repeated_upload_succeeds_and_changes_nothing(owner, upload, clock):
    first_summary = owner.upload_job(upload).json()
    clock.advance_time(minutes=1)
    assert owner.upload_job(upload | {"uploadId": "retry"}).json() == first_summary


def test_upload_on_the_stored_revision_replaces_the_job(owner, upload, job_path):
    new_upload = replace_member(upload, "passes.0.points.lat.0", 42) | {"baseRevision": 1}
    assert owner.upload_job(new_upload).json()["revision"] == 2
    assert select_snapshot(owner.request("GET", job_path).json()) == select_snapshot(new_upload)


@pytest.mark.usefixtures("job_path")
@pytest.mark.parametrize("base_revision", [None, 1])
def test_stale_upload_gets_the_current_version_and_overwrites_nothing(owner, upload, base_revision):
    current = owner.upload_job(rename_job(upload, "Tablet", 1) | {"uploadId": "tablet"}).json()
    response = owner.upload_job(rename_job(upload, "Phone", base_revision))
    assert (response.status_code, response.json()["code"]) == (409, "revision_conflict")
    assert response.json()["current"] == current | {"uploadId": "tablet"}
    assert owner.list_job_names() == ["Tablet"]


def test_one_of_several_concurrent_first_uploads_wins(create_client, owner, upload):
    # One worker stores one upload at a time, so each device needs a worker of its own.
    devices = [Account(create_client(), owner.access_token) for _ in range(6)]
    uploads = [rename_job(upload, f"Device {index}", None) for index in range(len(devices))]
    with ThreadPoolExecutor(len(devices)) as executor:
        responses = list(executor.map(Account.upload_job, devices, uploads))
    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


@pytest.mark.parametrize(
    ("base_revision", "format_version", "expected_status"),
    [(1, 1, 409), (1, 2, 409), (None, 2, 409), (None, 1, 200), (2, 1, 200), (2, 2, 200)],
)
def test_deleted_job_returns_on_its_tombstone_or_by_a_first_upload_of_version_1(
    owner, upload, job_path, base_revision, format_version, expected_status
):
    owner.request("DELETE", job_path)
    members = {"baseRevision": base_revision, "formatVersion": format_version}
    assert owner.upload_job(upload | members).status_code == expected_status


def test_upload_on_a_revision_without_job_or_tombstone_is_refused(owner, upload):
    body = owner.upload_job(upload | {"baseRevision": 7}).json()
    assert (body["code"], body["current"]["revision"]) == ("revision_deleted", None)


def test_newer_format_is_reported_instead_of_its_unknown_members(owner, upload):
    response = owner.upload_job(replace_member(upload, "job.unknown", 1) | {"formatVersion": 3})
    assert (response.status_code, response.json()["code"]) == (422, "format_unsupported")


def test_download_holds_every_member_of_a_job_snapshot(owner, job_path):
    members = {field.alias for field in JobSnapshot.model_fields.values()}
    assert members <= owner.request("GET", job_path).json().keys()


def test_recreated_job_does_not_reuse_a_revision(owner, upload, job_path):
    owner.request("DELETE", job_path)
    owner.upload_job(rename_job(upload, "Tablet", None))
    assert owner.upload_job(rename_job(upload, "Phone", 1)).status_code == 409


def test_deleted_job_is_absent(owner, job_path):
    assert owner.request("DELETE", job_path).status_code == 204
    assert owner.request("GET", job_path).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), JOB_ROUTES)
def test_job_of_another_user_is_absent(owner, other_user, job_path, share_path, method, suffix):
    response = other_user.request(method, job_path + suffix)
    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    assert owner.request("GET", job_path).json()["shareUrl"].endswith(share_path)


@pytest.mark.parametrize(("method", "suffix"), JOB_ROUTES)
def test_unknown_job_is_absent(owner, method, suffix):
    assert owner.request(method, f"/jobs/{uuid4()}{suffix}").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [*JOB_ROUTES, ("PUT", "")])
def test_malformed_job_id_is_refused(owner, method, suffix):
    assert owner.request(method, f"/jobs/%00{suffix}").status_code == 422


@pytest.mark.usefixtures("job_path")
def test_two_accounts_hold_the_same_job_id_separately(owner, other_user, upload):
    other_user.upload_job(rename_job(upload, "Copy", None))
    assert (owner.list_job_names(), other_user.list_job_names()) == (["North quarter"], ["Copy"])


def test_list_holds_the_upload_summary_without_points(owner, upload):
    summary = owner.upload_job(upload).json()
    assert owner.request("GET", "/jobs").json() == {"items": [summary], "nextCursor": None}
    assert (summary["pointCount"], summary["areaM2"]) == (10, 323_748.48)


def test_list_is_newest_first(owner):
    for day in ("02", "03", "01"):
        owner.upload_job(generate_upload(name=day, createdAt=f"2026-06-{day}T00:00:00.000Z"))
    assert owner.list_job_names() == ["03", "02", "01"]


def test_pages_hold_each_job_once_although_one_is_deleted_in_between(owner):
    job_ids = [owner.upload_job(generate_upload()).json()["id"] for _ in range(4)]
    first_page = owner.request("GET", "/jobs?limit=2").json()
    owner.request("DELETE", f"/jobs/{first_page['items'][-1]['id']}")
    last_page = owner.request("GET", f"/jobs?limit=2&cursor={first_page['nextCursor']}").json()
    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert (sorted(listed_ids), last_page["nextCursor"]) == (sorted(job_ids), None)


@pytest.mark.parametrize("query", ["limit=0", "limit=201", "cursor=x", f"cursor={'9' * 30}-0"])
def test_invalid_page_request_is_refused(owner, query):
    assert owner.request("GET", f"/jobs?{query}").status_code == 422
