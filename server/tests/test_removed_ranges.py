"""The `upload` fixture is a format 1 document, whose passes have `trimIndex`."""

import pytest

from tests.support.uploads import replace_member

COUNTED_STARTED_AT = "2026-05-14T14:07:00.000Z"


def add_removed_ranges(upload, *bounds):
    job_pass = {
        name: value
        for name, value in upload["passes"][0].items()
        if name not in {"trimIndex", "trimmedAt"}
    }
    job_pass |= {
        "removedRanges": [{"startIndex": start, "endIndex": end} for start, end in bounds],
        "countedStartedAt": COUNTED_STARTED_AT,
        "countedEndedAt": None,
    }
    return upload | {"formatVersion": 2, "passes": [job_pass]}


@pytest.mark.parametrize("bounds", [[], [(0, 2), (5, 10)]])
def test_ranges_download_as_uploaded(owner, upload, bounds):
    upload = add_removed_ranges(upload, *bounds)
    job_id = owner.upload_job(upload).json()["id"]
    assert owner.request("GET", f"/jobs/{job_id}").json()["passes"] == upload["passes"]


@pytest.mark.parametrize("bounds", [[(3, 3)], [(5, 8), (0, 2)], [(0, 4), (3, 6)], [(0, 100_000)]])
def test_invalid_ranges_are_refused(owner, upload, bounds):
    assert owner.upload_job(add_removed_ranges(upload, *bounds)).status_code == 422


def test_pass_with_ranges_and_a_trim_is_refused(owner, upload):
    upload = replace_member(add_removed_ranges(upload), "passes.0.trimIndex", 4)
    assert owner.upload_job(upload).status_code == 422
