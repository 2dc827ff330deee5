from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates

from dev.fakes import OutboxMailer
from swathline.mail.message import SIGN_IN_SUBJECT

templates = Jinja2Templates(Path(__file__).parent / "templates")


def create_outbox_router(mailer: OutboxMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/outbox.json")
    def list_messages() -> list[dict[str, str]]:
        return [
            {"to": mail.recipient, "subject": SIGN_IN_SUBJECT, "link": mail.link, "code": mail.code}
            for mail in mailer.mails
        ]

    @router.get("/outbox")
    def show_outbox(request: Request) -> Response:
        return templates.TemplateResponse(request, "outbox.html", {"messages": list_messages()})

    return router
