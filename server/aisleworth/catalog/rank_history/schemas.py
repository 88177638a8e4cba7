import datetime

from pydantic import Field

from aisleworth.core.schemas import ApiModel, Currency, Money


class RankSnapshot(ApiModel):
    date: datetime.date
    rank: int
    price: Money | None = Field(description="The new buy box price.")


class HistorySummary(ApiModel):
    """Averages over the days that have a snapshot: of the last 90, or the last 30 for "recent"."""

    average_price: Money | None = Field(default=None, description="Of the new buy box.")
    price_day_count: int = 0
    average_rank: int | None = None
    rank_day_count: int = 0
    recent_average_rank: int | None = None
    recent_rank_day_count: int = 0
    recent_sales_estimate: int | None = Field(
        default=None, description="Units in 30 days at recentAverageRank. Needs 14 recent days."
    )


class RankHistory(ApiModel):
    asin: str
    currency: Currency
    start_date: datetime.date
    end_date: datetime.date
    day_count: int = Field(description="Days with a snapshot.")
    span_days: int = Field(description="Days from the first snapshot through endDate.")
    average_rank: int | None
    min_rank: int | None
    max_rank: int | None
    price_day_count: int
    average_price: Money | None
    min_price: Money | None
    max_price: Money | None
    snapshots: list[RankSnapshot] = Field(description="Oldest first.")
