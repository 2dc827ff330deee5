import re
from datetime import UTC, date, datetime
from pathlib import Path

import psycopg
import pytest
from alembic import command
from psycopg.rows import dict_row
from sqlalchemy import inspect

from dev.databases import (
    SERVER_DIRECTORY,
    create_alembic_config,
    create_temporary_database,
    migrate_database,
)
from dev.sample_farm import generate_field, generate_job
from swathline.database import create_database_engine
from swathline.sync.writes import ROW_OVERHEAD_BYTES
from tests.support.accounts import sign_in_account
from tests.support.constants import OWNER_EMAIL
from tests.support.pages import get_page_text, sign_in_browser

RELEASE_FIXTURE = Path(__file__).parent / "fixtures" / "release_1_0_0.sql"


@pytest.fixture(scope="module")
def upgraded_database_url():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(RELEASE_FIXTURE.read_text())
        migrate_database(database_url)
        yield database_url


@pytest.fixture
def upgraded_client(upgraded_database_url, create_client):
    return create_client(database_url=upgraded_database_url)


def test_models_match_the_migrations(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_import_no_application_code():
    sources = [path.read_text() for path in SERVER_DIRECTORY.glob("migrations/versions/*.py")]
    assert sources
    assert not re.search(r"(from|import) swathline", "".join(sources))


def test_models_match_an_upgraded_release_database(upgraded_database_url):
    command.check(create_alembic_config(upgraded_database_url))


def test_job_of_the_release_database_can_be_restored(upgraded_client, mailer):
    owner = sign_in_account(upgraded_client, mailer, OWNER_EMAIL)
    (summary,) = owner.request("GET", "/jobs").json()["items"]
    download = owner.request("GET", f"/jobs/{summary['id']}").json()
    assert download["job"]["areaM2"] == 323_748.48
    assert len(download["passes"][0]["points"]["lat"]) == 10


def test_link_of_the_release_database_opens(upgraded_client):
    assert "80.00 acres" in get_page_text(upgraded_client.get("/s/release-fixture"))


def test_job_of_the_release_database_gets_a_new_thumbnail():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(RELEASE_FIXTURE.read_text())
            connection.execute("UPDATE public.jobs SET thumbnail_path = ''")
        migrate_database(database_url)
        with psycopg.connect(database_url) as connection:
            [(path,)] = connection.execute("SELECT thumbnail_path FROM jobs")
    assert path.startswith("M")


def test_job_of_the_release_database_gets_its_listing(upgraded_database_url):
    expected_columns = {
        "name": "North quarter",
        "customer": "Creekside Farms",
        "operator_key": "sprayeroperator",
        "field_id": None,
        "area_m2": 323_748.48,
        "day_dates": [date(2026, 5, 14)],
        "reentry_at": datetime(2026, 5, 15, 2, 5, 10, tzinfo=UTC),
        "has_missing_interval": False,
        "product_keys": ["glufosinate280sl"],
        "product_amounts": [2688],
        "product_units": ["fl oz"],
    }
    with psycopg.connect(upgraded_database_url, row_factory=dict_row) as connection:
        [listing] = connection.execute("SELECT * FROM job_listings")
    assert {name: listing[name] for name in expected_columns} == expected_columns


def test_job_of_the_release_database_is_found_and_summed(upgraded_client, mailer):
    sign_in_browser(upgraded_client, mailer, OWNER_EMAIL)
    query = {"q": "glufosinate", "customer": "creekside farms", "from": "2026-05-14"}
    text = get_page_text(upgraded_client.get("/backups", params=query))
    assert "acres covered 80.00 job 1" in text
    assert "Glufosinate 280 SL 21.0 gal" in text


def test_migration_derives_the_listings_that_uploads_store(create_client, mailer):
    def read_listings():
        with psycopg.connect(database_url) as connection:
            tables = ("job_listings", "field_listings")
            return [connection.execute(f"SELECT * FROM {name}").fetchall() for name in tables]

    with create_temporary_database() as database_url:
        migrate_database(database_url)
        owner = sign_in_account(create_client(database_url=database_url), mailer, OWNER_EMAIL)
        field = generate_field("Home 80")
        owner.write_field(field)
        owner.upload_jobs(generate_job("Burndown", field=field))
        uploaded_listings = read_listings()
        command.downgrade(create_alembic_config(database_url), "0003")
        migrate_database(database_url)
        assert read_listings() == uploaded_listings


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        command.downgrade(create_alembic_config(database_url), "base")
        engine = create_database_engine(database_url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()
    assert table_names == ["alembic_version"]


def test_job_of_the_release_database_is_in_the_feed(upgraded_client, mailer):
    owner = sign_in_account(upgraded_client, mailer, OWNER_EMAIL)
    (summary,) = owner.request("GET", "/changes").json()["jobs"]
    job = owner.request("GET", f"/jobs/{summary['id']}").json()["job"]
    members = ("name", "areaM2", "pointCount", "updatedAt", "finishedAt")
    assert [summary[name] for name in members] == [job[name] for name in members]
    assert (summary["formatVersion"], summary["shareToken"]) == (1, "release-fixture")


def test_repeated_upload_of_a_released_job_changes_nothing(upgraded_client, mailer):
    owner = sign_in_account(upgraded_client, mailer, OWNER_EMAIL)
    (summary,) = owner.request("GET", "/jobs").json()["items"]
    download = owner.request("GET", f"/jobs/{summary['id']}").json()
    upload = {name: download[name] for name in ("job", "passes", "outline", "summary")}
    assert owner.upload_job(upload | {"baseRevision": None}).json() == summary


def test_job_of_the_release_database_counts_toward_the_quota(
    upgraded_database_url, create_client, mailer, upload
):
    client = create_client(database_url=upgraded_database_url, account_quota_bytes=1)
    owner = sign_in_account(client, mailer, OWNER_EMAIL)
    assert owner.upload_job(upload).json()["usedBytes"] > ROW_OVERHEAD_BYTES
