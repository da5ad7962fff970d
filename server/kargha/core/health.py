from sqlalchemy import select

from kargha.core.database import db
from kargha.core.routing import create_blueprint
from kargha.core.schemas import Schema

blueprint = create_blueprint("health", __name__)


class Health(Schema):
    status: str


@blueprint.get("/health")
def get_health() -> Health:
    """Readiness: 503 without PostgreSQL. Redis is not checked, since browsing works without it."""
    db.session.execute(select(1))
    return Health(status="ready")
