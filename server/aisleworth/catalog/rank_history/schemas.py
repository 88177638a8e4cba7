import datetime

from pydantic import Field

from aisleworth.core.schemas import ApiModel, Currency, Money


class RankSnapshot(ApiModel):
    date: datetime.date
    rank: int
    price: Money | None = Field(description="The new buy box price.")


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
