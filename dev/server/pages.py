"""The HTML frame of the pages under /dev. A parameter ending in `_html` is already escaped."""

from html import escape

from fastapi.responses import HTMLResponse


def render_page(*, title: str, body_html: str) -> HTMLResponse:
    return HTMLResponse(
        f"""<!doctype html>
        <html lang="en">
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>{escape(title)}</title>
        <link rel="icon" href="data:,">
        <link rel="stylesheet" href="/dev/static/style.css">
        <body>{body_html}</body>
        </html>"""
    )


def render_dialog(*, service_name: str, title: str, subtitle: str, body_html: str) -> HTMLResponse:
    return render_page(
        title=title,
        body_html=f"""
        <main class="dialog">
          <p class="badge">Stand-in for {escape(service_name)}</p>
          <h1>{escape(title)}</h1>
          <p class="muted">{escape(subtitle)}</p>
          {body_html}
        </main>""",
    )
