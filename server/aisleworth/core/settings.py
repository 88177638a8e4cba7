"""Configuration. Each field is read from the environment variable of the same name."""

from contextlib import suppress
from typing import Annotated, Literal, Self

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

PLACEHOLDER_MARKERS = ("changeme", "change-me", "change_me", "changethis", "placeholder")
MIN_KEY_LENGTH = 32


def _reject_placeholder(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().strip().lower()
    if not value or any(marker in value for marker in PLACEHOLDER_MARKERS):
        raise ValueError("must not be empty or a placeholder")
    return secret


def _check_key_length(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_KEY_LENGTH:
        raise ValueError(f"must have at least {MIN_KEY_LENGTH} characters")
    return secret


def _check_private_key(secret: SecretStr) -> SecretStr:
    load_pem_private_key(secret.get_secret_value().encode(), password=None)
    return secret


def _check_database_url(url: str) -> str:
    # The parser's own errors can quote a password.
    with suppress(ArgumentError, ValueError):
        if make_url(url).drivername in ("postgresql", "postgres"):
            return url
    raise ValueError("must have the form postgresql://user:password@host:port/database")


PrivateKey = Annotated[SecretStr, AfterValidator(_check_private_key)]
Secret = Annotated[SecretStr, AfterValidator(_reject_placeholder)]
SecretKey = Annotated[Secret, AfterValidator(_check_key_length)]
# Without a trailing slash, so that f"{url}/path" is always right.
BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """All that `aisleworth migrate` needs."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: Annotated[str, AfterValidator(_check_database_url)] = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    public_url: BaseUrl
    redirect_uris: list[str] = Field(default=["aisleworth://callback"], min_length=1)
    jwt_secret: SecretKey
    encryption_secret: SecretKey

    upstream_timeout_seconds: float = Field(default=10, gt=0)
    scheduler_enabled: bool = True

    google_client_id: str
    google_client_secret: Secret
    google_issuer_url: BaseUrl = "https://accounts.google.com"

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: PrivateKey | None = None
    apple_issuer_url: BaseUrl = "https://appleid.apple.com"

    amazon_application_id: str
    amazon_client_id: str
    amazon_client_secret: Secret
    amazon_refresh_token: Secret
    amazon_is_draft_application: bool = False
    # Multiplies Amazon's published rates. It is below 1 so that network jitter causes no 429.
    amazon_rate_limit_factor: float = Field(default=0.97, gt=0)
    amazon_api_url: BaseUrl = "https://sellingpartnerapi-na.amazon.com"
    amazon_token_url: BaseUrl = Field(default="https://api.amazon.com/auth/o2/token")
    amazon_seller_central_us_url: BaseUrl = "https://sellercentral.amazon.com"
    amazon_seller_central_ca_url: BaseUrl = "https://sellercentral.amazon.ca"
    amazon_a_co_url: BaseUrl = "https://a.co"
    amazon_amzn_to_url: BaseUrl = "https://amzn.to"

    ebay_client_id: str
    ebay_client_secret: Secret
    ebay_api_url: BaseUrl = "https://api.ebay.com"
    ebay_token_url: BaseUrl = Field(default="https://api.ebay.com/identity/v1/oauth2/token")
    ebay_daily_call_limit: int = Field(default=5000, ge=1)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Secret | None = None
    smtp_from_address: str | None = None

    @model_validator(mode="after")
    def check_optional_groups(self) -> Self:
        for group in (
            ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"),
            ("smtp_host", "smtp_from_address"),
            ("smtp_username", "smtp_password"),
        ):
            values = [getattr(self, name) for name in group]
            if any(values) and not all(values):
                raise ValueError(f"{', '.join(group).upper()} must be set together")
        return self
