"""Building blocks of the response models."""

from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel, to_pascal

from aisleworth.core.money import round_to_cents

Payload = TypeVar("Payload")


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class PascalCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)


class Envelope(BaseModel, Generic[Payload]):
    payload: Payload


class MoneyAmount(PascalCaseModel):
    amount: Annotated[Decimal, AfterValidator(round_to_cents)]
