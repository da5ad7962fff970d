"""Deleting the public images and clips that no row refers to any more."""
