from fastapi import APIRouter

from swathline.web import owner_pages, shared_pages, sign_in_pages

web_router = APIRouter()
web_router.include_router(sign_in_pages.page_router)
web_router.include_router(sign_in_pages.form_router)
web_router.include_router(owner_pages.router)
web_router.include_router(shared_pages.router)
