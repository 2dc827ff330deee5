import pytest

from dev.sample_farm import generate_job
from tests.support.pages import get_page_text


def submit_units(browser, units, path="/units"):
    browser.get("/backups")
    csrf_token = browser.cookies["__Host-swathline_csrf"]
    return browser.post(path, data={"csrf_token": csrf_token, "units": units})


def upload_with_units(account, units):
    upload = generate_job("A", widthUnit="ft")
    return account.request("PUT", f"/jobs/{upload['job']['id']}?units={units}", json=upload)


def test_account_without_a_setting_follows_most_of_its_jobs(browser, owner):
    owner.upload_jobs(*(generate_job("A", widthUnit=unit) for unit in ("m", "m", "ft")))
    text = get_page_text(browser.get("/backups"))
    assert "hectares covered 12.14" in text
    assert text.count("4.05 ha") == 3


def test_first_setting_of_an_app_becomes_the_accounts(browser, owner):
    upload_with_units(owner, "hectares")
    upload_with_units(owner, "acres")
    assert "hectares covered" in get_page_text(browser.get("/backups"))


def test_setting_arrives_with_documents_too(browser, owner):
    owner.request("POST", "/documents/write?units=hectares", json={"writes": []})
    assert 'value="hectares" aria-pressed="true"' in browser.get("/fields").text


def test_choice_applies_to_shared_links_and_returns_to_the_page(browser, share_path):
    response = submit_units(browser, "hectares", "/units?next=/fields")
    assert response.url.path == "/fields"
    assert "32.37 hectares" in get_page_text(browser.get(share_path))


def test_change_feed_continues_after_a_choice(browser, owner):
    submit_units(browser, "hectares")
    page = owner.request("GET", "/changes?since=0").json()
    assert (page["revision"], page["hasMore"]) == (1, False)


def test_unknown_units_are_refused(browser, owner):
    assert submit_units(browser, "rods").status_code == 422
    assert upload_with_units(owner, "rods").status_code == 422


def test_choice_needs_the_csrf_token(browser):
    assert browser.post("/units", data={"units": "hectares"}).status_code == 403


@pytest.mark.usefixtures("job_path")
def test_choice_of_another_user_changes_nothing(browser, other_browser):
    submit_units(other_browser, "hectares").raise_for_status()
    assert "acres covered" in get_page_text(browser.get("/backups"))
