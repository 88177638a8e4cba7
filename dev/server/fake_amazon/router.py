from fastapi import APIRouter, Depends

from dev.server.fake_amazon import (
    authorization,
    catalog,
    fees,
    finances,
    inventory,
    pricing,
    restrictions,
)
from dev.server.fake_amazon.gateway import admit_call

router = APIRouter(prefix="/amazon")
router.include_router(authorization.router)
for api in (catalog, pricing, fees, restrictions, finances, inventory):
    router.include_router(api.router, dependencies=[Depends(admit_call)])
