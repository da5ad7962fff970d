"""The app credentials that the mock store accepts."""

CLIENT_ID = "kargha-development"
CLIENT_SECRET = "kargha-development-client-secret"
SHOP_DOMAIN = "kargha-development.myshopify.com"
