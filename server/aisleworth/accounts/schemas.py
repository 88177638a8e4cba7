from uuid import UUID

from aisleworth.core.schemas import ApiModel
from aisleworth.seller_links.schemas import SellerLink


class Account(ApiModel):
    id: UUID
    email: str
    can_email_exports: bool
    seller_link: SellerLink
