from fastapi import APIRouter, Depends

from dev.server.fake_amazon import authorization, catalog, fees, pricing, restrictions
from dev.server.fake_amazon.gateway import admit_call

router = APIRouter(prefix="/amazon")
router.include_router(authorization.router)
for api_router in (catalog.router, pricing.router, fees.router, restrictions.router):
    router.include_router(api_router, dependencies=[Depends(admit_call)])
