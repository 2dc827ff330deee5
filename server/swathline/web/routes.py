from fastapi import APIRouter

from swathline.web import (
    account_pages,
    field_pages,
    job_list_pages,
    owner_pages,
    shared_pages,
    sign_in_pages,
)

web_router = APIRouter()
web_router.include_router(sign_in_pages.page_router)
web_router.include_router(sign_in_pages.form_router)
# Its downloads precede `/backups/{job_id}`, which would match their paths.
web_router.include_router(job_list_pages.router)
web_router.include_router(owner_pages.router)
web_router.include_router(field_pages.router)
web_router.include_router(account_pages.router)
web_router.include_router(shared_pages.router)
