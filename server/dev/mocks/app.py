"""The HTTP side of the mock servers."""

from flask import Flask, render_template, request
from flask_cors import CORS

from dev.mocks.faults import FaultRegistry, create_faults_blueprint
from dev.mocks.mail import Inbox, create_mail_blueprint
from dev.mocks.push import PushService, create_expo_blueprint
from dev.mocks.shopify.admin_api import create_admin_api_blueprint
from dev.mocks.shopify.checkout_page import create_checkout_blueprint
from dev.mocks.shopify.shop import MockShop

MAX_LISTED_MESSAGES = 50


def create_mock_app(
    api_url: str, inbox: Inbox, push: PushService, shop: MockShop, faults: FaultRegistry
) -> Flask:
    app = Flask(__name__)
    # The browser preview polls for pushes from another origin.
    CORS(app, resources=["/messages", "/pushes"])

    app.register_blueprint(create_faults_blueprint(faults))
    app.register_blueprint(create_mail_blueprint(inbox))
    app.register_blueprint(create_expo_blueprint(push, faults))
    app.register_blueprint(create_admin_api_blueprint(shop, faults))
    app.register_blueprint(create_checkout_blueprint(shop))

    @app.get("/pushes")
    def list_pushes() -> list[dict[str, object]]:
        return [message.model_dump() for message in push.list_messages(request.args.get("to"))]

    @app.get("/")
    def show_sent_messages() -> str:
        return render_template(
            "sent_messages.html",
            api_url=api_url,
            emails=inbox.list_messages()[:MAX_LISTED_MESSAGES],
            pushes=push.list_pushes()[:MAX_LISTED_MESSAGES],
        )

    return app
