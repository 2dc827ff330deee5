"""The JSON routes, which are the ones that `openapi.json` describes."""

from fastapi import APIRouter
from pydantic.alias_generators import to_camel

from swathline.auth.routes import router as auth_router
from swathline.documents.routes import router as documents_router
from swathline.errors import describe_errors
from swathline.health.routes import router as health_router
from swathline.jobs.routes import router as jobs_router
from swathline.sharing.routes import router as sharing_router
from swathline.sync.routes import router as sync_router
from swathline.weather.routes import router as weather_router

api_router = APIRouter(
    responses=describe_errors(503), generate_unique_id_function=lambda route: to_camel(route.name)
)
for router in (
    auth_router,
    jobs_router,
    sharing_router,
    documents_router,
    sync_router,
    weather_router,
    health_router,
):
    api_router.include_router(router)
