"""Publication of live events."""
