import pytest
from pydantic import ValidationError

from aisleworth.core.settings import Settings
from tests.fixtures.app import REQUIRED_SETTINGS


def build_settings(**overrides):
    return Settings(**REQUIRED_SETTINGS | {"database_url": "postgresql:///unused"} | overrides)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("jwt_secret", "too-short"),
        ("jwt_secret", "CHANGEME-0123456789-0123456789-0123"),
        ("encryption_secret", "placeholder-0123456789-0123456789"),
        ("google_client_secret", " "),
        ("amazon_client_secret", "changeme"),
        ("amazon_refresh_token", "change-me"),
        ("ebay_client_secret", "changethis"),
        ("apple_private_key", "not a PEM key"),
        ("public_url", "api.example.com"),
        ("redirect_uris", []),
        ("database_url", "mysql:///aisleworth"),
    ],
)
def test_invalid_value_is_refused(name, value):
    with pytest.raises(ValidationError, match=name):
        build_settings(**{name: value})


@pytest.mark.parametrize("name", ["apple_client_id", "smtp_host", "smtp_username"])
def test_incomplete_optional_group_is_refused(name):
    with pytest.raises(ValidationError, match="must be set together"):
        build_settings(**{name: "value"})


def test_base_url_loses_its_trailing_slash():
    assert build_settings(public_url="https://api.test/").public_url == "https://api.test"
