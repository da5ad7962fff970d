from concurrent.futures import ThreadPoolExecutor

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import select

from kargha.catalog.models import Rug
from kargha.catalog.stock import lock_variants
from kargha.core.database import db
from kargha.orders.enums import CancellationReason
from tests.factories.catalog import build_variant, create_rug, create_variant
from tests.faults.harness.locks import wait_for_blocked_transaction
from tests.support.orders import expire_order


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_upgrade_from_the_first_schema_keeps_a_cancellation_reason(shopper):
    order = shopper.start_checkout(create_variant())
    expire_order(order)
    # An open transaction would block the migrations' table locks.
    db.session.commit()
    downgrade(revision="0001")

    upgrade()

    assert order.cancellation_reason is CancellationReason.EXPIRED


def test_upgrade_from_the_first_schema_keeps_a_rug_searchable(client):
    create_rug([build_variant(width_cm=240, length_cm=300)], name="Amer", materials=["silk"])
    db.session.commit()
    downgrade(revision="0001")

    upgrade()

    page = client.get("/rugs?material=silk&sizeBand=large").json
    assert [item["name"] for item in page["items"]] == ["Amer"]


def test_upgrade_does_not_deadlock_with_a_checkout(app):
    def run_upgrade():
        with app.app_context():
            upgrade()

    variant_id = create_variant().id
    db.session.commit()
    downgrade(revision="0003")

    with ThreadPoolExecutor(1) as executor:
        lock_variants([variant_id])
        upgrade_future = executor.submit(run_upgrade)
        wait_for_blocked_transaction(db.session.connection())
        db.session.execute(select(Rug.id))
        db.session.commit()

    assert upgrade_future.exception() is None
