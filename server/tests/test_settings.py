import shutil

import pytest

from dozemark.settings import load_settings
from tests.support.processes import SERVER_DIRECTORY

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "sqlite:///dozemark.db"),
        ("SMTP_SENDER", "Dozemark"),
        ("ARCHIVE_COLLECTIONS", "librivoxaudio OR *"),
    ],
)
def test_invalid_setting_stops_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_common_database_url_schemes_are_accepted(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://db.example.com/dozemark")
    assert load_settings().database_url == "postgresql://db.example.com/dozemark"


def test_collections_are_comma_separated(monkeypatch):
    monkeypatch.setenv("ARCHIVE_COLLECTIONS", "librivoxaudio, reviewed")
    assert load_settings().archive_collections == ["librivoxaudio", "reviewed"]


def test_smtp_uses_tls_by_default():
    assert load_settings().smtp_security == "starttls"


def test_example_file_needs_only_a_secret(monkeypatch):
    for name in ("DATABASE_URL", "SMTP_HOST", "SMTP_SENDER"):
        monkeypatch.delenv(name)
    shutil.copy(SERVER_DIRECTORY / ".env.example", ".env")
    assert load_settings().smtp_host == "smtp.example.com"
