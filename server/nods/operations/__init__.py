"""Health checks, logs, metrics, request limits and cleanup."""
