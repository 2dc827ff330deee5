"""Prints the OpenAPI document: `python -m swathline.openapi > openapi.json`."""

import json
from typing import Any

from fastapi import FastAPI

from swathline.api import api_router
from swathline.documents.schemas import WriteBatch
from swathline.jobs.schemas import JobUpload


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Swathline", version="1.0.0", separate_input_output_schemas=False)
    app.include_router(api_router)
    document = app.openapi()
    # The upload routes parse their own bodies, so FastAPI does not collect these schemas.
    schemas = document["components"]["schemas"]
    for model in (JobUpload, WriteBatch):
        schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
        for name, definition in {**schema.pop("$defs"), model.__name__: schema}.items():
            schemas.setdefault(name, definition)
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
