"""The HTML pages that send a browser's user back to the app."""

from html import escape
from pathlib import Path
from string import Template

_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text(encoding="utf-8"))


def render_page(*, title: str, message: str, app_url: str, footnote: str) -> str:
    """Return a page whose one button opens the deep link `app_url`."""
    return _TEMPLATE.substitute(
        title=escape(title),
        message=escape(message),
        app_url=escape(app_url),
        footnote=escape(footnote),
    )
