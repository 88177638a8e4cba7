import pytest

from dev.server.__main__ import main
from dev.server.settings import ALL_INTERFACES_HOST, DevAddresses, build_settings


def test_binds_loopback_by_default(monkeypatch):
    monkeypatch.delenv("PUBLIC_URL", raising=False)

    assert DevAddresses().bind_host == "127.0.0.1"


def test_lan_public_url_binds_all_interfaces():
    assert DevAddresses(public_url="http://192.0.2.10:8000").bind_host == ALL_INTERFACES_HOST


def test_environment_overrides_a_fake_address(monkeypatch):
    monkeypatch.setenv("AMAZON_API_URL", "https://amazon.test")

    assert build_settings(DevAddresses()).amazon_api_url == "https://amazon.test"


def test_failed_connection_exits_with_one_line(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///aisleworth?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"^Cannot use the database at DATABASE_URL: .*socket.*$"):
        main()


@pytest.mark.parametrize("url", ["aisleworth", "sqlite:///aisleworth", "postgresql://:port/name"])
def test_malformed_database_url_exits_with_one_line(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SystemExit, match=r"^Invalid setting: DATABASE_URL: .*postgresql://.*$"):
        main()
