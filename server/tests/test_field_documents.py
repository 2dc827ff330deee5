from uuid import uuid4

import pytest

BOUNDARY = [[[[-93.6, 41.9], [-93.59, 41.9], [-93.59, 41.91], [-93.6, 41.9]]]]
CREATED_AT = "2027-05-14T15:00:00.000Z"
CONTENTS = {
    "field": {
        "name": "Home 80",
        "customer": None,
        "fsaFarmNumber": "1234",
        "fsaTractNumber": None,
        "fsaFieldNumber": None,
        "notes": None,
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
        "areaM2": 460000,
        "bounds": {"west": -93.6, "south": 41.9, "east": -93.59, "north": 41.91},
        "outline": BOUNDARY,
        "boundary": BOUNDARY,
    },
    "implement": {
        "name": "Pull-type sprayer",
        "type": "spray",
        "widthM": 27,
        "widthUnit": "m",
        "sectionWidthsM": [9, 9, 9],
        "rearOffsetM": 6.7,
        "sideOffsetM": -0.5,
        "isTowed": True,
        "plannedOverlapM": 0.3,
        "capacity": 4000,
        "capacityUnit": "L",
        "hasAutoShutoff": False,
        "createdAt": CREATED_AT,
    },
    "mix": {
        "name": "Burndown",
        "products": [
            {
                "name": "Glyphosate 41%",
                "rate": 32,
                "rateUnit": "fl oz/ac",
                "registrationNumber": None,
                "activeIngredient": None,
                "reentryHours": 4,
            }
        ],
        "sprayVolume": 15,
        "sprayVolumeUnit": "gal/ac",
        "createdAt": CREATED_AT,
    },
    "guidanceLine": {
        "fieldId": str(uuid4()),
        "jobId": None,
        "name": "A-B line 0°",
        "kind": "straight",
        "positions": [[-93.6, 41.9], [-93.6, 41.91]],
        "isEdge": False,
        "createdAt": CREATED_AT,
        "isMigrated": True,
    },
    "flag": {
        "fieldId": str(uuid4()),
        "jobId": None,
        "type": "wetSpot",
        "note": None,
        "lat": 41.9,
        "lon": -93.6,
        "createdAt": CREATED_AT,
    },
}


def write_content(account, kind, changes):
    document_id = str(uuid4())
    content = {"id": document_id} | CONTENTS[kind] | changes
    write = {"kind": kind, "id": document_id, "baseRevision": None, "content": content}
    response = account.request("POST", "/documents/write", json={"writes": [write]})
    return response.json()["results"][0]["status"]


@pytest.mark.parametrize("kind", CONTENTS)
def test_valid_content_is_saved(owner, kind):
    assert write_content(owner, kind, {}) == "saved"


def test_imported_field_is_saved(owner):
    source = {"name": "Home 80", "boundaryId": str(uuid4())}
    changes = {"createdAt": None, "updatedAt": None, "source": source}

    assert write_content(owner, "field", changes) == "saved"


@pytest.mark.parametrize(
    ("kind", "changes"),
    [
        ("field", {"name": ""}),
        ("field", {"areaM2": 0}),
        ("field", {"boundary": []}),
        ("field", {"boundary": [[[[0, 91]] * 4]]}),
        ("implement", {"name": ""}),
        ("implement", {"widthM": 61}),
        ("implement", {"sectionWidthsM": [1] * 17}),
        ("implement", {"capacityUnit": "barrel"}),
        ("mix", {"products": []}),
        ("mix", {"sprayVolume": 0}),
        ("guidanceLine", {"kind": "boundary"}),
        ("guidanceLine", {"positions": [[-93.6, 41.9]]}),
        ("guidanceLine", {"positions": [[41.9, -93.6], [41.91, -93.6]]}),
        ("guidanceLine", {"fieldId": None}),
        ("flag", {"type": "tree"}),
        ("flag", {"fieldId": None}),
        ("flag", {"jobId": str(uuid4())}),
    ],
)
def test_invalid_content_is_rejected(owner, kind, changes):
    assert write_content(owner, kind, changes) == "rejected"
