import socket
import subprocess
from dataclasses import replace
from uuid import uuid4

import pytest
from prometheus_client.parser import text_string_to_metric_families
from websockets.sync.client import connect

from tests.helpers import SERVER_DIRECTORY, assert_error, get_json
from tests.operations.server_process import (
    COMMAND,
    TIMEOUT_SECONDS,
    build_environment,
    run_server,
)

METRICS_TOKEN = "metrics-token-for-tests"


@pytest.fixture(scope="module")
def environment(database_url, tmp_path_factory):
    return build_environment(
        database_url,
        LOG_LEVEL="DEBUG",
        METRICS_TOKEN=METRICS_TOKEN,
        PROMETHEUS_MULTIPROC_DIR=str(tmp_path_factory.mktemp("metrics")),
    )


@pytest.fixture(scope="module")
def server(environment):
    with run_server(environment) as server:
        yield server


@pytest.fixture
def user(api, server):
    """Signed in by the system clock, which the server process uses."""
    api.clock.fixed_time = None
    return replace(api.create_user(), client=server.client)


def scrape_metrics(server):
    return server.client.get("/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"}).text


def run_until_exit(environment):
    return subprocess.run(
        COMMAND,
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


def test_request_is_logged_under_its_response_id(server):
    response = server.client.get(f"/groups/{uuid4()}/feed")

    record = server.wait_for_log_record(response.headers["X-Request-ID"])

    assert (record["event"], record["method"], record["status"]) == ("request", "GET", 401)
    assert record["route"] == "/groups/{group_id}/feed"


def test_unhandled_error_is_logged_under_its_response_id(api, server):
    api.run_sql("ALTER TABLE photos RENAME TO renamed_photos")
    try:
        response = server.client.get(f"/photos/{uuid4()}", headers={"Connection": "close"})
    finally:
        api.run_sql("ALTER TABLE renamed_photos RENAME TO photos")

    assert_error(response, 500, "server_error")
    record = server.wait_for_log_record("UndefinedTable")
    assert record["request_id"] == response.headers["X-Request-ID"]


def test_log_and_metrics_contain_no_secret(api, server, user):
    invite = get_json(user.post("/invites", json={"groupId": api.create_group(user)}))
    credential = get_json(user.post("/auth/device-credentials"))["credential"]
    code = "493 817"
    user.get(f"/invite/{invite['token']}")
    user.post(f"/invites/{invite['token']}/accept")
    user.get(f"/unknown/{invite['token']}?token={user.token}")
    user.post("/auth/verify", json={"challengeId": str(uuid4()), "code": code})
    user.post("/auth/device-credentials/verify", json={"credential": credential})
    user.post("/wallet/v1/log", json={"logs": [f"Failed with token {credential}"]})
    socket_url = server.client.base_url.copy_with(scheme="ws", path="/events")
    with connect(f"{socket_url}?token={user.token}", proxy=None) as websocket:
        websocket.send(f'{{"token": "{user.token}"}}')
        assert "ready" in websocket.recv(TIMEOUT_SECONDS)
    server.wait_for_log_record(user.get("/healthz").headers["X-Request-ID"])

    output = "".join(server.log_lines) + scrape_metrics(server)

    assert "Failed with token [redacted]" in output
    for secret in (invite["token"], credential, code, user.token, user.email):
        assert secret not in output


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
def test_metrics_need_the_token(server, headers):
    assert_error(server.client.get("/metrics", headers=headers), 401, "invalid_metrics_token")


def test_metrics_are_summed_over_workers(environment, server):
    with run_server(environment) as other_server:
        for worker in (server, other_server, other_server):
            worker.client.get("/terms")
        # A worker records each request before it handles the next one on that connection.
        other_server.client.get("/healthz")

    request_counts = [
        sample.value
        for family in text_string_to_metric_families(scrape_metrics(server))
        for sample in family.samples
        if sample.name == "nods_http_requests_total" and sample.labels["route"] == "/terms"
    ]
    assert request_counts == [3]


def test_shutdown_completes_the_request_in_flight(environment, user):
    body = b'{"displayName": "Saved during shutdown"}'
    head = (
        f"PATCH /me HTTP/1.1\r\nHost: nods.example\r\nAuthorization: Bearer {user.token}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n"
        "Expect: 100-continue\r\n\r\n"
    )
    with run_server(environment) as stopping_server:
        address = ("127.0.0.1", stopping_server.client.base_url.port)
        with socket.create_connection(address, TIMEOUT_SECONDS) as connection:
            connection.sendall(head.encode())
            assert connection.recv(1024).startswith(b"HTTP/1.1 100")

            stopping_server.process.terminate()
            stopping_server.wait_for_log_record("Waiting for connections to close")
            connection.sendall(body)

            assert connection.recv(1024).startswith(b"HTTP/1.1 200")
        stopping_server.wait_for_log_record("Application shutdown complete")

    assert get_json(user.get("/me"))["displayName"] == "Saved during shutdown"


def test_startup_rejects_a_weak_secret_key(environment):
    result = run_until_exit(environment | {"SECRET_KEY": "hunter2"})

    assert result.returncode != 0
    assert "SECRET_KEY must be at least" in result.stderr
    assert "hunter2" not in result.stdout + result.stderr


def test_startup_rejects_metrics_without_a_shared_directory(database_url):
    result = run_until_exit(build_environment(database_url, METRICS_TOKEN=METRICS_TOKEN))

    assert result.returncode != 0
    assert "PROMETHEUS_MULTIPROC_DIR" in result.stderr
