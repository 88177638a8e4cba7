import tomllib
from decimal import Decimal
from pathlib import Path

from dev.server.samples.product import SampleModel, UsedGrade


class SamplePurchase(SampleModel):
    asin: str
    quantity: int
    buy_cost: Decimal
    used_grade: UsedGrade | None = None
    shelf_life_days: int | None = None
    supplier: str | None = None
    """Overrides the supplier of the list."""


class SampleBuyList(SampleModel):
    name: str
    age_days: int
    supplier: str
    is_exported: bool = False
    is_archived: bool = False
    purchases: list[SamplePurchase]
    """Newest first."""


def load_sample_buy_lists() -> list[SampleBuyList]:
    tables = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [SampleBuyList(name=name, **fields) for name, fields in tables.items()]
