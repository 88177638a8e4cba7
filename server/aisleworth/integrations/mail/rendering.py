"""Mail bodies, rendered from the files in templates/."""

from pathlib import Path
from string import Template

import aiofiles

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


async def render_template(template_name: str, **values: str) -> str:
    """Return templates/`template_name`.txt with each $placeholder replaced from `values`."""
    template_path = TEMPLATE_DIRECTORY / f"{template_name}.txt"
    async with aiofiles.open(template_path, encoding="utf-8") as template_file:
        return Template(await template_file.read()).substitute(values)
