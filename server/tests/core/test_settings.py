import pytest
from pydantic import ValidationError

from nods.settings import Settings
from tests.helpers import build_settings

DATABASE_URL = "postgresql://nods:hunter2@localhost/nods"
REQUIRED_NAMES = {"database_url", "secret_key", "public_url", "smtp_host", "mail_from"}


def test_production_settings_have_no_default(monkeypatch):
    for name in REQUIRED_NAMES:
        monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError) as error:
        Settings()

    assert {item["loc"][0] for item in error.value.errors()} == REQUIRED_NAMES


@pytest.mark.parametrize(
    "secret_key", ["0123456789abcdef", "ab" * 32, "CHANGE_ME_before_deploying_to_production"]
)
def test_weak_secret_key_is_rejected_without_being_shown(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be") as error:
        build_settings(DATABASE_URL, secret_key=secret_key)

    assert secret_key not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_accepts_common_schemes(scheme):
    settings = build_settings(DATABASE_URL.replace("postgresql", scheme))

    assert settings.database_url == DATABASE_URL


def test_public_url_loses_its_trailing_slash():
    settings = build_settings(DATABASE_URL, public_url="https://nods.example/")

    assert settings.public_url == "https://nods.example"


def test_public_url_without_a_scheme_is_rejected():
    with pytest.raises(ValidationError, match=r"PUBLIC_URL .* got 'nods\.example'"):
        build_settings(DATABASE_URL, public_url="nods.example")


@pytest.mark.parametrize("suffix", ["/nods", "?a=b", "#top"])
def test_public_url_that_is_not_an_origin_is_rejected(suffix):
    with pytest.raises(ValidationError, match="PUBLIC_URL"):
        build_settings(DATABASE_URL, public_url=f"https://nods.example{suffix}")


def test_representation_hides_the_database_password():
    assert "hunter2" not in repr(build_settings(DATABASE_URL))
