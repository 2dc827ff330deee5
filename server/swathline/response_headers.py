from urllib.parse import urlsplit

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def build_content_security_policy(tile_url: str) -> str:
    tile_origin = "{0.scheme}://{0.netloc}".format(urlsplit(tile_url))
    return (
        f"default-src 'self'; img-src 'self' {tile_origin}; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )


class ResponseHeadersMiddleware:
    """Keeps responses, and the tokens in their URLs, out of caches, indexes and referrers."""

    def __init__(self, app: ASGIApp, tile_url: str) -> None:
        self.app = app
        self.headers = {
            "Content-Security-Policy": build_content_security_policy(tile_url),
            "Referrer-Policy": "no-referrer",
            "X-Content-Type-Options": "nosniff",
            "X-Robots-Tag": "noindex, nofollow",
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_static_file = scope.get("path", "").startswith("/static/")

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(self.headers)
                headers["Cache-Control"] = "no-cache" if is_static_file else "no-store"
            await send(message)

        await self.app(scope, receive, send_with_headers)
