from sqlalchemy import func, select

from kargha.core.database import db


def test_connection_is_transactional_again_after_a_search(client):
    db.engine.dispose()
    client.get("/rugs")

    first_id, second_id = (db.session.scalar(select(func.txid_current())) for _ in range(2))

    assert first_id == second_id
