"""The schema of each kind of document."""

import json
from typing import Any

from swathline.documents.field_schemas import FieldContent, FlagContent
from swathline.documents.guidance_schemas import GuidanceLineContent
from swathline.documents.implement_schemas import ImplementContent, MixContent
from swathline.documents.schemas import MAXIMUM_CONTENT_BYTES, DocumentKind
from swathline.schemas import ApiModel

# The content of a kind that has no model here may be any JSON object.
CONTENT_MODELS: dict[DocumentKind, type[ApiModel]] = {
    "field": FieldContent,
    "flag": FlagContent,
    "guidanceLine": GuidanceLineContent,
    "implement": ImplementContent,
    "mix": MixContent,
}


def encode_content(kind: DocumentKind, content: dict[str, Any]) -> bytes:
    """Return the JSON of `content` with exactly its members, or raise `ValueError`."""
    content_json = json.dumps(
        content, allow_nan=False, ensure_ascii=False, separators=(",", ":")
    ).encode()
    if len(content_json) > MAXIMUM_CONTENT_BYTES:
        raise ValueError(f"content exceeds {MAXIMUM_CONTENT_BYTES} bytes")
    if model := CONTENT_MODELS.get(kind):
        model.model_validate_json(content_json, strict=True)
    return content_json
