"""What the contract suite, which also runs against the in-memory backend, cannot check."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event

from dev.sample_jobs import generate_upload
from swathline.documents.contents import CONTENT_MODELS
from swathline.documents.schemas import MAXIMUM_CONTENT_BYTES
from swathline.schemas import ApiModel
from tests.support.accounts import Account
from tests.support.uploads import replace_member


@pytest.fixture(autouse=True)
def accept_any_mix(monkeypatch):
    """These tests are about the mechanism, so their documents have no schema."""
    monkeypatch.delitem(CONTENT_MODELS, "mix")


def create_write(**members):
    defaults = {"kind": "mix", "id": str(uuid4()), "baseRevision": None, "formatVersion": 2}
    return defaults | {"content": {"name": "Burndown"}} | members


def write_documents(account, *writes):
    return account.request("POST", "/documents/write", json={"writes": writes}).json()["results"]


def read_documents(account, *writes):
    keys = [{"kind": write["kind"], "id": write["id"]} for write in writes]
    return account.request("POST", "/documents/read", json={"keys": keys}).json()


def test_feed_misses_no_change_under_concurrent_writes(create_client, owner):
    devices = [Account(create_client(), owner.access_token) for _ in range(3)]

    def write_items(device):
        item_ids = []
        for _ in range(5):
            item_ids.append(write_documents(device, create_write())[0]["id"])
            item_ids.append(device.upload_job(generate_upload()).json()["id"])
        return item_ids

    seen_ids, since = [], 0
    with ThreadPoolExecutor(len(devices)) as executor:
        futures = [executor.submit(write_items, device) for device in devices]
        while True:
            is_done = all(future.done() for future in futures)
            page = owner.request("GET", f"/changes?since={since}&limit=2").json()
            seen_ids += [item["id"] for item in page["jobs"] + page["documents"]]
            since = page["revision"]
            if is_done and not page["hasMore"]:
                break
    assert sorted(seen_ids) == sorted(item_id for future in futures for item_id in future.result())


@pytest.mark.usefixtures("job_path")
def test_feed_without_a_change_only_authenticates(create_client, owner):
    device = Account(create_client(), owner.access_token)
    statements = []
    engine = device.client.app.state.context.database.kw["bind"]
    event.listen(engine, "before_execute", lambda _, statement, *rest: statements.append(statement))
    device.request("GET", "/changes?since=1").raise_for_status()
    assert len(statements) == 1


@pytest.mark.usefixtures("job_path")
def test_items_of_another_account_are_absent(owner, other_user):
    write = create_write()
    write_documents(owner, write)
    write_documents(other_user, write | {"baseRevision": 2, "content": None}, create_write())
    page = other_user.request("GET", "/changes").json()
    assert (len(page["documents"]), page["jobs"], page["tombstones"]) == (1, [], [])
    assert read_documents(other_user, write)["documents"] == []
    assert len(read_documents(owner, write)["documents"]) == 1


def test_read_stops_before_its_size_limit(owner):
    writes = [create_write(content={"name": "x" * 1_500_000}) for _ in range(3)]
    for write in writes:
        write_documents(owner, write)
    page = read_documents(owner, create_write(), *writes)
    assert (page["keyCount"], len(page["documents"])) == (3, 2)


def test_oversized_content_is_rejected_alone(owner):
    oversized = create_write(content={"name": "x" * MAXIMUM_CONTENT_BYTES})
    results = write_documents(owner, oversized, create_write())
    assert [result["status"] for result in results] == ["rejected", "saved"]


def test_unknown_member_of_a_kind_with_a_schema_is_rejected_by_name(owner, monkeypatch):
    class Mix(ApiModel):
        name: str

    monkeypatch.setitem(CONTENT_MODELS, "mix", Mix)
    (result,) = write_documents(owner, create_write(content={"name": "A", "color": "red"}))
    assert (result["status"], result["detail"].split(":")[0]) == ("rejected", "color")


@pytest.fixture
def full_account(create_client, owner, job_path):
    """The owner on a server whose quota has room for the uploaded job only."""
    probe = Account(create_client(account_quota_bytes=1), owner.access_token)
    used_bytes = probe.upload_job(generate_upload()).json()["usedBytes"]
    return Account(create_client(account_quota_bytes=used_bytes), owner.access_token)


def test_full_account_refuses_a_job(full_account):
    response = full_account.upload_job(generate_upload())
    assert (response.status_code, response.json()["code"]) == (507, "quota_exceeded")


def test_full_account_refuses_a_document(full_account):
    assert write_documents(full_account, create_write())[0]["status"] == "quotaExceeded"


def test_full_account_accepts_a_smaller_revision(full_account, upload):
    smaller_upload = replace_member(upload, "job.notes", None) | {"baseRevision": 1}
    assert full_account.upload_job(smaller_upload).status_code == 200


def test_deletion_frees_the_quota(full_account, upload, job_path):
    full_account.request("DELETE", job_path)
    assert full_account.upload_job(upload).status_code == 200
