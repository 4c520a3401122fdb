"""Requests for a gift."""
