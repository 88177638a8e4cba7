"""Server settings that point every client at the fake services."""

from urllib.parse import urlsplit

from joserfc.jwk import ECKey
from pydantic import Field
from pydantic_settings import BaseSettings, EnvSettingsSource, SettingsConfigDict

from aisleworth.core.settings import BaseUrl, Settings
from dev.server.credentials import (
    AMAZON_REFRESH_TOKEN_PREFIX,
    CLIENT_ID,
    CLIENT_SECRET,
    OPERATOR_SELLER_ID,
)

LOOPBACK_HOST = "127.0.0.1"
ALL_INTERFACES_HOST = "0.0.0.0"  # noqa: S104


class DevAddresses(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    port: int = 8000
    preview_port: int = 8080
    public_url: BaseUrl = Field(default_factory=lambda fields: f"http://localhost:{fields['port']}")

    @property
    def internal_url(self) -> str:
        """Where the server reaches the fake services, whatever `public_url` is."""
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def bind_host(self) -> str:
        """Loopback unless `public_url` names another host, since /dev hands out tokens."""
        is_local = urlsplit(self.public_url).hostname in {"localhost", LOOPBACK_HOST}
        return LOOPBACK_HOST if is_local else ALL_INTERFACES_HOST

    @property
    def preview_origins(self) -> list[str]:
        return [f"http://{host}:{self.preview_port}" for host in ("localhost", LOOPBACK_HOST)]


def build_settings(addresses: DevAddresses) -> Settings:
    """Return the settings for the fake services; environment variables override them."""
    fakes_url = f"{addresses.internal_url}/dev"
    seller_central_url = f"{addresses.public_url}/dev/amazon"
    preview_redirect_uris = [f"{origin}/callback" for origin in addresses.preview_origins]
    defaults = {
        "database_url": "postgresql:///aisleworth",
        "public_url": addresses.public_url,
        "redirect_uris": ["aisleworth://callback", *preview_redirect_uris],
        "jwt_secret": "dev-only-jwt-secret-0123456789abcdef",
        "encryption_secret": "dev-only-encryption-secret-012345678",
        "google_issuer_url": f"{fakes_url}/oidc/google",
        "google_client_id": CLIENT_ID,
        "google_client_secret": CLIENT_SECRET,
        "apple_issuer_url": f"{fakes_url}/oidc/apple",
        "apple_client_id": CLIENT_ID,
        "apple_team_id": "DEVTEAM001",
        "apple_key_id": "DEVKEY0001",
        "apple_private_key": ECKey.generate_key("P-256").as_pem(private=True).decode(),
        "amazon_api_url": f"{fakes_url}/amazon",
        "amazon_token_url": f"{fakes_url}/amazon/auth/o2/token",
        "amazon_seller_central_us_url": seller_central_url,
        "amazon_seller_central_ca_url": seller_central_url,
        "amazon_application_id": CLIENT_ID,
        "amazon_client_id": CLIENT_ID,
        "amazon_client_secret": CLIENT_SECRET,
        "amazon_refresh_token": AMAZON_REFRESH_TOKEN_PREFIX + OPERATOR_SELLER_ID,
        "amazon_a_co_url": f"{fakes_url}/short-links",
        "amazon_amzn_to_url": f"{fakes_url}/short-links",
        "ebay_api_url": f"{fakes_url}/ebay",
        "ebay_token_url": f"{fakes_url}/ebay/identity/v1/oauth2/token",
        "ebay_client_id": CLIENT_ID,
        "ebay_client_secret": CLIENT_SECRET,
    }
    read_environment = EnvSettingsSource(Settings)
    return Settings.model_validate(defaults | read_environment())
