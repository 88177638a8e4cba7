import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aisleworth.core.database.columns import MoneyColumn
from aisleworth.core.database.engine import Base
from aisleworth.core.schemas import Currency
from aisleworth.integrations.amazon.transactions import TransactionKind
from aisleworth.sales.schemas import ImportStatus

# The `sku` or `asin` of a SellerSkuRecord where Amazon names none. A unique key cannot use null.
MISSING_IDENTIFIER = ""


class SalesImportRecord(Base):
    """The state of one user's import. These rows are the import job's work queue.

    Deleting the seller link deletes this row, and with it everything that was imported.
    """

    __tablename__ = "sales_imports"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("seller_links.user_id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[ImportStatus]
    # The IANA time zone of the seller's calendar days. Null until a phone has sent it.
    time_zone: Mapped[str | None]
    history_start: Mapped[datetime.datetime]

    requested_at: Mapped[datetime.datetime]
    due_at: Mapped[datetime.datetime] = mapped_column(index=True)
    # Set while a process runs the import. Only that process can store results.
    claim_id: Mapped[UUID | None]
    failure_count: Mapped[int] = mapped_column(default=0)

    # Transactions are read one time window after another. Everything before the start is stored.
    window_start: Mapped[datetime.datetime]
    window_day_count: Mapped[int]
    # Set between the pages of a window, because `next_token` is valid for that window only.
    window_end: Mapped[datetime.datetime | None]
    next_token: Mapped[str | None]
    transaction_count: Mapped[int] = mapped_column(default=0)

    imported_at: Mapped[datetime.datetime | None]
    inventory_imported_at: Mapped[datetime.datetime | None]
    # The buy item revision and time zone that the ledger reflects, apart from flagged SKUs.
    matched_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    matched_time_zone: Mapped[str | None]

    def convert_to_date(self, timestamp: datetime.datetime) -> datetime.date:
        """Return the seller's calendar date at `timestamp`."""
        zone = ZoneInfo(self.time_zone) if self.time_zone else datetime.UTC
        return timestamp.astimezone(zone).date()


class SellerSkuRecord(Base):
    """A SKU from the seller's transactions or FBA inventory, with its current stock."""

    __tablename__ = "seller_skus"
    __table_args__ = (
        UniqueConstraint("user_id", "currency", "sku", "asin"),
        Index(None, "user_id", postgresql_where="needs_matching"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("sales_imports.user_id", ondelete="CASCADE"))
    currency: Mapped[Currency]
    sku: Mapped[str]
    asin: Mapped[str]
    title: Mapped[str | None]
    fnsku: Mapped[str | None]
    is_used: Mapped[bool | None]
    in_stock_count: Mapped[int] = mapped_column(default=0)
    inbound_count: Mapped[int] = mapped_column(default=0)
    # How many of the units in stock and inbound have a known buy cost, and the sum of those costs.
    costed_stock_count: Mapped[int] = mapped_column(default=0)
    stock_cost: Mapped[MoneyColumn] = mapped_column(default=0)
    # The ledger entries of this SKU's ASIN are out of date.
    needs_matching: Mapped[bool] = mapped_column(default=True)


class SkuAmountsRecord(Base):
    """The columns that an imported line passes on to its ledger entries."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID]
    seller_sku_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("seller_skus.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[TransactionKind]
    order_id: Mapped[str | None]
    # Negative for units that came back.
    unit_count: Mapped[int]
    revenue: Mapped[MoneyColumn]
    net_proceeds: Mapped[MoneyColumn]


class TransactionLineRecord(SkuAmountsRecord):
    """One SKU's part of an Amazon transaction, as it was imported."""

    __tablename__ = "transaction_lines"
    __table_args__ = (Index(None, "user_id", "transaction_key"),)

    transaction_key: Mapped[str]
    posted_at: Mapped[datetime.datetime]


class LedgerEntryRecord(SkuAmountsRecord):
    """The units of a transaction line that one purchase supplied. Reports read only these rows.

    They are derived data: `sales.ledger` rebuilds them from the lines and the purchases.
    """

    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "user_id", "currency", "date"), Index(None, "item_id"))

    currency: Mapped[Currency]
    date: Mapped[datetime.date]
    item_id: Mapped[UUID | None]
    # Null if the units have neither a purchase nor an entered cost.
    buy_cost: Mapped[MoneyColumn | None]
    own_costs: Mapped[MoneyColumn]
    # `net_proceeds` less the known costs. Reports exclude sales and refunds with no `buy_cost`.
    profit: Mapped[MoneyColumn]


class SkuCostRecord(Base):
    """The unit cost that a user entered for a SKU's units without a purchase."""

    __tablename__ = "sku_costs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    currency: Mapped[Currency] = mapped_column(primary_key=True)
    sku: Mapped[str] = mapped_column(primary_key=True)
    unit_cost: Mapped[MoneyColumn]
