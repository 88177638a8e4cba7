from aisleworth.core.schemas import ApiModel


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str
