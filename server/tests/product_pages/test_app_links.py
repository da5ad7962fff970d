import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


def test_apple_association_claims_only_product_links(client, override_settings):
    override_settings(apple_app_id="ABCDE12345.com.kargha.app")

    assert client.get(APPLE_PATH).json["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.kargha.app"], "components": [{"/": "/products/*"}]}
    ]


def test_android_association_names_the_package_and_its_certificates(client, override_settings):
    override_settings(android_certificate_fingerprints=[FINGERPRINT])

    assert client.get(ANDROID_PATH).json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.kargha.app",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_is_not_found_until_it_is_configured(client, path):
    assert client.get(path).status_code == 404
