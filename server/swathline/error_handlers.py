import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from swathline.errors import ApiError, format_validation_errors
from swathline.web.rendering import render_error_page

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(exc.OperationalError)(handle_database_error)
    app.exception_handler(exc.TimeoutError)(handle_database_error)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    if "text/html" in request.headers.get("accept", ""):
        return render_error_page(request, error)
    return JSONResponse(error.body.model_dump(mode="json"), error.status_code, error.headers)


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    status = HTTPStatus(error.status_code)
    api_error = ApiError(status, status.name.lower(), error.detail, error.headers)
    return await handle_api_error(request, api_error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    detail = format_validation_errors(error.errors())
    api_error = ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", detail)
    return await handle_api_error(request, api_error)


async def handle_database_error(request: Request, error: exc.SQLAlchemyError) -> Response:
    logger.error("Database unavailable: %s", error)
    api_error = ApiError(
        HTTPStatus.SERVICE_UNAVAILABLE,
        "database_unavailable",
        "The database is unavailable; retry the request later.",
    )
    return await handle_api_error(request, api_error)
