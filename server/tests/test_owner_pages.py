import re

import pytest

from tests.support.pages import get_page_text, sign_in_browser

HTML_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def page_path(job_path):
    return job_path.replace("/jobs/", "/backups/")


def test_owner_sees_customer_and_license_number(browser, page_path):
    text = get_page_text(browser.get(page_path))
    assert "Customer Creekside Farms 100 County Road 7" in text
    assert "License number IA-0048213" in text


def test_owner_downloads_geojson_without_sharing(browser, page_path):
    assert browser.get(f"{page_path}/coverage.geojson").json()["type"] == "FeatureCollection"


@pytest.mark.parametrize("headers", [HTML_HEADERS, {}])
@pytest.mark.parametrize("path", ["/backups", "{page_path}", "{page_path}/coverage.geojson"])
def test_signed_out_browser_is_sent_to_sign_in(client, page_path, path, headers):
    assert client.get(path.format(page_path=page_path), headers=headers).url.path == "/"


@pytest.mark.parametrize("suffix", ["", "/coverage.geojson"])
def test_job_of_another_user_is_absent(client, mailer, page_path, suffix):
    sign_in_browser(client, mailer, "other@example.com")
    assert client.get(page_path + suffix).status_code == 404


@pytest.mark.usefixtures("page_path")
def test_list_omits_jobs_of_another_user(client, mailer):
    response = sign_in_browser(client, mailer, "other@example.com")
    assert "No backed-up jobs yet" in get_page_text(response)


@pytest.mark.parametrize("path", ["/missing", "/backups/x", "/backups?page=x", "/fields/x"])
def test_bad_address_gets_a_page(browser, path):
    assert "There is nothing here" in get_page_text(browser.get(path, headers=HTML_HEADERS))


def test_every_referenced_static_file_is_served(browser, page_path):
    html = browser.get(page_path).text + browser.get("/no-entry").text
    paths = set(re.findall(r'"(/static/[^"]+)"', html))
    assert {browser.get(path).status_code for path in paths} == {200}
