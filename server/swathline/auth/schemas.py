import re
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from swathline.schemas import NO_NUL_PATTERN, ApiModel


def normalize_email(email: str) -> str:
    # The To header would decode an RFC 2047 encoded word, and so name another recipient.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def remove_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", code)


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
LinkToken = Annotated[str, Field(max_length=200, pattern=NO_NUL_PATTERN)]
Code = Annotated[
    str, Field(max_length=32, pattern=NO_NUL_PATTERN), AfterValidator(remove_separators)
]


class EmailAddress(ApiModel):
    email: Email


class LinkCredentials(ApiModel):
    token: LinkToken


class CodeCredentials(ApiModel):
    email: Email
    code: Code


class SignInResult(ApiModel):
    user_id: UUID
    email: str
    access_token: str
