from flask import has_app_context
from flask.testing import FlaskClient

from kargha.core.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own context and database session, as a real server does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response
