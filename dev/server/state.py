"""The in-memory state that the fake services and the /dev controls share."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dev.server.fake_amazon.rate_limits import RateLimitBuckets
from dev.server.fake_mail import FakeMailSender


class Switches(BaseModel):
    """Each title is the switch's label on the /dev page."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    upstream_429: bool = Field(default=False, title="Amazon and eBay answer 429")
    upstream_500: bool = Field(default=False, title="Amazon and eBay answer 500")
    upstream_timeout: bool = Field(default=False, title="Amazon and eBay time out")
    seller_token_revoked: bool = Field(default=False, title="Seller tokens are revoked")
    approval_granted: bool = Field(default=False, title="Approval is granted")
    api_401: bool = Field(default=False, title="The API answers 401")
    api_offline: bool = Field(default=False, title="The API is offline")
    real_rate_limits: bool = Field(default=False, title="Amazon's real rate limits")
    upstream_latency_ms: int = Field(default=0, ge=0, le=60_000, title="Upstream latency (ms)")
    failing_operations: list[str] = []
    """Restricts the 429, 500 and timeout switches to these operations; empty means all."""


@dataclass
class DevState:
    public_url: str
    switches: Switches = field(default_factory=Switches)
    call_counts: Counter[str] = field(default_factory=Counter)
    mail_sender: FakeMailSender = field(default_factory=FakeMailSender)
    rate_limit_buckets: RateLimitBuckets = field(default_factory=RateLimitBuckets)
    seller_ids_by_authorization_code: dict[str, str] = field(default_factory=dict)


async def get_dev_state(request: Request) -> DevState:
    state: DevState = request.app.state.dev
    return state


DevStateDep = Annotated[DevState, Depends(get_dev_state)]
