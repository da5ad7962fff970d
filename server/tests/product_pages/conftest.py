import pytest


@pytest.fixture
def override_settings(app, settings, monkeypatch):
    def replace_fields(**fields):
        monkeypatch.setitem(app.config, "SETTINGS", settings.model_copy(update=fields))

    return replace_fields
