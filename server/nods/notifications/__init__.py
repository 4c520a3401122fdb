"""Notifications: who gets them, and their delivery by push."""
