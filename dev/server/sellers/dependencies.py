from typing import Annotated

from fastapi import Depends, Request

from dev.server.sellers.account import SellerAccount
from dev.server.sellers.sample_year import create_account


class SellerAccounts(dict[str, SellerAccount]):
    """The accounts by seller id. Each is created on first use, and lasts until a restart."""

    def __missing__(self, seller_id: str) -> SellerAccount:
        self[seller_id] = create_account(seller_id)
        return self[seller_id]


async def get_seller_accounts(request: Request) -> SellerAccounts:
    accounts: SellerAccounts = request.app.state.seller_accounts
    return accounts


SellerAccountsDep = Annotated[SellerAccounts, Depends(get_seller_accounts)]
