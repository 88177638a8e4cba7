"""Column types that several domains share."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel
from sqlalchemy import Dialect, Numeric, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import mapped_column

MoneyColumn = Annotated[Decimal, mapped_column(Numeric(11, 2))]


class PydanticJson(TypeDecorator[BaseModel]):
    """A JSONB column that holds one instance of `model`."""

    impl = JSONB
    cache_ok = True

    def __init__(self, model: type[BaseModel]) -> None:
        super().__init__(none_as_null=True)
        self.model = model

    def process_bind_param(self, value: BaseModel | None, _dialect: Dialect) -> object:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: object, _dialect: Dialect) -> BaseModel | None:
        return None if value is None else self.model.model_validate(value)
