import secrets

import pytest
from pydantic import ValidationError

from dev.processes import TIMEOUT_S, find_free_port, run_module
from swathline.settings import ProductionSettings
from tests.support.constants import PUBLIC_URL

VALID_SETTINGS = {
    "database_url": "postgresql://127.0.0.1/unused",
    "redis_url": "redis://127.0.0.1",
    "public_url": PUBLIC_URL,
    "secret_key": secrets.token_hex(32),
}


def run_until_exit(module, environment, log_path):
    with run_module([module, "--port", str(find_free_port())], environment, log_path) as process:
        return process.wait(TIMEOUT_S), log_path.read_text()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "db.example.com/swathline"),
        ("database_url", "postgresql://db.example.com:port/swathline"),
        ("secret_key", "0123456789abcdef"),
        ("secret_key", "x" * 64),
        ("secret_key", "Change-This-To-A-Long-Random-Value-123"),
        ("public_url", "http://backup.example.com"),
        ("public_url", "https://example.com/backup"),
        ("tile_url", "https://tiles.example.com/{zoom}/{y}/{x}"),
    ],
)
def test_invalid_setting_is_refused(name, value):
    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**VALID_SETTINGS | {name: value})


@pytest.mark.parametrize("secret_key", ["", "changeme"])
def test_server_refuses_to_start_without_a_real_secret(tmp_path, secret_key):
    settings = VALID_SETTINGS | {"secret_key": secret_key}
    environment = {name.upper(): value for name, value in settings.items()}
    exit_code, output = run_until_exit("swathline", environment, tmp_path / "log")
    assert exit_code == 1
    assert output.startswith("SECRET_KEY: ")


def test_dev_server_says_what_to_do_without_postgresql(tmp_path):
    environment = {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/absent"}
    exit_code, output = run_until_exit("dev", environment, tmp_path / "log")
    assert exit_code == 1
    assert output.splitlines()[1].startswith("Start PostgreSQL, or set DATABASE_URL")
