"""Giving, the feed, search, tags and reactions."""
