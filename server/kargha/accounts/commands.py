import click
from flask import Blueprint

from kargha.accounts.users import grant_staff_role, revoke_staff_role
from kargha.core.errors import ServiceError

blueprint = Blueprint("staff", __name__)
blueprint.cli.help = "Manage who can use the back office."


@blueprint.cli.command("grant")
@click.argument("email")
def grant_role(email: str) -> None:
    """Let EMAIL use the back office, creating the account if needed."""
    try:
        grant_staff_role(email)
    except ServiceError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Granted the staff role to {email}")


@blueprint.cli.command("revoke")
@click.argument("email")
def revoke_role(email: str) -> None:
    """End EMAIL's access to the back office. The customer account remains."""
    try:
        revoke_staff_role(email)
    except ServiceError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Revoked the staff role from {email}")
