"""Customers and staff: sign-in, sessions, profile, addresses and the audit log."""
