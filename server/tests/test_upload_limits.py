import gzip
import json
import os
import tracemalloc
from contextlib import suppress
from functools import partial
from uuid import uuid4

import pytest
from fastapi.exceptions import RequestValidationError
from sqlalchemy import update

from swathline.jobs import limits
from swathline.jobs.models import StoredJob
from swathline.jobs.schemas import JobUpload
from swathline.transfers.admission import ServerBusyError
from swathline.transfers.isolation import MAXIMUM_IN_PROCESS_BYTES, run_isolated
from swathline.transfers.json_body import parse_json
from tests.support.uploads import replace_member

GZIP_HEADERS = {"Content-Encoding": "gzip"}
SECTION_RUN = {"startIndex": 0, "endIndex": 2, "states": "01", "widthsM": [5, 5]}


def resize_passes(upload, point_counts):
    def build_pass(point_count):
        points = {name: [0] * point_count for name in upload["passes"][0]["points"]}
        return upload["passes"][0] | {"id": str(uuid4()), "points": points | {"segmentStarts": []}}

    return upload | {"passes": [build_pass(count) for count in point_counts]}


@pytest.mark.parametrize(
    ("path", "value"),
    [
        ("job.id", "00000000-0000-4000-8000-000000000000"),
        ("job.name", ""),
        ("job.name", "x" * 121),
        ("job.name", "a\0b"),
        ("job.notes", "line\n\0"),
        ("job.notes", "x" * 5001),
        ("job.customer", "x" * 301),
        ("job.widthM", 0.49),
        ("job.widthM", 60.01),
        ("job.areaM2", float("nan")),
        ("job.areaM2", "12"),
        ("job.finishedAt", None),
        ("job.createdAt", "0001-01-01T00:00:00+05:00"),
        ("job.createdAt", "2026-05-14T14:05:00"),
        ("job.unknown", 1),
        ("job.products.0.rate", 0),
        ("job.products.0.name", "\0"),
        ("job.weatherReadings.0.windDir", "UP"),
        ("job.guidanceLine.shiftM", float("inf")),
        ("passes.0.points.lat.0", 91),
        ("passes.0.points.t.0", float("nan")),
        ("passes.0.points.speedMps.0", float("-inf")),
        ("passes.0.points.speedMps.0", 10**400),
        ("outline.covered.0.0.0.1", float("nan")),
        ("outline.covered.0.0", [[0, 0]]),
        ("uploadId", "\0"),
    ],
    ids=lambda value: repr(value)[:30],
)
def test_invalid_member_is_refused_by_name(owner, upload, job_path, path, value):
    body = json.dumps(replace_member(upload, path, value) | {"baseRevision": 1})
    response = owner.request("PUT", job_path, content=body)
    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"{path}:")


@pytest.mark.parametrize(
    ("path", "value", "expected_detail"),
    [
        ("passes.0.points.lat", [1], "length of t"),
        ("passes.0.points.segmentStarts", [10], "segmentStarts"),
        ("passes.0.points.sectionRuns", [SECTION_RUN | {"endIndex": 11}], "sectionRuns"),
        ("passes.0.points.sectionRuns", [SECTION_RUN, SECTION_RUN], "sectionRuns"),
        ("passes.0.points.sectionRuns", [SECTION_RUN | {"states": "011"}], "widthsM"),
        ("summary.productTotals", [], "productTotals"),
    ],
)
def test_inconsistent_members_are_refused(owner, upload, path, value, expected_detail):
    assert expected_detail in owner.upload_job(replace_member(upload, path, value)).json()["detail"]


def test_duplicate_pass_is_refused(owner, upload):
    assert owner.upload_job(upload | {"passes": upload["passes"] * 2}).status_code == 422


@pytest.mark.parametrize(("extra_count", "expected_status"), [(0, 200), (1, 422)])
def test_point_limit_applies_to_the_sum_of_passes(owner, upload, extra_count, expected_status):
    response = owner.upload_job(resize_passes(upload, [250_000, 250_000 + extra_count]))
    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "body",
    [b"", b"plain", gzip.compress(b"{}")[:-4], gzip.compress(b"\xff"), gzip.compress(b"[]")],
    ids=["empty", "not gzip", "truncated", "not UTF-8", "not an object"],
)
def test_unreadable_body_is_refused_and_keeps_the_stored_job(owner, job_path, body):
    assert owner.request("PUT", job_path, GZIP_HEADERS, content=body).status_code == 422
    assert owner.request("GET", job_path).json()["revision"] == 1


def test_excess_of_members_is_refused_before_validation(owner, upload):
    members = dict.fromkeys(range(limits.UPLOAD_LIMITS.string_count + 1), 0)
    response = owner.upload_job(upload | members)
    assert response.status_code == 422
    assert f"{limits.UPLOAD_LIMITS.string_count} strings" in response.json()["detail"]


def test_most_passes_and_days_are_accepted(owner, upload):
    upload["summary"]["days"] *= limits.MAXIMUM_PASS_COUNT
    response = owner.upload_job(resize_passes(upload, [1] * limits.MAXIMUM_PASS_COUNT))
    assert response.status_code == 200


def test_unknown_encoding_is_refused(owner, job_path):
    response = owner.request("PUT", job_path, {"Content-Encoding": "br"}, content=b"{}")
    assert response.status_code == 415


def test_body_over_the_limit_after_decompression_is_refused(owner, job_path):
    body = gzip.compress(b" " * (limits.UPLOAD_LIMITS.byte_count + 1), 1)
    response = owner.request("PUT", job_path, GZIP_HEADERS, content=body)
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_declared_length_over_the_limit_is_refused_unread(owner, job_path):
    headers = {"Content-Length": str(limits.MAXIMUM_UPLOAD_BYTES + 1)}
    assert owner.request("PUT", job_path, headers, content=b"{}").status_code == 413


def test_chunked_body_over_the_limit_is_refused(owner, job_path):
    chunks = iter([b" " * limits.MAXIMUM_UPLOAD_BYTES, b" "])
    assert owner.request("PUT", job_path, content=chunks).status_code == 413


def test_other_routes_take_small_bodies_only(client):
    assert client.post("/auth/request", json={"email": "x" * 20_000}).status_code == 413


@pytest.mark.parametrize(
    ("item", "count", "expected_detail"),
    [
        (b"[0],", limits.UPLOAD_LIMITS.array_count, "arrays"),
        (b"{},", limits.UPLOAD_LIMITS.object_count, "objects"),
        (b"0,", limits.UPLOAD_LIMITS.value_count + 1, "values"),
    ],
)
def test_excess_of_values_is_refused_before_parsing(owner, job_path, item, count, expected_detail):
    body = gzip.compress(b'{"unknown":[' + item * count + b"0]}", 1)
    response = owner.request("PUT", job_path, GZIP_HEADERS, content=body)
    assert response.status_code == 422
    assert response.json()["detail"].endswith(expected_detail)


@pytest.mark.parametrize(("empty_count", "expected_status"), [(99, 200), (100, 422)])
def test_gzip_members_are_bounded(owner, upload, job_path, empty_count, expected_status):
    body = gzip.compress(b"") * empty_count + gzip.compress(json.dumps(upload).encode())
    assert owner.request("PUT", job_path, GZIP_HEADERS, content=body).status_code == expected_status


@pytest.mark.parametrize(
    ("members", "expected_code"),
    [({"unknown": 1}, "invalid_request"), ({"formatVersion": 3}, "format_unsupported")],
)
def test_rejection_by_a_child_process_reaches_the_client(
    owner, upload, job_path, members, expected_code
):
    body = json.dumps(upload | members) + " " * MAXIMUM_IN_PROCESS_BYTES
    assert owner.request("PUT", job_path, content=body).json()["code"] == expected_code


def test_missing_members_do_not_multiply_memory():
    def measure_peak_bytes(function):
        tracemalloc.start()
        with suppress(RequestValidationError):
            function(b'{"job":{"unknown":[' + b"[0.5]," * 10_000 + b"0]}}")
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
        return peak_bytes

    assert measure_peak_bytes(partial(parse_json, JobUpload)) < 2 * measure_peak_bytes(json.loads)


def test_invalid_json_in_a_child_process_is_refused(owner, job_path):
    response = owner.request("PUT", job_path, content=b"{" + b" " * MAXIMUM_IN_PROCESS_BYTES)
    assert response.status_code == 422


def exit_process(content):
    os._exit(1)


def test_death_of_a_child_process_is_a_503():
    with pytest.raises(ServerBusyError):
        run_isolated(exit_process, bytes(MAXIMUM_IN_PROCESS_BYTES + 1))


@pytest.mark.parametrize("suffix", ["", "/coverage.geojson"])
def test_large_outline_is_shown(client, owner, upload, share_path, suffix):
    ring = [[-93.62 + index / 1e8, 42.03 + index % 2 / 1e3] for index in range(60_000)]
    large_upload = replace_member(upload, "outline.covered", [[ring]]) | {"baseRevision": 1}
    owner.upload_job(large_upload).raise_for_status()
    assert len(client.get(share_path + suffix).raise_for_status().content) > 500_000


@pytest.mark.parametrize("suffix", ["", "/coverage.geojson"])
def test_stored_outline_over_the_limit_is_not_parsed(client, engine, share_path, suffix):
    ring = b"[0,0]," * limits.UPLOAD_LIMITS.array_count + b"[0,0]"
    outline = b'{"covered":[[[' + ring + b']]],"overlap":[],"missed":[]}'
    with engine.begin() as connection:
        connection.execute(update(StoredJob).values(outline_gzip=gzip.compress(outline, 1)))
    assert client.get(share_path + suffix).status_code == 422
