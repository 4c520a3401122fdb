"""Wallet passes and their web service."""
