from datetime import UTC, datetime, timedelta

import pytest

from dev.sample_farm import create_product, generate_field, generate_job
from swathline.listings.selection import DEFAULT_PAGE_SIZE
from tests.support.clock import ManualClock
from tests.support.pages import get_page_text

NOW = datetime(2027, 5, 14, 16, tzinfo=UTC)
HOME = generate_field("Home 80", "Pine Farms")
HOME_PATH = f"/fields/{HOME['id']}"


@pytest.fixture
def clock():
    return ManualClock(NOW)


def generate_spray(name="Burndown", hours=12, field=HOME, **members):
    """The work ends at `NOW`, which is 11:00 AM at the field."""
    products = [create_product("Roundup", reentry_hours=hours)]
    options = {"start_times": [NOW - timedelta(hours=1)], "products": products} | members
    return generate_job(name, field=field, **options)


def read_text(browser, path):
    return get_page_text(browser.get(path).raise_for_status())


def test_list_has_each_field_with_its_latest_reentry_time(browser, owner):
    owner.write_field(HOME)
    owner.upload_jobs(generate_spray(hours=48), generate_spray(hours=4))
    expected_text = "Home 80 No entry until May 16, 2027, 11:00 AM Spray · May 14, 2027 2 142.3 ac"
    assert expected_text in read_text(browser, "/fields")


def test_farm_map_has_restricted_ground_without_a_field(browser, owner):
    upload = generate_spray(field=None)
    owner.write_field(HOME)
    owner.upload_jobs(upload)
    link = f'class="feature-restricted" href="/backups/{upload["job"]["id"]}"'
    assert link in browser.get("/fields").text


def test_map_names_and_links_a_field_whose_label_is_dropped(browser, owner):
    fields = [generate_field(f"Long field name {index}", column=index) for index in (0, 1, 20)]
    for field in fields:
        owner.write_field(field)
    html = browser.get("/fields").text
    assert html.count("<text ") < len(fields)
    assert "Point at or tap a shape for its name" in html
    for field in fields:
        assert f'href="/fields/{field["id"]}" tabindex="-1"><title>{field["name"]}<' in html


def test_list_omits_a_field_that_only_a_job_describes(browser, owner):
    owner.upload_jobs(generate_job("Burndown", field=HOME))
    assert "No backed-up fields yet" in read_text(browser, "/fields")


def test_list_has_a_restricted_field_that_only_a_job_describes(browser, owner):
    owner.upload_jobs(generate_spray())
    text = read_text(browser, "/fields")
    assert "Home 80 No entry until May 14, 2027, 11:00 PM Not backed up" in text


def test_field_that_only_a_job_describes_keeps_its_history(browser, owner):
    owner.upload_jobs(generate_job("Burndown", field=HOME))
    assert "Burndown" in read_text(browser, HOME_PATH)


def test_list_omits_a_deleted_field(browser, owner):
    owner.upload_jobs(generate_job("Burndown", field=HOME))
    owner.write_field(HOME, owner.write_field(HOME), is_deleted=True)
    assert "No backed-up fields yet" in read_text(browser, "/fields")


@pytest.mark.parametrize(("search", "expected_text"), [("PINE 80", "1 field"), ("x", "No fields")])
def test_list_is_searched_by_name_and_customer(browser, owner, search, expected_text):
    owner.write_field(HOME)
    owner.write_field(generate_field("West 80"))
    assert expected_text in read_text(browser, f"/fields?q={search}")


def test_field_page_has_its_own_history(browser, owner):
    owner.write_field(HOME)
    owner.upload_jobs(generate_spray(is_entered=True), generate_job("Elsewhere"))
    text = read_text(browser, HOME_PATH)
    assert "Pine Farms · FSA farm 1234" in text
    assert "acres covered 10.00 job 1" in text
    assert "Burndown No entry until May 14, 2027, 11:00 PM Entered" in text


def test_field_page_without_jobs_says_so(browser, owner):
    owner.write_field(HOME)
    assert "No jobs in this field yet" in read_text(browser, HOME_PATH)


@pytest.mark.parametrize("path", ["/fields?q=%00", "/fields/1", f"{HOME_PATH}?sort=id"])
def test_invalid_address_is_refused(browser, path):
    assert browser.get(path).status_code == 422


def test_pages_omit_the_data_of_another_user(other_browser, owner):
    owner.write_field(HOME)
    owner.upload_jobs(generate_spray())
    assert other_browser.get(HOME_PATH).status_code == 404
    assert "No backed-up fields yet" in read_text(other_browser, "/fields")
    assert "No backed-up job restricts entry" in read_text(other_browser, "/no-entry")


def test_signed_out_browser_is_sent_to_sign_in(client):
    paths = ["/fields", HOME_PATH, "/no-entry", "/backups/jobs.csv", "/backups/jobs.geojson"]
    assert {client.get(path).url.path for path in paths} == {"/"}


def test_notice_has_field_product_and_an_unambiguous_time(browser, owner):
    owner.upload_jobs(generate_spray(hours=13))
    text = read_text(browser, "/no-entry")
    assert "Home 80 Job: Burndown Pine Farms" in text
    assert "Roundup Interval 13 h Saturday, May 15, 2027 12:00 AM (00:00, UTC-05:00)" in text


def test_notice_has_jobs_whatever_became_of_their_field(browser, owner):
    deleted_field = generate_field("Deleted field")
    owner.write_field(deleted_field, owner.write_field(deleted_field), is_deleted=True)
    owner.upload_jobs(
        generate_spray(field=deleted_field),
        generate_spray(field=generate_field("Local field")),
        generate_spray("Ditch", field=None),
        generate_spray("Entered job", field=None, is_entered=True),
        generate_spray("Failed job", field=None, hasCoverageFailed=True),
    )
    text = read_text(browser, "/no-entry?q=x&page=x")
    names = ["Deleted field", "Local field", "Ditch", "Entered job", "Failed job"]
    assert [name for name in names if name in text] == names


def test_notice_is_not_paged(browser, owner):
    job_count = DEFAULT_PAGE_SIZE + 1
    owner.upload_jobs(*(generate_spray() for _ in range(job_count)))
    assert read_text(browser, "/no-entry").count("Job: Burndown") == job_count


def test_notice_begins_with_the_count_of_both_parts(browser, owner):
    owner.upload_jobs(generate_spray(), generate_spray(hours=None))
    assert "The complete list has 2 jobs." in read_text(browser, "/no-entry")


def test_notice_has_both_names_of_a_renamed_field(browser, owner):
    owner.write_field(HOME | {"name": "Homestead"})
    owner.upload_jobs(generate_spray())
    assert "Homestead Earlier name: Home 80" in read_text(browser, "/no-entry")


def test_notice_rounds_up_in_the_offset_of_the_reentry_time(browser, owner):
    upload = generate_spray()
    upload["summary"] |= {"reentryAt": "2027-05-14T20:09:01.000Z", "reentryUtcOffsetMinutes": -240}
    owner.upload_jobs(upload)
    assert "4:10 PM (16:10, UTC-04:00)" in read_text(browser, "/no-entry")


def test_notice_drops_a_job_when_its_interval_ends(browser, owner, clock):
    owner.upload_jobs(generate_spray())
    clock.advance_time(hours=12)
    assert "No backed-up job restricts entry" in read_text(browser, "/no-entry")


def test_notice_warns_when_one_product_has_no_interval(browser, owner):
    products = [create_product("A"), create_product("B", reentry_hours=None)]
    owner.upload_jobs(generate_spray(products=products))
    assert "It may be later" in read_text(browser, "/no-entry")


@pytest.mark.parametrize(("implement_type", "is_listed"), [("spray", True), ("plant", False)])
def test_notice_lists_a_recent_spray_without_an_interval(browser, owner, implement_type, is_listed):
    owner.upload_jobs(generate_spray(hours=None, implementType=implement_type))
    assert ("Check the label" in read_text(browser, "/no-entry")) == is_listed
