from flask import Flask
from flask_admin.base import Admin

from kargha.accounts.models import AuditEntry
from kargha.admin import sign_in
from kargha.admin.access import ADMIN_PATH, csrf, guard_admin_request
from kargha.admin.formatting import TEMPLATE_FILTERS, TEMPLATE_GLOBALS
from kargha.admin.responses import finish_admin_response
from kargha.admin.views.audit_log import AuditLogView
from kargha.admin.views.catalog_csv import CatalogCsvView
from kargha.admin.views.categories import CategoriesView
from kargha.admin.views.dashboard import DashboardView
from kargha.admin.views.orders import OrdersView
from kargha.admin.views.reviews import ReviewsView
from kargha.admin.views.rug_media import RugMediaView
from kargha.admin.views.rugs import RugsView
from kargha.admin.views.scenes import ScenesView
from kargha.admin.views.shop_settings import ShopSettingsView
from kargha.catalog.models import Rug
from kargha.core.database import db
from kargha.core.settings import Settings
from kargha.orders.models import Order
from kargha.reviews.models import Review


def init_admin(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="kargha_staff",
        SESSION_COOKIE_PATH=ADMIN_PATH,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https://"),
        # The API uses bearer tokens, so only the guard checks CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as the session, so that a form left open loses no input.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    app.before_request(guard_admin_request)
    app.after_request(finish_admin_response)
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_env.globals.update(TEMPLATE_GLOBALS)
    app.register_blueprint(sign_in.blueprint)

    admin = Admin(app, "Kargha", ADMIN_PATH, index_view=DashboardView("Dashboard"))
    admin.add_views(
        OrdersView(Order, db, "Orders", endpoint="staff_orders", url="orders"),
        ReviewsView(Review, db, "Reviews", endpoint="staff_reviews", url="reviews"),
        RugsView(Rug, db, "Rugs", endpoint="rugs"),
        RugMediaView(endpoint="rug_media", url="rug-media"),
        CategoriesView("Categories", endpoint="categories"),
        ScenesView("Room scenes", endpoint="room_scenes", url="room-scenes"),
        CatalogCsvView("Import and export", endpoint="imports"),
        ShopSettingsView("Settings", endpoint="settings"),
        AuditLogView(AuditEntry, db, "Audit log", endpoint="audit_log", url="audit-log"),
    )
