"""A fake of a.co and amzn.to."""

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

router = APIRouter(prefix="/short-links")


@router.get("/d/demo")
@router.get("/demo")
async def redirect_to_sample_product() -> RedirectResponse:
    return RedirectResponse("https://www.amazon.com/dp/B0DEMO0001?ref=share", status_code=301)
