"""Blocking another member."""
