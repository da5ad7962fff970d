from pathlib import Path

import click
from flask import Blueprint

from kargha.accounts.audit import record_audit_entry
from kargha.catalog_csv.exporter import export_catalog
from kargha.catalog_csv.importer import ImportOptions, import_catalog
from kargha.catalog_csv.reader import validate_file_size
from kargha.catalog_csv.report import ImportReport, Outcome
from kargha.core.database import db
from kargha.core.errors import ServiceError

blueprint = Blueprint("catalog", __name__)
blueprint.cli.help = "Import and export Shopify's product CSV."


@blueprint.cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Report what would change, and change nothing.")
@click.option("--update-stock", is_flag=True, help="Also overwrite the stock of existing sizes.")
def import_file(file: Path, dry_run: bool, update_stock: bool) -> None:
    """Create and update rugs from FILE. Exits with status 1 if any row is refused."""
    options = ImportOptions(is_dry_run=dry_run, should_update_stock=update_stock)
    try:
        validate_file_size(file.stat().st_size)
        report = import_catalog(file.read_bytes(), options)
    except ServiceError as error:
        raise click.ClickException(error.message) from error
    if not dry_run:
        counts = report.model_dump(mode="json")["counts"]
        record_audit_entry(None, "import", "product_file", file.name, counts)
        db.session.commit()
    _print_report(report, is_dry_run=dry_run)
    if report.counts[Outcome.REFUSED]:
        raise click.exceptions.Exit(1)


@blueprint.cli.command("export")
@click.argument("file", type=click.Path(dir_okay=False, writable=True, path_type=Path))
def export_file(file: Path) -> None:
    """Write every rug to FILE."""
    with file.open("w", encoding="utf-8", newline="") as output:
        output.writelines(export_catalog())


def _print_report(report: ImportReport, *, is_dry_run: bool) -> None:
    for outcome in Outcome:
        for entry in report.list_entries(outcome):
            click.echo(f"Row {entry.row_number}, {outcome}: {entry.name}. {entry.detail}")
    summary = ", ".join(f"{count} {outcome}" for outcome, count in report.counts.items())
    click.echo(f"Dry run: {summary}" if is_dry_run else summary)
