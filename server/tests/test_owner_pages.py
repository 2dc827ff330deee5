import re

import pytest

from dev.sample_jobs import generate_upload
from swathline.web.owner_pages import JOBS_PER_PAGE
from tests.support.constants import OWNER_EMAIL
from tests.support.pages import get_page_text, sign_in_browser

HTML_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def page_path(job_path):
    return job_path.replace("/jobs/", "/backups/")


@pytest.fixture
def browser(client, mailer):
    sign_in_browser(client, mailer, OWNER_EMAIL)
    return client


def test_list_links_to_each_job(browser, page_path):
    response = browser.get("/backups")
    assert "North quarter Spray · May 14, 2026 80.00 ac" in get_page_text(response)
    assert f'href="{page_path}"' in response.text


def test_list_is_ordered_and_dated_by_the_work(browser, owner):
    planned_early = generate_upload(name="Planned early", createdAt="2025-12-29T15:00:00.000Z")
    [first_day] = planned_early["summary"]["days"]
    planned_early["summary"]["days"].append(
        first_day
        | {
            "date": "2026-05-16",
            "startedAt": "2026-05-16T15:00:00.000Z",
            "endedAt": "2026-05-16T16:00:00.000Z",
        }
    )
    owner.upload_job(planned_early).raise_for_status()
    owner.upload_job(generate_upload()).raise_for_status()
    assert (
        "Planned early Spray · May 14, 2026 to May 16, 2026 80.00 ac North quarter"
        in get_page_text(browser.get("/backups"))
    )


def test_list_continues_on_a_second_page(browser, owner):
    for _ in range(JOBS_PER_PAGE + 1):
        owner.upload_job(generate_upload())
    next_path = re.search(r'href="(/backups\?cursor=[^"]+)"', browser.get("/backups").text)[1]
    assert get_page_text(browser.get(next_path)).count("North quarter") == 1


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


@pytest.mark.parametrize("path", ["/missing", "/backups/x", "/backups?cursor=x"])
def test_bad_address_gets_a_page(browser, path):
    assert "There is nothing here" in get_page_text(browser.get(path, headers=HTML_HEADERS))


def test_every_referenced_static_file_is_served(browser, page_path):
    html = browser.get(page_path).text + browser.get("/backups").text
    paths = set(re.findall(r'"(/static/[^"]+)"', html))
    assert {browser.get(path).status_code for path in paths} == {200}
