import gc
from contextlib import ExitStack
from dataclasses import replace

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
from swathline.web.cookies import ACCESS_COOKIE, BROWSER_ACCESS_LIFETIME, get_cookie_key
from tests.support.accounts import Account, issue_access_token
from tests.support.clock import ManualClock
from tests.support.constants import OWNER_EMAIL, PUBLIC_URL, SECRET_KEY, TILE_URL
from tests.support.pages import sign_in_browser

CLIENT_ADDRESS = "192.0.2.1"
CLIENT_PORT = 50000


def pytest_collection_finish():
    # The garbage collector would otherwise scan every imported module again and again.
    gc.freeze()


def create_test_app(database_url, clock, mailer, forecast_client=None, **overrides):
    defaults = {"secret_key": SECRET_KEY, "public_url": PUBLIC_URL, "tile_url": TILE_URL}
    return create_app(
        Settings(database_url=database_url, **defaults | overrides),
        mailer=mailer,
        forecast_client=forecast_client or FixedForecastClient(clock),
        clock=clock,
    )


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
            database_url=empty_database_url, mailer=mailer, address=CLIENT_ADDRESS, **options
        ):
            app = create_test_app(database_url, clock, mailer, **options)
            return stack.enter_context(TestClient(app, PUBLIC_URL, client=(address, CLIENT_PORT)))

        yield create_test_client


@pytest.fixture(scope="session")
def session_client(database_url):
    app = create_test_app(database_url, ManualClock(), OutboxMailer())
    with TestClient(app, PUBLIC_URL, client=(CLIENT_ADDRESS, CLIENT_PORT)) as client:
        yield client


@pytest.fixture
def client(session_client, empty_database_url, clock, mailer):
    """The session's application, with this test's clock, mailer, limits and cookies.

    It keeps its compiled routes and SQL, its connections and its event loop, which take longer to
    create than most tests take to run. A test that alters those uses `create_client`.
    """
    state = session_client.app.state
    state.context = replace(
        create_test_app(empty_database_url, clock, mailer).state.context,
        database=state.context.database,
        change_listener=state.context.change_listener,
    )
    session_client.cookies.clear()
    return session_client


@pytest.fixture
def owner(client):
    return Account(client, issue_access_token(client, OWNER_EMAIL))


@pytest.fixture
def other_user(client):
    return Account(client, issue_access_token(client, "other@example.com"))


@pytest.fixture
def browser(client):
    cookie_key = get_cookie_key(client.app.state.context, ACCESS_COOKIE)
    access_token = issue_access_token(client, OWNER_EMAIL, BROWSER_ACCESS_LIFETIME)
    client.cookies.set(cookie_key, access_token, client.base_url.host)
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
