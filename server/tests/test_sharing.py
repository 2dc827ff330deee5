import pytest

from tests.support.constants import PUBLIC_URL
from tests.support.pages import get_page_text
from tests.support.uploads import rename_job


def test_sharing_again_returns_the_same_link(owner, job_path, share_path):
    assert owner.request("POST", f"{job_path}/share").json()["url"] == PUBLIC_URL + share_path


def test_link_shows_the_latest_upload(client, owner, upload, share_path):
    owner.upload_job(rename_job(upload, "Renamed", 1))
    assert "Renamed" in get_page_text(client.get(share_path))


@pytest.mark.parametrize("deleted_path", ["{job_path}/share", "{job_path}", "/account"])
@pytest.mark.parametrize("suffix", ["", "/coverage.geojson"])
def test_revoked_link_gets_a_404_page(client, owner, job_path, share_path, deleted_path, suffix):
    owner.request("DELETE", deleted_path.format(job_path=job_path))
    response = client.get(share_path + suffix)
    assert response.status_code == 404
    assert "This job is not shared" in get_page_text(response)


def test_revoked_link_stays_revoked_when_sharing_is_turned_on_again(
    client, owner, job_path, share_path
):
    owner.request("DELETE", f"{job_path}/share")
    owner.request("POST", f"{job_path}/share")
    assert client.get(share_path).status_code == 404


def test_revoking_without_a_link_succeeds(owner, job_path):
    assert owner.request("DELETE", f"{job_path}/share").status_code == 204


@pytest.mark.parametrize("token", ["%00", "%F0%9F%8C%BD", "x" * 3000], ids=["NUL", "emoji", "long"])
def test_malformed_token_gets_a_404(client, token):
    assert client.get(f"/s/{token}").status_code == 404


@pytest.mark.parametrize("suffix", ["", "/coverage.geojson"])
@pytest.mark.parametrize("private_text", ["Creekside", "County Road", "IA-0048213", "owner@"])
def test_public_link_omits_private_details(client, share_path, suffix, private_text):
    assert private_text not in client.get(share_path + suffix).raise_for_status().text


def test_shared_page_is_not_indexed_cached_or_sent_as_referrer(client, share_path):
    headers = client.get(share_path).headers
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_shared_page_allows_only_images_from_another_origin(client, share_path):
    policy = client.get(share_path).headers["Content-Security-Policy"]
    assert policy.startswith("default-src 'self'; img-src 'self' https://tiles.example.com;")


def test_geojson_holds_the_outline(client, upload, share_path):
    features = client.get(f"{share_path}/coverage.geojson").json()["features"]
    outline = {item["properties"]["layer"]: item["geometry"]["coordinates"] for item in features}
    assert outline == upload["outline"]


def test_geojson_properties_are_totals_alone(client, share_path):
    feature = client.get(f"{share_path}/coverage.geojson").json()["features"][0]
    assert feature["properties"] == {
        "layer": "covered",
        "areaM2": 323_748.48,
        "acres": pytest.approx(80),
        "hectares": pytest.approx(32.374848),
        "distanceM": 50,
        "durationS": 10,
    }
