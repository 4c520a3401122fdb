"""Prometheus metrics, summed over workers through the files in PROMETHEUS_MULTIPROC_DIR."""

import os

from prometheus_client import CollectorRegistry, Counter, Histogram, generate_latest, multiprocess

REQUEST_COUNT = Counter(
    "nods_http_requests", "HTTP requests completed", ["method", "route", "status"], registry=None
)
REQUEST_DURATION = Histogram(
    "nods_http_request_duration_seconds",
    "Time from the start of a request to the end of its response",
    ["method", "route"],
    buckets=(0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10),
    registry=None,
)


def check_metrics_directory() -> None:
    """Without the directory, a scrape would silently report only the worker that answers it."""
    directory = os.environ.get("PROMETHEUS_MULTIPROC_DIR", "")
    if not os.path.isdir(directory):
        raise ValueError(
            "METRICS_TOKEN requires PROMETHEUS_MULTIPROC_DIR to be an existing directory, "
            f"got {directory!r}"
        )


def record_request(method: str, route: str, status_code: int, duration_seconds: float) -> None:
    REQUEST_COUNT.labels(method, route, status_code).inc()
    REQUEST_DURATION.labels(method, route).observe(duration_seconds)


def render_metrics() -> bytes:
    registry = CollectorRegistry()
    multiprocess.MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)
