from typing import Final, Literal

from aisleworth.core.database.notifications import Topic
from aisleworth.core.schemas import ApiModel, Text

READY_TOPIC: Final = "ready"

LiveTopic = Topic | Literal["ready"]


class Authentication(ApiModel):
    access_token: Text


class LiveMessage(ApiModel):
    """Names the kind of data to pull. `ready` means that changes of any kind may be missed."""

    topic: LiveTopic
