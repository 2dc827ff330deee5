import re
from datetime import UTC, datetime
from html import unescape

import pytest
from sqlalchemy import Engine, event

from dev.sample_farm import create_product, generate_field, generate_job
from swathline.listings.selection import DEFAULT_PAGE_SIZE
from tests.support.pages import get_page_text

HOME = generate_field("Home 80", "Pine Farms")
CREEK = generate_field("Creek", "Oak Farms", column=1)
# 9 PM on May 31 at the field.
MAY_31 = datetime(2026, 6, 1, 2, tzinfo=UTC)
JUNE_3 = datetime(2026, 6, 3, 15, tzinfo=UTC)


@pytest.fixture
def season(owner):
    owner.write_field(HOME)
    owner.upload_jobs(
        generate_job("Burndown", 10, field=HOME, products=[create_product("Round up")]),
        generate_job(
            "Peña's 100%",
            20,
            field=CREEK,
            start_times=[MAY_31, JUNE_3],
            products=[create_product("Urea", 50, "lb")],
            operator="Ann Lee",
        ),
        generate_job(
            "ditch",
            40,
            start_times=[datetime(2025, 9, 1, 15, tzinfo=UTC)],
            products=[create_product("ROUNDUP", 1, "qt")],
            customer=" pine  farms\n1 Main St",
        ),
    )


def list_job_names(response):
    pattern = r'<a href="/backups/[\w-]{36}">.*?<span class="clamped">(.*?)</span>'
    return [unescape(name) for name in re.findall(pattern, response.text, re.DOTALL)]


def find_link(response, label):
    return unescape(re.search(rf'href="([^"#]+)[^"]*">{label}', response.text)[1])


@pytest.mark.usefixtures("season")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Peña's 100%", "Burndown", "ditch"]),
        ({"q": "PENAS urea"}, ["Peña's 100%"]),
        ({"q": "%"}, ["Peña's 100%"]),
        ({"q": "_"}, []),
        ({"q": "\\"}, []),
        ({"q": "/"}, []),
        ({"q": "' OR 1=1 --"}, []),
        ({"customer": "Pine Farms"}, ["Burndown", "ditch"]),
        ({"field": CREEK["id"]}, ["Peña's 100%"]),
        ({"operator": "ann  lee"}, ["Peña's 100%"]),
        ({"product": "Roundup", "from": "2026-01-01"}, ["Burndown"]),
        ({"from": "2026-05-31", "to": "2026-05-31"}, ["Peña's 100%"]),
        ({"from": "2026-06-01", "to": "2026-06-02"}, []),
        ({"from": "2026-05-14", "to": "2025-01-01"}, ["Burndown", "ditch"]),
        (
            {"from": "", "field": "", "sort": "job", "order": "asc"},
            ["Burndown", "ditch", "Peña's 100%"],
        ),
        ({"sort": "area"}, ["ditch", "Peña's 100%", "Burndown"]),
        ({"sort": "field"}, ["Burndown", "Peña's 100%", "ditch"]),
        ({"sort": "product"}, ["Peña's 100%", "Burndown", "ditch"]),
    ],
)
def test_query_selects_and_orders_the_jobs(browser, query, expected_names):
    assert (
        list_job_names(browser.get("/backups", params=query).raise_for_status()) == expected_names
    )


@pytest.mark.usefixtures("season")
def test_totals_merge_the_spellings_and_units_of_a_product(browser):
    text = get_page_text(browser.get("/backups"))
    assert "acres covered 70.00 jobs 3 fields 2 Product used ROUNDUP 12.5 gal Urea 1,000 lb" in text


@pytest.mark.usefixtures("season")
def test_totals_count_only_the_days_within_the_dates(browser):
    text = get_page_text(browser.get("/backups?from=2026-06-01"))
    assert "acres covered 10.00" in text
    assert "only the days within these dates count. Product used Urea 500 lb" in text


@pytest.mark.usefixtures("season")
def test_map_has_the_fields_of_the_selection_and_its_jobs_without_one(browser):
    html = browser.get("/backups?customer=pine+farms").text
    assert sorted(re.findall(r'tabindex="-1"><title>(.*?)<', html)) == ["Home 80", "ditch"]


@pytest.mark.parametrize(
    ("width_unit", "product_unit", "expected_text"),
    [
        ("ft", "kg", "Urea 220.5 lb 100 kg Calculated"),
        ("ft", "L", "Urea 26.42 gal 100 L Calculated"),
        ("ft", "bu", "Urea 100 bu Calculated"),
        ("m", "lb", "Urea 45.36 kg 100 lb Calculated"),
        ("m", "kg", "Urea 100 kg Calculated"),
    ],
)
def test_product_total_is_in_the_unit_system_of_the_account(
    browser, owner, width_unit, product_unit, expected_text
):
    products = [create_product("Urea", 10, product_unit)]
    owner.upload_jobs(generate_job("A", 10, products=products, widthUnit=width_unit))
    assert expected_text in get_page_text(browser.get("/backups"))


def test_job_without_an_area_is_not_counted_as_zero(browser, owner):
    owner.upload_jobs(
        generate_job("A", 0, products=[create_product("Urea")], hasCoverageFailed=True)
    )
    text = get_page_text(browser.get("/backups"))
    assert "acres covered \N{EN DASH} job 1 fields 0 Not included: 1 job whose area" in text
    assert "Urea 1 job without an amount" in text


def test_entered_job_is_marked(browser, owner):
    owner.upload_jobs(generate_job("Spot spray", is_entered=True))
    assert "Spot spray Entered May 14, 2026" in get_page_text(browser.get("/backups"))


def test_job_without_work_is_listed_on_the_day_of_its_creation(browser, owner, upload):
    upload["summary"] |= {"days": [], "reentryAt": None}
    owner.upload_jobs(upload)
    assert list_job_names(browser.get("/backups?to=2026-05-14")) == ["North quarter"]


def test_next_page_keeps_the_filters_and_the_order(browser, owner):
    owner.upload_jobs(*(generate_job(f"Job {i:02}") for i in range(DEFAULT_PAGE_SIZE + 1)))
    owner.upload_jobs(generate_job("Other"))
    next_url = find_link(browser.get("/backups?q=job&sort=job&order=asc"), "Next")
    assert list_job_names(browser.get(next_url)) == [f"Job {DEFAULT_PAGE_SIZE}"]


@pytest.mark.usefixtures("season")
def test_print_link_opens_every_job_of_the_selection(browser):
    response = browser.get("/backups?customer=pine+farms&order=asc&size=1&page=2")
    assert list_job_names(browser.get(find_link(response, "Print"))) == ["ditch", "Burndown"]


@pytest.mark.usefixtures("season")
def test_one_page_of_several_says_on_paper_that_it_is_incomplete(browser):
    expected_text = "This list is not complete: it has jobs 1 to 2 of 3. The totals are for all 3."
    assert expected_text in get_page_text(browser.get("/backups?size=2"))


@pytest.mark.usefixtures("season")
def test_whole_list_has_no_warning(browser):
    assert "not complete" not in browser.get("/backups").text


@pytest.mark.usefixtures("season")
def test_page_past_the_end_is_the_last(browser):
    assert len(list_job_names(browser.get("/backups?page=9"))) == 3


def test_list_follows_a_replaced_job(browser, owner):
    upload = generate_job("A", customer="Pine Farms")
    upload["baseRevision"] = owner.upload_job(upload).json()["revision"]
    browser.get("/backups")
    upload["job"]["customer"] = "Oak Farms"
    owner.upload_jobs(upload)
    assert "All customers Oak Farms All fields" in get_page_text(browser.get("/backups"))


def test_list_omits_a_deleted_job(browser, owner, job_path):
    owner.request("DELETE", job_path).raise_for_status()
    assert "No backed-up jobs yet" in get_page_text(browser.get("/backups"))


def test_job_is_found_by_the_new_name_of_its_field(browser, owner):
    owner.upload_jobs(generate_job("Burndown", field=HOME))
    owner.write_field(HOME | {"name": "Homestead"}, owner.write_field(HOME))
    assert list_job_names(browser.get("/backups?q=homestead")) == ["Burndown"]


def test_jobs_are_sorted_by_the_new_name_of_their_field(browser, owner):
    owner.write_field(HOME | {"name": "airport"})
    owner.upload_jobs(generate_job("Burndown", field=HOME), generate_job("Urea", field=CREEK))
    assert list_job_names(browser.get("/backups?sort=field&order=asc")) == ["Burndown", "Urea"]


@pytest.fixture
def renamed_and_deleted_field(owner):
    """Its latest job has the new name, which the table shows for both jobs."""
    renamed_field = HOME | {"name": "Airport"}
    owner.upload_jobs(
        generate_job("Burndown", field=HOME),
        generate_job("Fungicide", field=renamed_field, start_times=[JUNE_3]),
        generate_job("Urea", field=CREEK),
    )
    owner.write_field(renamed_field, owner.write_field(renamed_field), is_deleted=True)


@pytest.mark.usefixtures("renamed_and_deleted_field")
def test_jobs_are_found_by_the_last_name_of_a_deleted_field(browser):
    assert list_job_names(browser.get("/backups?q=airport")) == ["Fungicide", "Burndown"]


@pytest.mark.usefixtures("renamed_and_deleted_field")
def test_jobs_are_sorted_by_the_last_name_of_a_deleted_field(browser):
    response = browser.get("/backups?sort=field&order=asc")
    assert list_job_names(response) == ["Fungicide", "Burndown", "Urea"]


@pytest.mark.parametrize("column", ["job", "field", "customer", "product", "operator"])
def test_names_are_sorted_without_accents_and_with_numbers_by_value(browser, owner, column):
    names = ["Étang", "Pass 2", "pass 10"]
    for name in names:
        field, products = generate_field(name, name), [create_product(name)]
        owner.upload_jobs(generate_job(name, field=field, products=products, operator=name))
    assert list_job_names(browser.get(f"/backups?sort={column}&order=asc")) == names


@pytest.mark.parametrize("path", ["/backups", "/fields", "/no-entry", f"/fields/{HOME['id']}"])
def test_markup_in_names_stays_text(browser, owner, clock, path):
    text = '"><img src=x>'
    field = HOME | {"name": text, "customer": text, "notes": text}
    owner.write_field(field)
    members = {"start_times": [clock.get_time()], "products": [create_product(text)]}
    owner.upload_jobs(generate_job(text, field=field, operator=text, **members))
    html = browser.get(path, params={"q": text}).text
    assert "&lt;img src=x&gt;" in html
    assert "<img src=x" not in html


@pytest.mark.parametrize("path", ["/backups", "/backups/jobs.csv", "/backups/jobs.geojson"])
def test_invalid_query_is_refused(browser, path):
    queries = ["from=May", "field=1", "sort=id", "order=up", "page=0", "q=%00", f"q={'a' * 201}"]
    queries += ["size=0", "size=1001"]
    assert {browser.get(f"{path}?{query}").status_code for query in queries} == {422}


@pytest.mark.usefixtures("season")
def test_filter_by_the_field_of_another_user_reveals_nothing(other_browser, other_user):
    other_user.upload_jobs(generate_job("Own job"))
    text = get_page_text(other_browser.get(f"/backups?field={HOME['id']}"))
    assert "No jobs match" in text
    assert not re.search("Home 80|Pine Farms|Urea", text)


@pytest.mark.usefixtures("season")
@pytest.mark.parametrize("path", ["/backups?q=e", "/backups/jobs.csv", f"/fields/{HOME['id']}"])
def test_list_reads_no_track_or_outline(browser, path):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        browser.get(path).raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    assert "job_listings" in "".join(statements)
    assert "_gzip" not in "".join(statements)
