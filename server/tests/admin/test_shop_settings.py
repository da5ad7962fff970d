from tests.support.back_office import get_page_text

FIELDS = {
    "support_email": "care@example.com",
    "shipping": "19.50",
    "dispatch_min_days": 1,
    "dispatch_max_days": 2,
    "transit_min_days": 3,
    "transit_max_days": 4,
    "default_lead_time_weeks": 8,
    "return_window_days": 14,
}


def test_saved_policy_reaches_the_app(staff, client):
    staff.post("/admin/settings/", FIELDS | staff.get_revision("/admin/settings/"))

    assert client.get("/shop").json["shippingCents"] == 1950


def test_inverted_day_range_is_refused(staff):
    response = staff.post("/admin/settings/", {**FIELDS, "transit_min_days": 9})

    assert "Must not be less than the fewest days" in get_page_text(response)
