import re

import pytest

from tests.support.pages import get_page_text
from tests.support.uploads import replace_member

BOUNDARY = [[[[-93.63, 42.02], [-93.61, 42.02], [-93.61, 42.04], [-93.63, 42.02]]]]
FIELD_CHANGES = {
    "formatVersion": 2,
    "job.fieldId": "5f0c1f0e-6d0b-4a53-9f0b-0c6a4f1d2e3b",
    "job.field": {
        "name": "Creek <b>",
        "fsaFarmNumber": "7654321",
        "fsaTractNumber": None,
        "fsaFieldNumber": None,
        "areaM2": 404_685.6,
    },
    "job.outsideM2": 8093.7,
    "outline.outside": BOUNDARY,
    "outline.boundary": BOUNDARY,
}
IMPLEMENT = {
    "name": "Red <b> sprayer",
    "sectionWidthsM": [],
    "rearOffsetM": 0,
    "sideOffsetM": 0,
    "isTowed": False,
    "plannedOverlapM": 0,
    "capacity": None,
    "capacityUnit": None,
}


def create_load(number, kind, amount):
    return {
        "id": f"5f0c1f0e-6d0b-4a53-9f0b-0c6a4f1d2e3{number}",
        "kind": kind,
        "loadedAt": f"2026-05-14T1{number}:00:00.000Z",
        "utcOffsetMinutes": 0,
        "amount": amount,
        "unit": "gal",
    }


LOAD_CHANGES = {
    "job.loads": [
        create_load(0, "opening", None),
        create_load(1, "load", 1000),
        create_load(2, "adjustment", -12.5),
        create_load(3, "load", 175.95),
    ]
}
USAGE_CHANGES = {
    "summary.productTotals": [{"amount": 2560, "unit": "fl oz"}],
    "summary.usage": {
        "used": {"amount": 1200, "unit": "gal"},
        "calculated": {"amount": 1260, "unit": "gal"},
        "actualRate": {"rate": 14.2857, "rateUnit": "gal/ac"},
        "loaded": {"amount": 1250, "unit": "gal"},
        "left": {"amount": 50, "unit": "gal"},
        "products": [
            {"calculated": {"amount": 2688, "unit": "fl oz"}, "actualRate": 30.476, "ratio": 0.952}
        ],
    },
}
ENTERED_CHANGES = {
    "formatVersion": 2,
    "job.enteredWork": {
        "startedAt": "2026-05-14T14:05:00.000Z",
        "endedAt": "2026-05-14T16:05:00.000Z",
        "utcOffsetMinutes": -300,
        "areaM2": 323_748.48,
    },
    "job.notes": None,
    "passes": [],
}


@pytest.fixture
def open_shared_page(client, owner, upload, share_path):
    def open_page(changes):
        changed_upload = upload | {"baseRevision": 1}
        for path, value in changes.items():
            changed_upload = replace_member(changed_upload, path, value)
        owner.upload_job(changed_upload).raise_for_status()
        return client.get(share_path).raise_for_status()

    return open_page


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({}, "80.00 acres 32.37 ha"),
        ({"job.implement": IMPLEMENT}, "Implement Red <b> sprayer · Spray"),
        ({"job.hasAutoShutoff": True}, "Automatic shut-off Used"),
        ({}, "Overlap 4.00 ac Missed 0.40 ac"),
        ({}, "Covered Overlap Missed A-B line"),
        ({}, "Implement Spray · 90 ft"),
        ({}, "Target pest Waterhemp Spray volume 15 gal/ac"),
        ({}, "Glufosinate 280 SL 32 fl oz/ac 2,688 fl oz (21.0 gal) 00000-123"),
        ({}, "Glufosinate-ammonium 12 h"),
        (LOAD_CHANGES, "At the start May 14, 2026, 10:00 AM Not logged"),
        (LOAD_CHANGES, "-12.5 gal Load 2 May 14, 2026, 1:00 PM 176 gal"),
        (USAGE_CHANGES, "1,200 gal 1,260 gal 14.3 gal/ac 1,250 gal loaded, less 50 gal left"),
        (USAGE_CHANGES, "32 fl oz/ac 30.5 fl oz/ac 2,560 fl oz (20.0 gal) 2,688 fl oz"),
        ({}, "applied area of 84.00 ac"),
        ({}, "Re-entry Allowed from May 14, 2026, 9:06 PM (UTC-05:00)"),
        ({"summary.reentryUtcOffsetMinutes": -360}, "from May 14, 2026, 8:06 PM (UTC-06:00)"),
        ({"job.products.0.reentryHours": None}, "Not every product has one: check the labels."),
        ({"job.createdAt": "2025-12-29T15:00:00.000Z"}, "Spray · May 14, 2026"),
        ({}, "9:05 AM 6 mph NW 68 °F Forecast"),
        ({}, "May 14, 2026 9:05 AM to 9:05 AM 10 s 80.00 ac 4.00 ac"),
        ({}, "local to the field (UTC-05:00)"),
        ({"job.widthUnit": "m"}, "32.37 hectares 80.00 ac"),
        ({"job.widthUnit": "m"}, "9.7 km/h NW 20 °C"),
        ({"job.hasCoverageFailed": True}, "The area could not be calculated."),
        ({"job.areaM2": 4_046_856}, "1,000.0 acres"),
        ({"job.distanceM": 16_093.44, "job.durationS": 7500}, "10.0 mi Duration 2:05 h"),
        ({"job.weatherReadings.0.windMph": 0, "job.weatherReadings.0.tempF": 0}, "0 mph NW 0 °F"),
        ({"job.products.0.reentryHours": 0}, "Glufosinate-ammonium 0 h"),
        ({"summary.days.0.endedAt": "2026-05-15T06:00:00.000Z"}, "to May 15, 2026, 1:00 AM"),
        ({"passes.0.isExcluded": True}, "1 recorded, 1 excluded"),
        ({"passes.0.trimIndex": 0}, "Pass 1, part removed"),
        (FIELD_CHANGES, "Field Creek <b>"),
        (FIELD_CHANGES, "Field area 100.0 ac Covered 80 % Left 20.00 ac Outside 2.00 ac"),
        (FIELD_CHANGES | {"outline.covered": []}, "Missed Left Outside"),
        ({"outline.covered": []}, "no covered ground"),
    ],
)
def test_page_shows_the_record(open_shared_page, changes, expected_text):
    assert expected_text in get_page_text(open_shared_page(changes))


@pytest.mark.parametrize("layer", ["covered", "overlap", "missed", "guidance"])
def test_map_draws_each_layer(open_shared_page, layer):
    assert f'<path class="layer-{layer}" d="M' in open_shared_page({}).text


@pytest.mark.parametrize(
    ("kind", "position_count", "expected_vertex_count"),
    [("straight", 2, 2), ("curve", 5, 5), ("circle", 2, 181), ("boundary", 0, 0)],
)
def test_map_draws_each_kind_of_line(open_shared_page, kind, position_count, expected_vertex_count):
    line = {
        "id": "6f0c1b52-93a4-4d1e-8f57-2b7e5c0d9a31",
        "name": "Terrace",
        "kind": kind,
        "positions": [[-93.6, 41.9 + index / 1000] for index in range(position_count)],
        "isEdge": False,
        "createdAt": "2026-05-14T14:00:00.000Z",
    }
    changes = {"job.guidanceLine": None, "job.guidance": {"line": line, "shiftM": 0.4}}
    paths = re.findall(r'class="layer-guidance" d="([^"]*)', open_shared_page(changes).text)
    assert "".join(paths).count(",") == expected_vertex_count


@pytest.mark.parametrize(
    "path", ["job.name", "job.notes", "job.crop", "job.products.0.name", "job.products.0.rateUnit"]
)
def test_user_text_is_escaped(open_shared_page, path):
    html = open_shared_page({path: "<b>bold</b>"}).text
    assert "&lt;b&gt;bold" in html
    assert "<b>" not in html


@pytest.mark.parametrize("layer", ["remaining", "outside", "boundary"])
def test_map_draws_a_field_layer_only_for_a_job_with_a_field(
    open_shared_page, client, share_path, layer
):
    assert f'class="layer-{layer}"' not in client.get(share_path).text
    assert f'<path class="layer-{layer}" d="M' in open_shared_page(FIELD_CHANGES).text


def test_public_page_omits_the_customer_and_the_farm_numbers(open_shared_page):
    html = open_shared_page(FIELD_CHANGES | {"job.customer": "Pine Farms"}).text
    assert "Pine Farms" not in html
    assert "7654321" not in html


def test_geojson_has_the_field_layers_with_their_areas(open_shared_page, client, share_path):
    open_shared_page(FIELD_CHANGES)
    features = client.get(f"{share_path}/coverage.geojson").json()["features"]
    areas_m2 = {item["properties"]["layer"]: item["properties"]["areaM2"] for item in features}
    assert (areas_m2["outside"], areas_m2["boundary"]) == (8093.7, 404_685.6)


def test_absent_values_leave_no_trace(open_shared_page, upload):
    changes = {
        "job.products.0": dict.fromkeys(upload["job"]["products"][0]),
        "summary": {"productTotals": [None], "reentryAt": None, "days": []},
        **{f"job.{name}": None for name in ("crop", "operator", "sprayVolumeUnit", "notes")},
        **{f"job.weatherReadings.0.{name}": None for name in ("windMph", "windDir", "tempF")},
    }
    words = get_page_text(open_shared_page(changes)).split()
    assert {"None", "False", "Operator", "Notes"}.isdisjoint(words)


def test_entered_job_is_marked(open_shared_page):
    page_text = get_page_text(open_shared_page(ENTERED_CHANGES))

    assert "80.00 acres 32.37 ha Entered by hand, not measured." in page_text


@pytest.mark.parametrize("label", ["Overlap", "Missed", "Distance", "Outside", "GeoJSON"])
def test_entered_job_shows_nothing_of_a_drive(open_shared_page, label):
    page_text = get_page_text(open_shared_page(FIELD_CHANGES | ENTERED_CHANGES))

    assert label not in page_text


def test_entered_job_has_no_geojson_feature(client, open_shared_page, share_path):
    open_shared_page(ENTERED_CHANGES)

    assert client.get(f"{share_path}/coverage.geojson").json()["features"] == []
