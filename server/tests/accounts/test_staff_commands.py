import pytest
from sqlalchemy import select

from kargha.accounts.models import AuditEntry
from kargha.accounts.users import find_user
from kargha.core.database import db
from tests.factories.accounts import create_staff_user


def run_staff_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["staff", *arguments])


def test_grant_creates_a_staff_account(app):
    run_staff_command(app, "grant", "Staff@Example.com")

    assert find_user("staff@example.com").is_staff


def test_revoke_removes_the_role(app):
    email = create_staff_user().email

    run_staff_command(app, "revoke", email)

    assert not find_user(email).is_staff


def test_role_change_is_audited(app):
    run_staff_command(app, "grant", "staff@example.com")

    entry = db.session.scalars(select(AuditEntry)).one()

    assert (entry.subject_type, entry.changes) == ("user", {"is_staff": True})


@pytest.mark.parametrize("arguments", [("grant", "invalid"), ("revoke", "nobody@example.com")])
def test_bad_email_exits_with_a_message(app, arguments):
    result = run_staff_command(app, *arguments)

    assert result.exit_code == 1
    assert result.output.startswith("Error: ")
