"""The files with which iOS and Android verify that the app may open this host's product links."""

from flask import Blueprint, Response, jsonify

from kargha.core.errors import NotFoundError
from kargha.core.settings import get_settings

blueprint = Blueprint("app_links", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
def get_apple_association() -> Response:
    app_id = get_settings().apple_app_id
    if app_id is None:
        raise NotFoundError("APPLE_APP_ID is not set")
    details = {"appIDs": [app_id], "components": [{"/": "/products/*"}]}
    return jsonify({"applinks": {"details": [details]}})


@blueprint.get("/assetlinks.json")
def get_android_association() -> Response:
    settings = get_settings()
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
