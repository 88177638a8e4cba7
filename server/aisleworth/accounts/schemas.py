from uuid import UUID

from aisleworth.auth.models import IdentityProvider
from aisleworth.core.schemas import ApiModel
from aisleworth.seller_links.schemas import SellerLink


class Account(ApiModel):
    id: UUID
    email: str
    identity_provider: IdentityProvider
    can_email_exports: bool
    seller_link: SellerLink


class AccountDeletionQuery(ApiModel):
    user_id: UUID


class AccountDeletionStatus(ApiModel):
    is_deleted: bool
