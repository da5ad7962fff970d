from typing import TextIO

import click
from flask import Blueprint

from kargha.search.scoring import InvalidLabelError, score_rows

blueprint = Blueprint("search_commands", __name__, cli_group="search")
blueprint.cli.help = "Evaluate the search query parser."


@blueprint.cli.command("score")
@click.argument("labeled_file", type=click.File(encoding="utf-8-sig"))
@click.option(
    "--scope",
    "scopes",
    multiple=True,
    default=("rug", "price_syntax"),
    show_default=True,
    help="Score the rows with this value in the scope column.",
)
def score_parser(labeled_file: TextIO, scopes: tuple[str, ...]) -> None:
    """Print the share of queries in the TSV file LABELED_FILE that parse as labeled."""
    try:
        scores = score_rows(labeled_file, scopes)
    except (InvalidLabelError, UnicodeDecodeError) as error:
        raise click.ClickException(f"{labeled_file.name}: {error}") from error
    if not scores:
        raise click.ClickException(f"{labeled_file.name}: no row has a scope in {list(scopes)}")
    for score in scores:
        for mismatch in score.mismatches:
            click.echo(
                f"{score.query!r}: {mismatch.column} is {mismatch.actual},"
                f" expected {mismatch.expected}"
            )
    correct_count = sum(not score.mismatches for score in scores)
    click.echo(f"{correct_count} of {len(scores)} correct ({correct_count / len(scores):.1%})")
