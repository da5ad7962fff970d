"""A customer's request to delete their data, and the purge that follows it."""
