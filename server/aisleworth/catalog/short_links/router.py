from fastapi import APIRouter, Depends
from pydantic import Field

from aisleworth.auth.dependencies import get_current_user
from aisleworth.core.context import Context
from aisleworth.core.schemas import ApiModel
from aisleworth.integrations.amazon.short_links import SHORT_LINK_PATTERN, fetch_link_target

router = APIRouter(tags=["products"])


class ShortLink(ApiModel):
    url: str = Field(pattern=SHORT_LINK_PATTERN)


class ShortLinkTarget(ApiModel):
    target_url: str | None = Field(description="Null if Amazon does not know the link.")


@router.post("/short-links/resolve", dependencies=[Depends(get_current_user)])
async def resolve_short_link(context: Context, link: ShortLink) -> ShortLinkTarget:
    """Return the URL that an a.co or amzn.to link redirects to. That URL is never requested."""
    return ShortLinkTarget(target_url=await fetch_link_target(context, link.url))
