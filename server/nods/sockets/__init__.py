"""Delivery of live events over WebSocket."""
