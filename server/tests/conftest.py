from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.databases import DatabaseSetupError, create_temporary_database, migrate_database
from dev.fakes import FixedForecastClient, OutboxMailer
from dev.sample_jobs import generate_upload
from swathline.app import create_app
from swathline.database import create_database_engine
from swathline.models import metadata
from swathline.settings import Settings
from tests.support.accounts import sign_in_account
from tests.support.clock import ManualClock
from tests.support.constants import OWNER_EMAIL, PUBLIC_URL, SECRET_KEY, TILE_URL
from tests.support.pages import sign_in_browser


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            migrate_database(url)
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def empty_database_url(database_url, engine):
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            connection.execute(delete(table))
    return database_url


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def mailer():
    return OutboxMailer()


@pytest.fixture
def create_client(empty_database_url, clock, mailer):
    """Each call starts another application on the same database, as a worker process does."""
    with ExitStack() as stack:

        def create_test_client(
            mailer=mailer, forecast_client=None, address="192.0.2.1", **overrides
        ):
            defaults = {
                "database_url": empty_database_url,
                "secret_key": SECRET_KEY,
                "public_url": PUBLIC_URL,
                "tile_url": TILE_URL,
            }
            app = create_app(
                Settings(**defaults | overrides),
                mailer=mailer,
                forecast_client=forecast_client or FixedForecastClient(clock),
                clock=clock,
            )
            return stack.enter_context(TestClient(app, PUBLIC_URL, client=(address, 50000)))

        yield create_test_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def owner(client, mailer):
    return sign_in_account(client, mailer, OWNER_EMAIL)


@pytest.fixture
def other_user(client, mailer):
    return sign_in_account(client, mailer, "other@example.com")


@pytest.fixture
def browser(client, mailer):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    return client


@pytest.fixture
def other_browser(create_client, mailer):
    client = create_client()
    sign_in_browser(client, mailer, "other@example.com")
    return client


@pytest.fixture
def upload():
    return generate_upload()


@pytest.fixture
def job_path(owner, upload):
    """The API path of `upload`, which the owner has uploaded."""
    owner.upload_job(upload).raise_for_status()
    return f"/jobs/{upload['job']['id']}"


@pytest.fixture
def share_path(owner, job_path):
    return f"/s/{owner.request('POST', f'{job_path}/share').json()['token']}"
