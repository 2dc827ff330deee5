"""Prints the OpenAPI document: `python -m swathline.openapi > openapi.json`."""

import json
from typing import Any

from fastapi import FastAPI

from swathline.api import api_router
from swathline.jobs.schemas import JobUpload


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Swathline", version="1.0.0", separate_input_output_schemas=False)
    app.include_router(api_router)
    document = app.openapi()
    # The upload route parses its own body, so FastAPI does not collect this schema.
    upload_schema = JobUpload.model_json_schema(ref_template="#/components/schemas/{model}")
    del upload_schema["$defs"]
    document["components"]["schemas"]["JobUpload"] = upload_schema
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
