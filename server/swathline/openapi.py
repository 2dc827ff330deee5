"""Prints the OpenAPI document: `python -m swathline.openapi > openapi.json`."""

import json
from typing import Any

from fastapi import FastAPI

from swathline.api import api_router
from swathline.documents.contents import CONTENT_MODELS
from swathline.documents.schemas import WriteBatch
from swathline.jobs.schemas import JobUpload
from swathline.schemas import ApiModel


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Swathline", version="2.0.0", separate_input_output_schemas=False)
    app.include_router(api_router)
    document = app.openapi()
    # The upload routes parse their own bodies, so FastAPI does not collect these schemas.
    schemas = document["components"]["schemas"]
    models: list[type[ApiModel]] = [JobUpload, WriteBatch, *CONTENT_MODELS.values()]
    for model in models:
        schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
        for name, definition in {**schema.pop("$defs", {}), model.__name__: schema}.items():
            schemas.setdefault(name, definition)
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
