import pytest

from dev.settings import build_environment
from kargha.core.settings import Settings, load_settings

REQUIRED_VARIABLES = [
    name.upper() for name, field in Settings.model_fields.items() if field.is_required()
]


@pytest.fixture(autouse=True)
def complete_environment(monkeypatch, settings):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


def test_complete_environment_loads(settings):
    assert load_settings() == settings


@pytest.mark.parametrize("variable", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_server_and_is_named(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(SystemExit, match=variable):
        load_settings()


def test_short_secret_key_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()
