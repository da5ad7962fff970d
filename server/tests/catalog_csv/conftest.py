import pytest

from kargha.catalog_csv.importer import ImportOptions, import_catalog
from kargha.core.database import db


@pytest.fixture
def import_text(app):
    """A function that imports a file's text or bytes, commits and returns the report."""

    def run_import(content, is_dry_run=False, should_update_stock=False):
        options = ImportOptions(is_dry_run=is_dry_run, should_update_stock=should_update_stock)
        report = import_catalog(
            content if isinstance(content, bytes) else content.encode(), options
        )
        db.session.commit()
        return report

    return run_import
