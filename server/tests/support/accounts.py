from urllib.parse import parse_qs, urlsplit

from dev.sample_farm import build_field_write
from swathline.auth.access import grant_access
from swathline.auth.routes import ACCESS_LIFETIME


class Account:
    """Sends API requests with one access token."""

    def __init__(self, client, access_token):
        self.client = client
        self.access_token = access_token

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.access_token}"}
        return self.client.request(method, path, headers=authorization | (headers or {}), **options)

    def upload_job(self, upload):
        return self.request("PUT", f"/jobs/{upload['job']['id']}", json=upload)

    def upload_jobs(self, *uploads):
        for upload in uploads:
            self.upload_job(upload).raise_for_status()

    def write_field(self, field, base_revision=None, is_deleted=False):
        """Return the revision of the stored field or its tombstone."""
        write = build_field_write(field) | {"baseRevision": base_revision}
        writes = [write | {"content": None} if is_deleted else write]
        [result] = self.request("POST", "/documents/write", json={"writes": writes}).json()[
            "results"
        ]
        assert result["status"] == "saved"
        return result["revision"]

    def list_job_names(self):
        return [item["name"] for item in self.request("GET", "/jobs").json()["items"]]


def issue_access_token(client, email, lifetime=ACCESS_LIFETIME):
    """Sign in without mail and requests, which take longer than most tests."""
    context = client.app.state.context
    with context.database.begin() as session:
        return grant_access(context, session, email, lifetime).access_token


def get_link_token(link):
    return parse_qs(urlsplit(link).query)["token"][0]


def request_mail(client, mailer, email):
    client.post("/auth/request", json={"email": email}).raise_for_status()
    return mailer.mails[0]


def sign_in_account(client, mailer, email):
    token = get_link_token(request_mail(client, mailer, email).link)
    return Account(client, client.post("/auth/verify", json={"token": token}).json()["accessToken"])
