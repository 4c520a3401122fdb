from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from nods.settings import Settings

TEMPLATES = Environment(
    loader=PackageLoader("nods.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    auto_reload=False,
    trim_blocks=True,
    lstrip_blocks=True,
)

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # An invite page's URL is a secret.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}


def render_page(
    template_name: str, settings: Settings, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(settings=settings, **values)
    return HTMLResponse(html, status_code, PAGE_HEADERS)
