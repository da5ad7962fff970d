"""The application factory: the one place that lists the routes, commands and scheduled tasks."""

from datetime import timedelta

from flask import Blueprint, Response
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from kargha.account_deletion import routes as deletion_routes
from kargha.accounts import address_routes
from kargha.accounts import commands as staff_commands
from kargha.accounts import routes as account_routes
from kargha.accounts.rate_limits import init_rate_limits
from kargha.accounts.sessions import find_session_id, list_session_ids
from kargha.admin.setup import init_admin
from kargha.cart import routes as cart_routes
from kargha.cart.reservations import init_reservations
from kargha.catalog_csv import commands as catalog_commands
from kargha.checkout import routes as checkout_routes
from kargha.core import health
from kargha.core.database import init_database
from kargha.core.errors import ErrorResponse, handle_validation_error, register_error_handlers
from kargha.core.json_provider import JsonProvider
from kargha.core.routing import BEARER_SECURITY_SCHEME, ApiBlueprint
from kargha.core.settings import Settings
from kargha.core.task_queue import init_task_queue
from kargha.media import routes as media_routes
from kargha.notifications.mail import init_mail
from kargha.notifications.sockets import SessionQueries, init_sockets
from kargha.orders import routes as order_routes
from kargha.orders.queries import get_reserved_quantities
from kargha.product_pages import app_links
from kargha.product_pages import routes as product_page_routes
from kargha.reviews import routes as review_routes
from kargha.scenes import file_routes as scene_file_routes
from kargha.scenes import routes as scene_routes
from kargha.search import commands as search_commands
from kargha.search import routes as search_routes
from kargha.services import Services
from kargha.storefront import routes as storefront_routes
from kargha.wishlist import routes as wishlist_routes

# An upload route raises the limit for its own request.
MAX_JSON_BODY_BYTES = 256 * 1024

API_BLUEPRINTS: list[ApiBlueprint] = [
    health.blueprint,
    account_routes.sign_in_blueprint,
    account_routes.session_blueprint,
    account_routes.account_blueprint,
    deletion_routes.blueprint,
    address_routes.blueprint,
    address_routes.rules_blueprint,
    storefront_routes.blueprint,
    search_routes.blueprint,
    scene_routes.blueprint,
    cart_routes.blueprint,
    cart_routes.guest_blueprint,
    wishlist_routes.blueprint,
    wishlist_routes.guest_blueprint,
    order_routes.blueprint,
    checkout_routes.blueprint,
    review_routes.public_blueprint,
    review_routes.customer_blueprint,
    review_routes.upload_blueprint,
]

# Pages, files, webhooks and commands, which the OpenAPI file does not describe.
OTHER_BLUEPRINTS: list[Blueprint] = [
    media_routes.blueprint,
    scene_file_routes.blueprint,
    product_page_routes.blueprint,
    app_links.blueprint,
    review_routes.photo_blueprint,
    staff_commands.blueprint,
    search_commands.blueprint,
    catalog_commands.blueprint,
    checkout_routes.webhook_blueprint,
]

TASK_MODULES: list[str] = [
    "kargha.notifications.tasks",
    "kargha.accounts.tasks",
    "kargha.account_deletion.tasks",
    "kargha.scenes.tasks",
    "kargha.orders.tasks",
    "kargha.reviews.tasks",
    "kargha.checkout.tasks",
    "kargha.catalog_csv.tasks",
    "kargha.media_cleanup.tasks",
]

TASK_SCHEDULE: dict[str, timedelta] = {
    "catalog_csv.delete_old_imports": timedelta(hours=6),
    "catalog_csv.enqueue_unfinished_imports": timedelta(seconds=30),
    "checkout.sweep_webhooks": timedelta(seconds=30),
    "checkout.synchronize_payments": timedelta(minutes=1),
    "checkout.expire_pending_orders": timedelta(minutes=5),
    "media_cleanup.delete_unreferenced_files": timedelta(hours=6),
    "orders.erase_payment_customers": timedelta(hours=1),
    "reviews.delete_abandoned_uploads": timedelta(hours=1),
    "scenes.delete_stale_files": timedelta(hours=6),
    "notifications.enqueue_due_notifications": timedelta(seconds=10),
    "notifications.check_push_receipts": timedelta(minutes=5),
    "notifications.delete_old_notifications": timedelta(hours=1),
    "accounts.enqueue_unsent_codes": timedelta(seconds=10),
    "account_deletion.enqueue_due_purges": timedelta(minutes=10),
    "accounts.delete_expired_credentials": timedelta(hours=1),
}


def create_app(settings: Settings, services: Services) -> OpenAPI:
    app = OpenAPI(
        "kargha",
        info=Info(title="Kargha API", version="1"),
        security_schemes={BEARER_SECURITY_SCHEME: {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
    )
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=4,
        COMPRESS_STREAMS=False,
    )
    app.json = JsonProvider(app)
    app.extensions.update(vars(services))
    _init_extensions(app, settings)

    for api_blueprint in API_BLUEPRINTS:
        app.register_api(api_blueprint.flask_blueprint)
    for blueprint in OTHER_BLUEPRINTS:
        app.register_blueprint(blueprint)
    init_admin(app, settings)
    register_error_handlers(app)
    app.after_request(_forbid_content_sniffing)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _init_extensions(app: OpenAPI, settings: Settings) -> None:
    init_database(app, settings)
    Compress(app)
    init_reservations(app, get_reserved_quantities)
    JWTManager(app)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    init_sockets(app, settings, SessionQueries(find_session_id, list_session_ids))
    init_task_queue(app, settings, TASK_MODULES, TASK_SCHEDULE)


def _forbid_content_sniffing(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
