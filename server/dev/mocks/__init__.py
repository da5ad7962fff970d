"""Mock SMTP, Expo push and Shopify servers for development and tests."""
