import pytest

from kargha.accounts.audit import record_audit_entry
from kargha.admin.audit_formatting import describe_changes
from kargha.core.database import db
from tests.support.back_office import get_page_text


def get_audit_page(staff, subject_type, changes):
    record_audit_entry(staff.user, "update", subject_type, 7, changes)
    db.session.commit()
    return staff.get("/admin/audit-log/")


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"amount_cents": 1050}, "Amount: $10.50"),
        ({"price_cents": {"from": 900, "to": 1050}}, "Price: $9.00 → $10.50"),
        ({"name": {"from": None, "to": "Amer"}}, "Name: Amer"),
        ({"photo_keys": {"from": [], "to": ["61efe3"]}}, "Photos: saved"),
        ({"active": {"from": True, "to": False}}, "Active: yes → no"),
    ],
)
def test_change_is_shown_in_staff_terms(staff, changes, expected_text):
    assert expected_text in get_page_text(get_audit_page(staff, "rug", changes))


@pytest.mark.parametrize(
    "changes", [{"size_band_mask": {"from": 1, "to": 3}}, {"origin": {"from": None, "to": ""}}]
)
def test_derived_or_empty_value_is_left_out(changes):
    assert describe_changes(changes) == []


@pytest.mark.parametrize("subject_type", ["order", "rug"])
def test_entry_links_to_its_record(staff, subject_type):
    assert f'href="/admin/{subject_type}s/7"' in get_audit_page(staff, subject_type, {}).text
