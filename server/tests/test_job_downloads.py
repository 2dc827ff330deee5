import csv
import io
from datetime import UTC, datetime

import pytest

from dev.sample_farm import create_product, generate_field, generate_job
from swathline.web.downloads import source
from swathline.web.units import SQUARE_METERS_PER_ACRE

HOME = generate_field("Home 80", "Pine Farms")
MIX = [create_product("Roundup", 32, "fl oz"), create_product("AMS", 2, "lb")]
TWO_DAYS = [datetime(2026, 5, 31, 15, tzinfo=UTC), datetime(2026, 6, 1, 15, tzinfo=UTC)]


@pytest.fixture
def season(owner, monkeypatch):
    monkeypatch.setattr(source, "MAXIMUM_BATCH_COUNT", 2)
    owner.upload_jobs(
        generate_job("Burndown", 10, field=HOME, products=MIX),
        generate_job("Post", 20, field=HOME, start_times=TWO_DAYS, products=MIX),
        generate_job("Spot", 4, products=[create_product("ROUNDUP", 1, "qt")], is_entered=True),
    )


def read_csv(browser, **query):
    content = browser.get("/backups/jobs.csv", params=query).raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def read_features(browser, **query):
    return browser.get("/backups/jobs.geojson", params=query).json()["features"]


def sum_column(rows, heading):
    return sum(float(row[heading] or 0) for row in rows)


@pytest.mark.usefixtures("season")
def test_csv_columns_sum_to_the_totals(browser):
    rows = read_csv(browser)
    field_acres = HOME["areaM2"] / SQUARE_METERS_PER_ACRE
    assert sum_column(rows, "Covered (ac)") == 34
    assert sum_column(rows, "Field area, once a field (ac)") == pytest.approx(field_acres)
    assert sum_column([row for row in rows if row["Product"] == "Roundup"], "Product total") == 8.5


@pytest.mark.parametrize("order", ["asc", "desc"])
def test_field_area_is_that_of_the_latest_job_in_any_order(browser, owner, order):
    smaller_field = {**HOME, "areaM2": 50 * SQUARE_METERS_PER_ACRE}
    owner.upload_jobs(
        generate_job("Before", field=HOME, start_times=TWO_DAYS[:1]),
        generate_job("After", field=smaller_field, start_times=TWO_DAYS[1:]),
    )
    assert sum_column(read_csv(browser, order=order), "Field area, once a field (ac)") == 50


def test_customer_matches_without_accents_and_with_either_apostrophe(browser, owner):
    names = ["Peña\u2019s Farm", "PENA'S FARM", "Pine Farm"]
    owner.upload_jobs(*(generate_job("A", 10, customer=name) for name in names))
    assert sum_column(read_csv(browser, customer=names[0]), "Covered (ac)") == 20


@pytest.mark.usefixtures("season")
@pytest.mark.parametrize("heading", ["Covered (ac)", "Product total"])
def test_csv_files_of_adjacent_dates_add_up(browser, heading):
    rows = read_csv(browser, to="2026-05-31") + read_csv(browser, **{"from": "2026-06-01"})
    assert sum_column(rows, heading) == sum_column(read_csv(browser), heading)


@pytest.mark.usefixtures("season")
def test_geojson_has_one_feature_for_each_job(browser):
    features = read_features(browser, customer="pine farms", page=2)
    assert [item["properties"]["area_ac"] for item in features] == pytest.approx([20, 10])
    assert features[0]["geometry"] == {"type": "MultiPolygon", "coordinates": HOME["boundary"]}


@pytest.mark.usefixtures("season")
def test_entered_job_is_marked(browser):
    [row], [feature] = read_csv(browser, q="spot"), read_features(browser, q="spot")
    assert (row["Area source"], row["Overlap (ac)"]) == ("Entered", "")
    assert (feature["properties"]["source"], feature["geometry"]) == ("entered", None)


def test_area_that_could_not_be_calculated_is_not_zero(browser, owner):
    owner.upload_jobs(generate_job("A", 0, hasCoverageFailed=True))
    assert read_csv(browser)[0]["Covered (ac)"] == "Not calculated"
    assert read_features(browser)[0]["properties"]["area_m2"] is None


@pytest.mark.parametrize("text", ["=1+1", " @SUM(A1)", "-2\n=3", "\tx"])
def test_formula_stays_text(browser, owner, text):
    owner.upload_jobs(generate_job("A", notes=text))
    assert read_csv(browser)[0]["Notes"] == f"'{text}"


def test_file_name_is_plain_text(browser, owner):
    customer = 'Peña "../x";'
    owner.upload_jobs(generate_job("A", customer=customer))
    query = {"customer": customer, "from": "2026-01-01", "to": "2026-12-31"}
    disposition = browser.get("/backups/jobs.csv", params=query).headers["Content-Disposition"]
    assert disposition == 'attachment; filename="jobs-pena-x-2026.csv"'


@pytest.mark.usefixtures("season")
def test_downloads_omit_the_jobs_of_another_user(other_browser):
    assert read_csv(other_browser, field=HOME["id"]) == []
    assert read_features(other_browser) == []
