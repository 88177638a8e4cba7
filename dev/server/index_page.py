"""The page at /dev: switches, sent mail and sample barcodes."""

from html import escape
from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from aisleworth.core.mail import Mail
from dev.server.pages import render_page
from dev.server.samples.barcodes import render_barcode_svg
from dev.server.samples.catalog import find_products_by_code
from dev.server.samples.scans import SAMPLE_SCANS, SampleScan
from dev.server.state import DevStateDep, Switches

NO_MAIL_HTML = '<p class="card muted">No mail yet. Choose "Email to me" in an export.</p>'

router = APIRouter()


@router.get("")
@router.get("/")
async def get_index_page(state: DevStateDep) -> HTMLResponse:
    mail_html = "".join(render_mail(mail) for mail in state.mail_sender.sent_mail)
    scans_html = "".join(render_scan(scan, state.public_url) for scan in SAMPLE_SCANS)
    return render_page(
        title="Aisleworth dev server",
        body_html=f"""
        <main>
          <h1>Aisleworth dev server</h1>
          <p class="muted">The real API, on stand-ins for Amazon, eBay, Google, Apple and mail.</p>
          <h2>Switches</h2>
          <form id="switches" class="grid" autocomplete="off">
            {render_switches(state.switches)}
            <button type="reset">Reset all switches</button>
          </form>
          <p id="switch-error" role="alert"></p>
          <h2>Sent mail</h2>
          <div class="grid">{mail_html or NO_MAIL_HTML}</div>
          <h2>Sample barcodes</h2>
          <div class="grid">{scans_html}</div>
        </main>
        <script src="/dev/static/switches.js"></script>""",
    )


def render_switches(switches: Switches) -> str:
    labels = []
    for name, value in switches.model_dump(exclude={"failing_operations"}).items():
        field = Switches.model_fields[name]
        if isinstance(value, bool):
            attributes = f'type="checkbox" {"checked" if value else ""}'
        else:
            attributes = f'type="number" min="0" value="{value}"'
        labels.append(
            f'<label class="card switch">{field.title}'
            f'<input name="{field.alias}" {attributes}></label>'
        )
    return "".join(labels)


def render_mail(mail: Mail) -> str:
    attachments_html = "".join(
        f'<a class="badge" download="{escape(attachment.file_name)}" '
        f'href="data:text/csv,{quote(attachment.content)}">{escape(attachment.file_name)}</a> '
        for attachment in mail.attachments
    )
    return f"""
    <article class="card">
      <h3>{escape(mail.subject)}</h3>
      <small>To {escape(mail.recipient)}</small>
      <p class="mail-body">{escape(mail.body)}</p>
      {attachments_html}
    </article>"""


def render_scan(scan: SampleScan, public_url: str) -> str:
    products = find_products_by_code(scan.code)
    image_url = products[0].get_image_url(public_url) if products else None
    image_html = f'<img src="{escape(image_url)}" alt="">' if image_url else ""
    return f"""
    <article class="card sample">
      <header>
        {image_html}
        <div><h3>{escape(scan.title)}</h3><small>{escape(scan.state)}</small></div>
      </header>
      <figure>{render_barcode_svg(scan.code)}<figcaption>{scan.code}</figcaption></figure>
    </article>"""
